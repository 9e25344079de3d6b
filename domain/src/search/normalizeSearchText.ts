const NON_ALPHANUMERIC_PATTERN = /[^\p{L}\p{N}]/gu;

/** NFKC, lower case, letters and digits only: `은혜 교회` and `ｇｒａｃｅ` match as typed. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(NON_ALPHANUMERIC_PATTERN, '');
}
