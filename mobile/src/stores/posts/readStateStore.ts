import type { StoreApi } from 'zustand/vanilla';

import {
  EMPTY_READ_STATE,
  mergeReadStates,
  readStateSchema,
  type ReadState,
} from '@streamside/domain/posts/readState';

import { addToReadState, listenToReadState } from '@/services/posts/readStates';

import { createDerivedStore } from '../core/derivedStore';
import type { LiveQuery } from '../core/liveQueries';
import { getSessionQuery, type StoreContext } from '../core/storeContext';
import { createWriteQueue, type WriteQueue } from '../core/writeQueue';

// A pass through several posts then costs one write.
const WRITE_DELAY_MS = 5000;

export interface ReadStateStore extends Pick<LiveQuery<unknown>, 'start' | 'retry'> {
  /** With queued changes. Undefined until first read. */
  state: StoreApi<ReadState | undefined>;
  /** Applies at once, and works offline. */
  addKeys(additions: Partial<ReadState>): void;
}

export async function createReadStateStore(context: StoreContext): Promise<ReadStateStore> {
  const serverCopy = getSessionQuery(context, 'read-state', readStateSchema, listenToReadState);
  const queue: WriteQueue<ReadState> = await createWriteQueue(context, {
    name: 'read-state',
    payloadSchema: readStateSchema,
    mergePayloads: mergeReadStates,
    sendWrite: async ({ payload }) => serverCopy.setData(await addToReadState(context, payload)),
    handleRefusal: ({ documentId }) => queue.removeWrite(documentId),
  });

  return {
    state: createDerivedStore([serverCopy.state, queue.state], () => {
      const stored = serverCopy.getData();
      const queued = queue.state.getState()[context.userId]?.payload;
      return queued ? mergeReadStates(stored ?? EMPTY_READ_STATE, queued) : stored;
    }),
    start: serverCopy.start,
    retry: serverCopy.retry,
    addKeys(additions) {
      void queue.enqueueWrite(
        context.userId,
        { ...EMPTY_READ_STATE, ...additions },
        WRITE_DELAY_MS,
      );
    },
  };
}
