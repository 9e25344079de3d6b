import type { StoreContext } from '../core/storeContext';

export type NoteStore = object;

export async function createNoteStore(_context: StoreContext): Promise<NoteStore> {
  return {};
}
