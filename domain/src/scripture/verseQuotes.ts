import { isBlank } from '../fields';

/** A quote is a line of its own, so the same words inside the author's sentence are not one. */
export function hasQuote(rhema: string, verseText: string): boolean {
  return rhema.split('\n').includes(verseText);
}

/** Appends `verseText` as a line, or removes that line if it is there unchanged. */
export function toggleQuote(rhema: string, verseText: string): string {
  if (hasQuote(rhema, verseText)) {
    return rhema
      .split('\n')
      .filter((line) => line !== verseText)
      .join('\n');
  }
  if (isBlank(rhema)) return verseText;
  return rhema.endsWith('\n') ? `${rhema}${verseText}` : `${rhema}\n${verseText}`;
}
