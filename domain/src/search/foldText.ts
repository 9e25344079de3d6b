/** The Latin and Greek blocks whose letters can carry a diacritic. */
const ACCENTED_LETTER_PATTERN = /[\u00C0-\u024F\u0386-\u03CE\u1E00-\u1FFF]/g;
const FULL_WIDTH_PATTERN = /[\uFF01-\uFF5E]/g;

/**
 * The form in which a query and a text are compared. Punctuation stays, so that `(` finds `(`.
 * The result has the length of `text.normalize('NFC')`, so a match has the same offsets in both.
 */
export function foldText(text: string): string {
  return (
    text
      .normalize('NFC')
      .replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'))
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, '"')
      .replace(/[–—]/g, '-')
      // Before toLowerCase, which would lengthen İ.
      .replace(ACCENTED_LETTER_PATTERN, (letter) => letter.normalize('NFD').charAt(0))
      .toLowerCase()
  );
}
