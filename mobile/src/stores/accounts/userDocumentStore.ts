import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { CollectionName } from '@streamside/domain/collections';

import { i18n } from '@/i18n/i18n';
import {
  fetchUserDocument,
  listenToUserDocument,
  updateUserDocument,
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
  /** Applies at once, works offline, and sends only the fields in `patch`. */
  updateFields(patch: Partial<Data>): void;
  fetchDocument(): Promise<void>;
}

export async function createUserDocumentStore<Shape extends z.ZodRawShape>(
  context: StoreContext,
  collectionName: CollectionName,
  schema: z.ZodObject<Shape>,
): Promise<UserDocumentStore<z.infer<typeof schema>>> {
  type Data = z.infer<typeof schema>;
  const source = { collectionName, schema };
  const serverCopy = getSessionQuery(
    context,
    collectionName,
    schema.nullable(),
    (_context, observer) => listenToUserDocument(context, source, observer),
  );

  const queue: WriteQueue<Partial<Data>> = await createWriteQueue(context, {
    name: collectionName,
    payloadSchema: schema.partial() as z.ZodType<Partial<Data>>,
    mergePayloads: (queuedPatch, nextPatch) => ({ ...queuedPatch, ...nextPatch }),
    async sendWrite({ payload }) {
      await updateUserDocument(context, collectionName, payload);
      const value = serverCopy.getData();
      if (value) serverCopy.setData({ ...value, ...payload });
    },
    handleRefusal({ documentId }) {
      queue.removeWrite(documentId);
      showToast(i18n.t('errors.settingsNotSaved'));
    },
  });

  return {
    state: createDerivedStore([serverCopy.state, queue.state], () => {
      const value = serverCopy.getData();
      return value && { ...value, ...queue.state.getState()[context.userId]?.payload };
    }),
    updateFields: (patch) => void queue.enqueueWrite(context.userId, patch),
    fetchDocument: async () => serverCopy.setData(await fetchUserDocument(context, source)),
    start: serverCopy.start,
    retry: serverCopy.retry,
  };
}
