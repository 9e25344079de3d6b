import {
  onSnapshot,
  type DocumentReference,
  type Query,
  type DocumentSnapshot,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import type { z } from 'zod';

import { REQUEST_TIMEOUT_MS } from '@streamside/domain/limits';

import { subscribeToResume } from '@/platform/appActivity';

import { calculateRetryDelayMs } from './backoff';
import { isPermissionDenied, RequestTimeoutError } from './errors';
import { parseSnapshot, parseSnapshots } from './requests';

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
function listenWithRetry<Snapshot extends { metadata: SnapshotMetadata }, Data>(
  subscribe: (next: (snapshot: Snapshot) => void, error: (error: Error) => void) => Unsubscribe,
  parse: (snapshot: Snapshot) => Data,
  observer: Observer<Data>,
): Unsubscribe {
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
    observer.onData(parse(snapshot));
  }

  function handleError(error: Error): void {
    stopListener();
    if (!isPermissionDenied(error)) {
      failureCount += 1;
      timer = setTimeout(startListener, calculateRetryDelayMs(failureCount));
    }
    observer.onError(error);
  }

  function startListener(): void {
    stopListener();
    timer = setTimeout(
      () => observer.onError(new RequestTimeoutError(REQUEST_TIMEOUT_MS)),
      REQUEST_TIMEOUT_MS,
    );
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
  observer: Observer<Data | null>,
): Unsubscribe {
  return listenWithRetry<DocumentSnapshot, Data | null>(
    (next, error) => onSnapshot(ref, LISTEN_OPTIONS, next, error),
    (snapshot) => parseSnapshot(snapshot, schema),
    observer,
  );
}

export function listenToQuery<Data>(
  query: Query,
  schema: z.ZodType<Data>,
  observer: Observer<Data[]>,
): Unsubscribe {
  return listenWithRetry<QuerySnapshot, Data[]>(
    (next, error) => onSnapshot(query, LISTEN_OPTIONS, next, error),
    (snapshot) => parseSnapshots(snapshot.docs, schema),
    observer,
  );
}
