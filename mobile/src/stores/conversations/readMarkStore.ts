import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { readMarkSchema } from '@streamside/domain/conversations/readMark';

import { advanceReadMark, listenToReadMarks } from '@/services/conversations/readMarks';

import { createDerivedStore } from '../core/derivedStore';
import { createLiveValue } from '../core/liveValue';
import type { Records } from '../core/recordStore';
import type { StoreContext } from '../core/storeContext';
import { createWriteQueue, type WriteQueue } from '../core/writeQueue';

// A burst of incoming messages then costs one write.
const READ_MARK_DELAY_MS = 1000;

export interface ReadMarkStore {
  /** `lastReadAt` by conversation id, queued marks included. Undefined until first read. */
  state: StoreApi<Records<number> | undefined>;
  markAsRead(conversationId: string, lastReadAt: number): void;
  startListener(): void;
}

export async function createReadMarkStore(context: StoreContext): Promise<ReadMarkStore> {
  const storedMarks = await createLiveValue(
    context,
    'read-marks',
    z.array(readMarkSchema),
    (observer) => listenToReadMarks(context, observer),
  );

  const queue: WriteQueue<number> = await createWriteQueue(context, {
    name: 'read-marks',
    payloadSchema: z.number(),
    mergePayloads: Math.max,
    async sendWrite({ documentId: conversationId, payload: lastReadAt }) {
      await advanceReadMark(context, { conversationId, lastReadAt });
      const { value } = storedMarks.state.getState();
      if (value) storedMarks.setValue([...value, { conversationId, lastReadAt }]);
    },
    handleRefusal: ({ documentId }) => queue.removeWrite(documentId),
  });

  function computeLastReadTimes(): Records<number> | undefined {
    const { value } = storedMarks.state.getState();
    if (!value) return undefined;
    const queuedMarks = Object.values(queue.state.getState()).map(({ documentId, payload }) => ({
      conversationId: documentId,
      lastReadAt: payload,
    }));
    const lastReadTimes: Record<string, number> = {};
    for (const { conversationId, lastReadAt } of [...value, ...queuedMarks]) {
      lastReadTimes[conversationId] = Math.max(lastReadAt, lastReadTimes[conversationId] ?? 0);
    }
    return lastReadTimes;
  }

  const state = createDerivedStore([storedMarks.state, queue.state], computeLastReadTimes);
  return {
    state,
    startListener: storedMarks.startListener,
    markAsRead(conversationId, lastReadAt) {
      if (lastReadAt <= (state.getState()?.[conversationId] ?? 0)) return;
      void queue.enqueueWrite(conversationId, lastReadAt, READ_MARK_DELAY_MS);
    },
  };
}
