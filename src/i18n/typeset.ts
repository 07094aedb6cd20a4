const NO_BREAK_SPACE = '\u00A0';

const SPACE_BEFORE_PUNCTUATION = / (?=[?!:;»%€])/g;
const SPACE_AFTER_OPENING_SIGN = /([«≈]) /g;
const SPACE_AFTER_NUMBER = /(\d) (?=[A-Za-zÀ-ÿ°])/g;

/**
 * Texts are written with ordinary spaces, so that they can be read and searched in the source.
 * This makes unbreakable the ones that must not end a line.
 */
export function typeset(text: string): string {
  return text
    .replace(SPACE_BEFORE_PUNCTUATION, NO_BREAK_SPACE)
    .replace(SPACE_AFTER_OPENING_SIGN, `$1${NO_BREAK_SPACE}`)
    .replace(SPACE_AFTER_NUMBER, `$1${NO_BREAK_SPACE}`);
}
