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
function createSearchTokens({ name, churchName }: Omit<DirectoryEntry, 'id'>): string[] {
  const characters = getSearchCharacters(`${churchName} ${name}`);
  const tokens = new Set<string>();
  for (let start = 0; start < characters.length; start++) {
    for (let end = start + MIN_SEARCH_LENGTH; end <= characters.length; end++) {
      tokens.add(characters.slice(start, end).join(''));
    }
  }
  return [...tokens];
}

/** The stored form of a directory entry. The rules keep an unlisted one out of every query. */
export function createDirectoryDocument(
  { name, churchName }: Omit<DirectoryEntry, 'id'>,
  isListed = true,
): Omit<DirectoryEntry, 'id'> & { isListed: boolean; searchTokens: string[] } {
  return { name, churchName, isListed, searchTokens: createSearchTokens({ name, churchName }) };
}

export interface DirectoryQuery {
  /** What the server looks up, since a Firestore query can hold one `array-contains`. */
  token: string;
  /** Every result holds all of these, in any order. */
  words: string[];
}

/** Nearly every entry has one of these, so as a token it would select the whole directory. */
const COMMON_WORDS = ['church', '교회'];

function getSelectivity(word: string): number {
  return COMMON_WORDS.includes(word) ? 0 : word.length;
}

function isSearchable(text: string): boolean {
  return [...text].length >= MIN_SEARCH_LENGTH;
}

/** Null when `queryText` has too few letters and digits. */
export function parseDirectoryQuery(queryText: string): DirectoryQuery | null {
  const words = queryText
    .split(/[\s,·/]+/)
    .map((word) => getSearchCharacters(word).join(''))
    .filter(Boolean);
  const [token = getSearchCharacters(queryText).join('')] = words
    .filter(isSearchable)
    .sort((first, second) => getSelectivity(second) - getSelectivity(first));
  return isSearchable(token) ? { token, words } : null;
}

export function matchesDirectoryQuery(
  { name, churchName }: Omit<DirectoryEntry, 'id'>,
  { words }: DirectoryQuery,
): boolean {
  const text = normalizeSearchText(`${churchName} ${name}`);
  return words.every((word) => text.includes(word));
}
