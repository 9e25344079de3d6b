import { focusManager, onlineManager } from '@tanstack/react-query';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isDailyLimitActive } from '@streamside/domain/moderation/restriction';
import { createRecords, type Records } from '@streamside/domain/records';

import { subscribeToBackground, subscribeToResume } from '@/platform/appActivity';
import { createRandomId } from '@/platform/randomId';
import { isAuthenticated } from '@/services/accounts/authState';
import { calculateRetryDelayMs } from '@/services/firebase/backoff';
import { isNetworkError, isPermanentError } from '@/services/firebase/errors';

import { createRecordStore, setRecord } from './recordStore';
import type { StoreContext } from './storeContext';

export interface QueuedWrite<Payload> {
  documentId: string;
  /** New for each payload; a document that stores it has already received this write. */
  writeId: string;
  sequence: number;
  /** Epoch milliseconds before which the write is delayed, to batch autosaves. */
  sendAfter: number;
  /** The server refused it. It stays on the device until it is retried, replaced or removed. */
  isRefused: boolean;
  payload: Payload;
}

/** How one kind of write is stored and sent. */
export interface WriteHandler<Payload> {
  /** Part of the storage key: renaming it needs a migration. */
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** Writes with one key are sent in order, one at a time. Defaults to the document id. */
  getOrderingKey?(write: QueuedWrite<Payload>): string;
  /** Coalesces a later write of a queued document. Defaults to the later payload. */
  mergePayloads?(queuedPayload: Payload, nextPayload: Payload): Payload;
  /** True while the write depends on one of another queue. Call `flushQueue` when that changes. */
  isBlocked?(write: QueuedWrite<Payload>): boolean;
  /** Must be idempotent. Any error but a refusal is retried with backoff, without limit. */
  sendWrite(write: QueuedWrite<Payload>): Promise<void>;
  /** Runs after a refused write is marked, to roll it back or to tell the user. */
  handleRefusal?(write: QueuedWrite<Payload>): void;
}

export interface WriteQueue<Payload> {
  /** The queued writes by document id. */
  state: StoreApi<Records<QueuedWrite<Payload>>>;
  /** Consecutive failed attempts by document id, since the app started. */
  failureCounts: StoreApi<Records<number>>;
  /** The documents whose write the server denied during the daily limit. They wait for its end. */
  deferredIds: StoreApi<Records<true>>;
  /** Resolves to whether the device has stored the write. The state changes at once. */
  enqueueWrite(documentId: string, payload: Payload, delayMs?: number): Promise<boolean>;
  /** Sends the writes that are due. */
  flushQueue(): void;
  /** Sends a delayed, failing or refused write now. */
  retryWrite(documentId: string): void;
  removeWrite(documentId: string): void;
  /** True once `write` has been replaced by a later write of its document, or removed. */
  isSuperseded(write: QueuedWrite<Payload>): boolean;
}

// A backlog sent all at once would share a slow connection until every write timed out.
const MAX_CONCURRENT_WRITES = 4;

const queuedWriteSchema = z.object({
  documentId: z.string(),
  writeId: z.string(),
  sequence: z.number(),
  sendAfter: z.number(),
  isRefused: z.boolean(),
});

/** The persisted queue behind every offline write. Each feature creates one with its handler. */
export async function createWriteQueue<Payload>(
  context: StoreContext,
  handler: WriteHandler<Payload>,
): Promise<WriteQueue<Payload>> {
  type Write = QueuedWrite<Payload>;
  const schema = queuedWriteSchema.extend({ payload: handler.payloadSchema }) as z.ZodType<Write>;
  const writes = await createRecordStore(context, 'data', `queue-${handler.name}`, schema);
  const failureCounts = createStore<Records<number>>(() => createRecords());
  const nextAttemptTimes = new Map<string, number>();
  const deferredIds = createStore<Records<true>>(() => createRecords());
  const activeOrderingKeys = new Set<string>();
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  const getOrderingKey = (write: Write): string =>
    handler.getOrderingKey?.(write) ?? write.documentId;
  const getWrites = (): Write[] =>
    Object.values(writes.state.getState()).sort((a, b) => a.sequence - b.sequence);
  const isSuperseded = (write: Write): boolean =>
    writes.getRecord(write.documentId)?.writeId !== write.writeId;

  function clearFailures(documentId: string): void {
    setRecord(failureCounts, documentId, undefined);
    nextAttemptTimes.delete(documentId);
    setRecord(deferredIds, documentId, undefined);
  }

  function removeWrite(documentId: string): void {
    clearFailures(documentId);
    writes.removeRecord(documentId);
  }

  function scheduleRetry({ documentId }: Write, error: unknown): void {
    if (isPermanentError(error) && isDailyLimitActive(context.standing.getData(), Date.now())) {
      setRecord(deferredIds, documentId, true);
      return;
    }
    const failureCount = (failureCounts.getState()[documentId] ?? 0) + 1;
    if (failureCount === 3 && !isNetworkError(error)) {
      context.dependencies.errorReporter.reportError(error);
    }
    setRecord(failureCounts, documentId, failureCount);
    nextAttemptTimes.set(documentId, Date.now() + calculateRetryDelayMs(failureCount));
  }

  async function sendWrite(write: Write): Promise<void> {
    try {
      if (!(await isAuthenticated(context))) throw new Error('auth.currentUser is not userId');
      await handler.sendWrite(write);
      if (!isSuperseded(write) && !context.isDisposed()) removeWrite(write.documentId);
    } catch (error) {
      // A denial that sign-out, an outdated app or the daily limit caused says nothing about the write.
      const isWriteRefused =
        isPermanentError(error) &&
        (await isAuthenticated(context)) &&
        (await context.release.checkSupport()) &&
        (await context.standing.checkAllowance());
      if (isSuperseded(write) || context.isDisposed()) return;
      if (!isWriteRefused) return scheduleRetry(write, error);
      void writes.putRecords({ [write.documentId]: { ...write, isRefused: true } });
      handler.handleRefusal?.(write);
    }
  }

  function flushQueue(): void {
    clearTimeout(flushTimer);
    if (context.isDisposed() || !onlineManager.isOnline() || context.release.isOutdated.getState())
      return;

    const visitedKeys = new Set(activeOrderingKeys);
    const limitEndsAt = context.standing.getData()?.limitEndsAt ?? 0;
    const hasDeferredWrites = (): boolean => Object.keys(deferredIds.getState()).length > 0;
    if (hasDeferredWrites() && limitEndsAt <= Date.now())
      deferredIds.setState(createRecords<true>(), true);
    let nextDueTime = hasDeferredWrites() ? limitEndsAt : Infinity;
    for (const write of getWrites()) {
      // The end of each active write flushes the queue again.
      if (activeOrderingKeys.size === MAX_CONCURRENT_WRITES) return;
      const orderingKey = getOrderingKey(write);
      // Neither blocks a later write of its ordering key, which may be a deletion.
      if (write.isRefused || write.documentId in deferredIds.getState()) continue;
      if (visitedKeys.has(orderingKey)) continue;
      visitedKeys.add(orderingKey);
      if (handler.isBlocked?.(write)) continue;

      // In the background nothing is delayed, since the system may end the app there.
      const sendAfter = focusManager.isFocused() ? write.sendAfter : 0;
      const dueTime = Math.max(sendAfter, nextAttemptTimes.get(write.documentId) ?? 0);
      if (dueTime > Date.now()) {
        nextDueTime = Math.min(nextDueTime, dueTime);
        continue;
      }
      activeOrderingKeys.add(orderingKey);
      void sendWrite(write).finally(() => {
        activeOrderingKeys.delete(orderingKey);
        flushQueue();
      });
    }
    if (nextDueTime < Infinity) flushTimer = setTimeout(flushQueue, nextDueTime - Date.now());
  }

  function storeWrite(write: Write): Promise<boolean> {
    const storePromise = writes.putRecords({ [write.documentId]: write });
    clearFailures(write.documentId);
    flushQueue();
    return storePromise;
  }

  context.onDispose(() => clearTimeout(flushTimer));
  context.onDispose(subscribeToBackground(flushQueue));
  context.onDispose(context.release.isOutdated.subscribe(flushQueue));
  context.onDispose(context.standing.state.subscribe(flushQueue));
  context.onDispose(
    subscribeToResume(() => {
      nextAttemptTimes.clear();
      flushQueue();
    }),
  );
  // Deferred, so that the caller has the queue before a handler runs.
  flushTimer = setTimeout(flushQueue);

  return {
    state: writes.state,
    failureCounts,
    deferredIds,
    flushQueue,
    removeWrite,
    isSuperseded,

    enqueueWrite(documentId, payload, delayMs = 0) {
      const queued = writes.getRecord(documentId);
      const now = Date.now();
      // A write that is still delayed keeps its time, so continuous edits cannot postpone it.
      const scheduledTime = queued && queued.sendAfter > now ? queued.sendAfter : Infinity;
      return storeWrite({
        documentId,
        writeId: createRandomId(),
        sequence: queued?.sequence ?? (getWrites().at(-1)?.sequence ?? 0) + 1,
        sendAfter: delayMs === 0 ? 0 : Math.min(now + delayMs, scheduledTime),
        isRefused: false,
        payload: queued ? (handler.mergePayloads?.(queued.payload, payload) ?? payload) : payload,
      });
    },

    retryWrite(documentId) {
      const queued = writes.getRecord(documentId);
      if (queued) void storeWrite({ ...queued, sendAfter: 0, isRefused: false });
    },
  };
}
