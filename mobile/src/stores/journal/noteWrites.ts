import { z } from 'zod';

import { findOverlongField } from '@streamside/domain/journal/noteContent';
import { noteFieldsSchema, type NoteRecord } from '@streamside/domain/journal/sermonNote';

import { i18n } from '@/i18n/i18n';
import { getConflictCopyId } from '@/services/firebase/revisions';
import { writeNote } from '@/services/journal/noteDocuments';
import type { Mirror } from '@/stores/core/mirror';
import type { StoreContext } from '@/stores/core/storeContext';
import { createWriteQueue, type QueuedWrite, type WriteQueue } from '@/stores/core/writeQueue';
import { showNotice } from '@/stores/overlayStore';

const noteWriteSchema = z.object({
  /** Null deletes the note. */
  fields: noteFieldsSchema.nullable(),
  baseRevision: z.number(),
});
export type NoteWrite = z.infer<typeof noteWriteSchema>;

export async function createNoteWriteQueue(
  context: StoreContext,
  mirror: Mirror<NoteRecord>,
): Promise<WriteQueue<NoteWrite>> {
  async function sendWrite(write: QueuedWrite<NoteWrite>): Promise<void> {
    const { documentId: noteId, writeId, payload } = write;
    const stamp = { writeId, deviceId: context.deviceId, baseRevision: payload.baseRevision };
    const { isConflict, stored } = await writeNote(context, noteId, payload.fields, stamp);
    await mirror.putRecords([stored]);
    if (!isConflict || context.isDisposed()) return;

    // An autosave may have replaced this write in the meantime; the copy takes the latest text.
    const { fields } = queue.state.getState()[noteId]?.payload ?? payload;
    if (fields) {
      void queue.enqueueWrite(getConflictCopyId(noteId, stamp), { fields, baseRevision: 0 });
      showNotice(i18n.t('notes.conflict.title'), i18n.t('notes.conflict.copyKept'));
    } else if (stored.status !== 'deleted') {
      showNotice(i18n.t('notes.conflict.title'), i18n.t('notes.conflict.notDeleted'));
    }
    queue.removeWrite(noteId);
  }

  // A refused note stays in the queue, where the list and the editor find it.
  function handleRefusal({ documentId, payload: { fields } }: QueuedWrite<NoteWrite>): void {
    if (!fields) {
      queue.removeWrite(documentId);
      showNotice(i18n.t('notes.refusal.notDeleted'));
    } else if (!findOverlongField(fields)) {
      showNotice(i18n.t('notes.refusal.title'), i18n.t('notes.refusal.keptOnPhone'));
    }
  }

  const queue: WriteQueue<NoteWrite> = await createWriteQueue(context, {
    name: 'notes',
    payloadSchema: noteWriteSchema,
    mergePayloads: (queued, next) => ({ ...next, baseRevision: queued.baseRevision }),
    sendWrite,
    handleRefusal,
  });
  return queue;
}
