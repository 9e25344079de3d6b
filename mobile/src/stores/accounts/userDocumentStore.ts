import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import {
  createTimedPatch,
  selectNewerFields,
  type TimedFields,
} from '@streamside/domain/accounts/settingChanges';
import type { CollectionName } from '@streamside/domain/collections';

import { i18n } from '@/i18n/i18n';
import {
  fetchCommittedUserDocument,
  listenToUserDocument,
  writeNewerFields,
} from '@/services/accounts/userDocuments';

import { createDerivedStore } from '../core/derivedStore';
import type { LiveQuery } from '../core/liveQueries';
import { getSessionQuery, type StoreContext } from '../core/storeContext';
import { createWriteQueue, type WriteQueue } from '../core/writeQueue';
import { showToast } from '../overlayStore';

/** One of the user's own documents, with queued changes applied on top of the server's copy. */
export interface UserDocumentStore<Data> extends Pick<LiveQuery<unknown>, 'start' | 'retry'> {
  /** Undefined until first read; null when the document no longer exists. */
  state: StoreApi<Data | null | undefined>;
  /** Applies at once, works offline, and never replaces a later change from another device. */
  updateFields(patch: Partial<Data>): void;
  /** Reads what a commit has just stored, which the listener may not have delivered yet. */
  fetchDocument(): Promise<void>;
}

export async function createUserDocumentStore<Shape extends z.ZodRawShape>(
  context: StoreContext,
  collectionName: CollectionName,
  schema: z.ZodObject<Shape>,
): Promise<UserDocumentStore<z.infer<typeof schema>>> {
  const source = { collectionName, schema };
  const serverCopy = getSessionQuery(
    context,
    collectionName,
    schema.nullable(),
    (_context, observer) => listenToUserDocument(context, source, observer),
  );

  const queue: WriteQueue<TimedFields> = await createWriteQueue(context, {
    name: collectionName,
    payloadSchema: schema.partial() as z.ZodType<TimedFields>,
    mergePayloads: (queuedPatch, nextPatch) => ({
      ...queuedPatch,
      ...selectNewerFields(nextPatch, queuedPatch),
    }),
    async sendWrite({ payload }) {
      const stored = await writeNewerFields(context, source, payload);
      if (stored && !context.isDisposed()) serverCopy.setData(stored);
    },
    handleRefusal({ documentId }) {
      queue.removeWrite(documentId);
      showToast(i18n.t('errors.settingsNotSaved'));
    },
  });

  const state = createDerivedStore([serverCopy.state, queue.state], () => {
    const value = serverCopy.getData();
    const patch = queue.state.getState()[context.userId]?.payload;
    return value && patch ? { ...value, ...selectNewerFields(patch, value) } : value;
  });

  return {
    state,
    updateFields(fields) {
      const patch = createTimedPatch(fields, state.getState() ?? {}, Date.now());
      void queue.enqueueWrite(context.userId, patch);
    },
    fetchDocument: async () =>
      serverCopy.setData(await fetchCommittedUserDocument(context, source)),
    start: serverCopy.start,
    retry: serverCopy.retry,
  };
}
