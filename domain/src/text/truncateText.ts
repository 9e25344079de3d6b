/** At most `maxLength` UTF-16 code units, without the first half of a surrogate pair at the end. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}
