const ACCENTS = /[\u0300-\u036f]/g;
/** All but digits and the letters of any alphabet. `\p{L}` would count the apostrophe ʼ as one. */
const BETWEEN_WORDS = /[^\p{Ll}\p{Lo}0-9]+/u;
const PLURAL_S = /^(.{3,})s$/;

/** The words of a text, without case, accents, ligatures, punctuation or a plural s. */
export function searchWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .split(BETWEEN_WORDS)
    .filter((word) => word !== '')
    .map((word) => word.replace(PLURAL_S, '$1'));
}

/** Texts made ready for `matchesEvery`. Build it once for each thing searched. */
export function searchableText(texts: string[]): string {
  return ` ${searchWords(texts.join(' ')).join(' ')}`;
}

/** Whether each typed word begins some word of the searchable text, in any order. */
export function matchesEvery(typedWords: string[], searchable: string): boolean {
  return typedWords.every((word) => searchable.includes(` ${word}`));
}
