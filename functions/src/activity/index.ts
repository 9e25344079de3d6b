import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { sermonNoteSchema } from '@streamside/domain/journal/sermonNote';

import { recordAttendance } from './recordAttendance';
import { recordCreation } from '../moderation/dailyUsage';

export const onSermonNoteWritten = onDocumentWritten(
  { document: `${COLLECTIONS.sermonNotes}/{noteId}`, retry: true },
  async ({ data, params }) => {
    await recordCreation(data, 'ownerId', 'posts');
    // Undefined for a deleted note, and for an impossible date, which no retry could record.
    const note = sermonNoteSchema.safeParse({ ...data?.after.data(), id: params.noteId }).data;
    const earlierDates: string[] = data?.before.get('localDates') ?? [];
    const newDates = note?.localDates.filter((date) => !earlierDates.includes(date)) ?? [];
    if (note && newDates.length > 0) {
      await recordAttendance(getFirestore(), note.ownerId, newDates, 'sermon');
    }
  },
);
