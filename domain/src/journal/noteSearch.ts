import type { SermonNote } from './sermonNote';
import { foldText } from '../search/foldText';
import { createIndexer } from '../search/searchIndex';

const MAX_SUGGESTION_COUNT = 3;

export function getNoteTexts(note: SermonNote): string[] {
  return [note.title, note.preacher, note.body];
}

export const indexNotes = createIndexer(getNoteTexts);

/** Each name once, in the order of `notes`. */
export function listPreachers(notes: SermonNote[]): string[] {
  return [...new Set(notes.map((note) => note.preacher))].filter(Boolean);
}

/** The first few names that contain `input`; none once `input` is a whole name. */
export function suggestPreachers(preachers: string[], input: string): string[] {
  if (preachers.includes(input.trim())) return [];
  const foldedInput = foldText(input.trim());
  return preachers
    .filter((preacher) => foldText(preacher).includes(foldedInput))
    .slice(0, MAX_SUGGESTION_COUNT);
}
