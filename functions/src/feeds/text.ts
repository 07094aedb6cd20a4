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

/** Runs `read` once per distinct text. */
export function memoized<T>(read: (text: string) => T): (text: string) => T {
  const results = new Map<string, T>();
  return (text) => {
    if (!results.has(text)) results.set(text, read(text));
    return results.get(text) as T;
  };
}
