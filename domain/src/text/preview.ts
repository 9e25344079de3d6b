/** For text that is cut to a few lines, where a blank line would take the place of a written one. */
export function removeBlankLines(text: string): string {
  return text
    .split('\n')
    .filter((line) => line.trim() !== '')
    .join('\n');
}
