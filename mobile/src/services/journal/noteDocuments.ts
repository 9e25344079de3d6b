import { Timestamp } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import {
  noteRecordSchema,
  type NoteFields,
  type NoteRecord,
} from '@streamside/domain/journal/sermonNote';

import type { RecordSource } from '../firebase/revisions';

export const NOTE_SOURCE: RecordSource<NoteRecord, NoteFields> = {
  collectionName: COLLECTIONS.sermonNotes,
  ownerField: 'ownerId',
  schema: noteRecordSchema,
  createChange: (ownerId, { copiedAt, ...fields }) => ({
    mode: 'replace',
    data: {
      ...fields,
      ownerId,
      status: 'active',
      createdAt: Timestamp.fromMillis(fields.createdAt),
      ...(copiedAt && { copiedAt: Timestamp.fromMillis(copiedAt) }),
    },
  }),
};
