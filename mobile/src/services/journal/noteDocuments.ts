import { doc, Timestamp } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import {
  noteRecordSchema,
  type NoteFields,
  type NoteRecord,
} from '@streamside/domain/journal/sermonNote';

import {
  writeRevision,
  type RevisionResult,
  type RevisionStamp,
} from '@/services/firebase/revisions';
import type { ServiceContext } from '@/services/firebase/serviceContext';

/** Creates or replaces a note; null `fields` overwrites it with a tombstone. */
export function writeNote(
  { firestore, userId: ownerId }: ServiceContext,
  noteId: string,
  fields: NoteFields | null,
  stamp: RevisionStamp,
): Promise<RevisionResult<NoteRecord>> {
  const ref = doc(firestore, COLLECTIONS.sermonNotes, noteId);
  const data = fields
    ? { ...fields, ownerId, status: 'active', createdAt: Timestamp.fromMillis(fields.createdAt) }
    : { ownerId, status: 'deleted' };
  return writeRevision(ref, noteRecordSchema, stamp, () => ({ mode: 'replace', data }));
}
