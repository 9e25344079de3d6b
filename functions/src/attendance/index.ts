import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { sermonNoteSchema } from '@streamside/domain/notes/sermonNote';

import { recordAttendance } from './recordAttendance';
import { parseSnapshot } from '../core/documents';

export const onSermonNoteWritten = onDocumentWritten(
  { document: `${COLLECTIONS.sermonNotes}/{noteId}`, retry: true },
  async ({ data }) => {
    const isActive = data?.after.get('status') === 'active';
    const note = isActive ? parseSnapshot(data.after, sermonNoteSchema) : null;
    const earlierDates: string[] = data?.before.get('localDates') ?? [];
    const newDates = note?.localDates.filter((date) => !earlierDates.includes(date)) ?? [];
    if (note && newDates.length > 0) {
      await recordAttendance(getFirestore(), note.ownerId, newDates, 'sermon');
    }
  },
);
