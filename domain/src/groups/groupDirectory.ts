import { z } from 'zod';

import { nameSchema } from '../fields';
import { LIMITS } from '../limits';
import { normalizeSearchText } from '../search/normalizeSearchText';

const MIN_SEARCH_LENGTH = 2;

/** What any signed-in user may know about a group. */
export const directoryEntrySchema = z.object({
  id: z.string(),
  name: nameSchema,
  churchName: nameSchema,
});
export type DirectoryEntry = z.infer<typeof directoryEntrySchema>;

// NFKC can expand one character into many, and the token count is quadratic in the length.
const MAX_INDEXED_LENGTH = LIMITS.churchNameLength + LIMITS.groupNameLength;

function getSearchCharacters(text: string): string[] {
  return [...normalizeSearchText(text)].slice(0, MAX_INDEXED_LENGTH);
}

/**
 * Every substring of the church name followed by the group name, so that a query can hold part of
 * either name, or both names: `은혜교회 청년부`.
 */
export function createSearchTokens({ name, churchName }: Omit<DirectoryEntry, 'id'>): string[] {
  const characters = getSearchCharacters(`${churchName} ${name}`);
  const tokens = new Set<string>();
  for (let start = 0; start < characters.length; start++) {
    for (let end = start + MIN_SEARCH_LENGTH; end <= characters.length; end++) {
      tokens.add(characters.slice(start, end).join(''));
    }
  }
  return [...tokens];
}

/** The token to look up for `queryText`; null when it has too few letters and digits. */
export function createQueryToken(queryText: string): string | null {
  const characters = getSearchCharacters(queryText);
  return characters.length >= MIN_SEARCH_LENGTH ? characters.join('') : null;
}
