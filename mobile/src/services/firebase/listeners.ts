import {
  limit,
  onSnapshot,
  query,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import type { z } from 'zod';

import { subscribeToResume } from '@/platform/appActivity';
import { getRequestOptions } from '@/platform/firebaseClient';

import { calculateRetryDelayMs } from './backoff';
import { isPermissionDenied, RequestTimeoutError } from './errors';
import { parseSnapshots } from './requests';

export interface Observer<Data> {
  onData(data: Data): void;
  onError(error: Error): void;
}

export type Unsubscribe = () => void;

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/**
 * Delivers server snapshots only. Resubscribes after an error, with backoff, and on resume, since
 * a stream can die in the background with no error. A denied listener waits for the next resume.
 */
function listenWithRetry<Snapshot extends { metadata: SnapshotMetadata }>(
  firestore: Firestore,
  subscribe: (next: (snapshot: Snapshot) => void, error: (error: Error) => void) => Unsubscribe,
  { onData, onError }: Observer<Snapshot>,
): Unsubscribe {
  const { requestTimeoutMs } = getRequestOptions(firestore);
  let unsubscribe: Unsubscribe | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function stopListener(): void {
    clearTimeout(timer);
    unsubscribe?.();
  }

  function handleSnapshot(snapshot: Snapshot): void {
    if (snapshot.metadata.fromCache) return;
    clearTimeout(timer);
    failureCount = 0;
    onData(snapshot);
  }

  function handleError(error: Error): void {
    stopListener();
    if (!isPermissionDenied(error)) {
      failureCount += 1;
      timer = setTimeout(startListener, calculateRetryDelayMs(failureCount));
    }
    onError(error);
  }

  function startListener(): void {
    stopListener();
    timer = setTimeout(() => onError(new RequestTimeoutError(requestTimeoutMs)), requestTimeoutMs);
    unsubscribe = subscribe(handleSnapshot, handleError);
  }

  startListener();
  const unsubscribeFromResume = subscribeToResume(startListener);
  return () => {
    unsubscribeFromResume();
    stopListener();
  };
}

export function listenToDocument<Data>(
  ref: DocumentReference,
  schema: z.ZodType<Data>,
  { onData, onError }: Observer<Data | null>,
): Unsubscribe {
  function handleSnapshot(snapshot: DocumentSnapshot): void {
    const [data = null] = parseSnapshots([snapshot], schema);
    if (data !== null || !snapshot.exists()) onData(data);
    else onError(new Error(`A document of ${ref.parent.id} does not match its schema`));
  }
  return listenWithRetry(
    ref.firestore,
    (next, error) => onSnapshot(ref, LISTEN_OPTIONS, next, error),
    { onData: handleSnapshot, onError },
  );
}

/** With `maxCount`, it widens its limit past skipped documents: a shorter result is complete. */
export function listenToQuery<Data>(
  source: Query,
  schema: z.ZodType<Data>,
  { onData, onError }: Observer<Data[]>,
  maxCount = Infinity,
): Unsubscribe {
  function startListener(documentLimit: number): Unsubscribe {
    const target = documentLimit < Infinity ? query(source, limit(documentLimit)) : source;
    function handleSnapshot({ docs }: QuerySnapshot): void {
      const items = parseSnapshots(docs, schema).slice(0, maxCount);
      if (docs.length < documentLimit || items.length === maxCount) return onData(items);
      unsubscribe();
      unsubscribe = startListener(documentLimit * 2);
    }
    return listenWithRetry(
      source.firestore,
      (next, error) => onSnapshot(target, LISTEN_OPTIONS, next, error),
      { onData: handleSnapshot, onError },
    );
  }
  let unsubscribe = startListener(maxCount);
  return () => unsubscribe();
}
