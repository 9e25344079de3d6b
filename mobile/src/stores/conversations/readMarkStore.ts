import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { readMarkSchema } from '@streamside/domain/conversations/readMark';
import { createRecords, type Records } from '@streamside/domain/records';

import { advanceReadMark, listenToReadMarks } from '@/services/conversations/readMarks';

import { createDerivedStore } from '../core/derivedStore';
import type { LiveQuery } from '../core/liveQueries';
import { getSessionQuery, type StoreContext } from '../core/storeContext';
import { createWriteQueue, type WriteQueue } from '../core/writeQueue';

// A burst of incoming messages then costs one write.
const READ_MARK_DELAY_MS = 1000;

// The mark of the user's own message changes no unread count, so several replies share one write.
const OWN_MESSAGE_DELAY_MS = 120_000;

export interface ReadMarkStore extends Pick<LiveQuery<unknown>, 'start'> {
  /** `lastReadAt` by conversation id, queued marks included. Undefined until first read. */
  state: StoreApi<Records<number> | undefined>;
  markAsRead(conversationId: string, lastReadAt: number, isOwnMessage?: boolean): void;
}

export async function createReadMarkStore(context: StoreContext): Promise<ReadMarkStore> {
  const storedMarks = getSessionQuery(
    context,
    'read-marks',
    z.array(readMarkSchema),
    listenToReadMarks,
  );
  const queue: WriteQueue<number> = await createWriteQueue(context, {
    name: 'read-marks',
    payloadSchema: z.number(),
    mergePayloads: Math.max,
    async sendWrite({ documentId: conversationId, payload }) {
      const mark = await advanceReadMark(context, { conversationId, lastReadAt: payload });
      const otherMarks = storedMarks
        .getData()
        ?.filter((other) => other.conversationId !== conversationId);
      if (otherMarks) storedMarks.setData([...otherMarks, mark]);
    },
    handleRefusal: ({ documentId }) => queue.removeWrite(documentId),
  });

  const state = createDerivedStore([storedMarks.state, queue.state], () => {
    const marks = storedMarks.getData();
    if (!marks) return undefined;
    const times = createRecords<number>();
    for (const { conversationId, lastReadAt } of marks) times[conversationId] = lastReadAt;
    for (const { documentId, payload } of Object.values(queue.state.getState())) {
      times[documentId] = Math.max(payload, times[documentId] ?? 0);
    }
    return times;
  });

  return {
    state,
    start: storedMarks.start,
    markAsRead(conversationId, lastReadAt, isOwnMessage = false) {
      if (lastReadAt <= (state.getState()?.[conversationId] ?? 0)) return;
      void queue.enqueueWrite(
        conversationId,
        lastReadAt,
        isOwnMessage ? OWN_MESSAGE_DELAY_MS : READ_MARK_DELAY_MS,
      );
    },
  };
}
