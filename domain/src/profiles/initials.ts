const HANGUL_NAME_PATTERN = /^[가-힣]+$/;
const LETTER_PATTERN = /[\p{L}\p{N}]/u;

/**
 * Up to two characters for an avatar: the given name of a Korean name (the family name when the
 * given name is longer), else the first letters of the first and last word. Emoji are skipped, so
 * a multi-code-point sequence is never split.
 */
export function getInitials(displayName: string): string {
  const name = displayName.normalize('NFC').trim();
  const compactName = name.replace(/\s/g, '');
  if (HANGUL_NAME_PATTERN.test(compactName)) {
    return compactName.length <= 3 ? compactName.slice(-2) : compactName.slice(0, 1);
  }
  const letters = name.split(/\s+/).flatMap((word) => LETTER_PATTERN.exec(word) ?? []);
  const initials = letters.length > 2 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toUpperCase();
}
