import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { CollectionName } from '@streamside/domain/collections';

import { i18n } from '@/i18n/i18n';
import {
  fetchUserDocument,
  listenToUserDocument,
  updateUserDocument,
} from '@/services/accounts/userDocuments';
import { createDerivedStore } from '@/stores/core/derivedStore';
import { createLiveValue } from '@/stores/core/liveValue';
import type { StoreContext } from '@/stores/core/storeContext';
import { createWriteQueue, type WriteQueue } from '@/stores/core/writeQueue';
import { showToast } from '@/stores/overlayStore';

/** One of the user's own documents, with queued changes applied on top of the server's copy. */
export interface UserDocumentStore<Data> {
  /** Undefined until first read; null when the document no longer exists. */
  state: StoreApi<Data | null | undefined>;
  /** Applies at once, works offline, and sends only the fields in `patch`. */
  updateFields(patch: Partial<Data>): void;
  fetchDocument(): Promise<void>;
  startListener(): void;
}

export async function createUserDocumentStore<Shape extends z.ZodRawShape>(
  context: StoreContext,
  collectionName: CollectionName,
  schema: z.ZodObject<Shape>,
): Promise<UserDocumentStore<z.infer<typeof schema>>> {
  type Data = z.infer<typeof schema>;
  const source = { collectionName, schema };
  const serverCopy = await createLiveValue(context, collectionName, schema.nullable(), (observer) =>
    listenToUserDocument(context, source, observer),
  );

  const queue: WriteQueue<Partial<Data>> = await createWriteQueue(context, {
    name: collectionName,
    payloadSchema: schema.partial() as z.ZodType<Partial<Data>>,
    mergePayloads: (queuedPatch, nextPatch) => ({ ...queuedPatch, ...nextPatch }),
    async sendWrite({ payload }) {
      await updateUserDocument(context, collectionName, payload);
      const { value } = serverCopy.state.getState();
      if (value) serverCopy.setValue({ ...value, ...payload });
    },
    handleRefusal({ documentId }) {
      queue.removeWrite(documentId);
      showToast(i18n.t('errors.settingsNotSaved'));
    },
  });

  return {
    state: createDerivedStore([serverCopy.state, queue.state], () => {
      const { value } = serverCopy.state.getState();
      return value && { ...value, ...queue.state.getState()[context.userId]?.payload };
    }),
    updateFields: (patch) => void queue.enqueueWrite(context.userId, patch),
    fetchDocument: async () => serverCopy.setValue(await fetchUserDocument(context, source)),
    startListener: serverCopy.startListener,
  };
}
