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
      // The only letter whose lower case is longer.
      .replace(/İ/g, 'I')
      .toLowerCase()
  );
}
