/** Puts text on one line, with single spaces and no control character. */
export function oneLine(text: string): string {
  return text.replace(/[\s\p{Cc}]{2,}|[^\S ]|\p{Cc}/gu, ' ').trim();
}

/** Lower case without accents, to compare words however they were typed. */
export function folded(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

export function shortened(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // Half an emoji is not valid text.
  const start = text.slice(0, maxLength - 1).replace(/\p{Surrogate}$/u, '');
  return `${start.trimEnd()}…`;
}

/**
 * Copies text that is to be kept. V8 holds a cell as a view on the text around it, so keeping
 * the cells themselves would keep the whole file in memory.
 */
export function copyOf(text: string): string {
  return [text.slice(0, 1), text.slice(1)].join('');
}

/** Runs `read` once per distinct text. */
export function memoized<T>(read: (text: string) => T): (text: string) => T {
  const results = new Map<string, T>();
  return (text) => {
    const known = results.get(text);
    if (known !== undefined) return known;
    const copy = copyOf(text);
    const result = read(copy);
    results.set(copy, result);
    return result;
  };
}
