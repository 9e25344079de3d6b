import {
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  runTransaction,
  startAfter,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import type { z } from 'zod';

import type { CallableContract } from '@streamside/domain/callable';
import { REQUEST_TIMEOUT_MS } from '@streamside/domain/limits';

import { getRequestOptions, type FirebaseClient } from '@/platform/firebaseClient';

import { isPermissionDenied, RequestTimeoutError } from './errors';

export function runWithTimeout<Result>(
  request: Promise<Result>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new RequestTimeoutError(timeoutMs)), timeoutMs);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Parses the snapshot's data with its id; null when the document does not exist. */
export function parseSnapshot<Data>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<Data>,
): Data | null {
  return snapshot.exists() ? schema.parse({ ...snapshot.data(), id: snapshot.id }) : null;
}

/** Skips and reports a document that fails to parse, such as one in a newer format. */
export function parseSnapshots<Data>(
  snapshots: DocumentSnapshot[],
  schema: z.ZodType<Data>,
): Data[] {
  return snapshots.flatMap((snapshot) => {
    try {
      return parseSnapshot(snapshot, schema) ?? [];
    } catch (error) {
      getRequestOptions(snapshot.ref.firestore).reportError(error);
      return [];
    }
  });
}

// Reads go to the server only: offline, Firestore's memory cache would answer with no rows, and
// that answer would replace the persisted cache.
export async function fetchDocument<Data>(
  ref: DocumentReference,
  schema: z.ZodType<Data>,
): Promise<Data | null> {
  const { requestTimeoutMs } = getRequestOptions(ref.firestore);
  return parseSnapshot(await runWithTimeout(getDocFromServer(ref), requestTimeoutMs), schema);
}

/** Like `fetchDocument`, but also null when the rules deny the read. */
export function fetchReadableDocument<Data>(
  ref: DocumentReference,
  schema: z.ZodType<Data>,
): Promise<Data | null> {
  return fetchDocument(ref, schema).catch((error: unknown) =>
    isPermissionDenied(error) ? null : Promise.reject(error),
  );
}

async function fetchSnapshots(source: Query): Promise<DocumentSnapshot[]> {
  const { requestTimeoutMs } = getRequestOptions(source.firestore);
  return (await runWithTimeout(getDocsFromServer(source), requestTimeoutMs)).docs;
}

export async function fetchDocuments<Data>(
  source: Query,
  schema: z.ZodType<Data>,
): Promise<Data[]> {
  return parseSnapshots(await fetchSnapshots(source), schema);
}

/** Reads past skipped documents, so only the last page has fewer than `pageSize` items. */
export async function fetchPage<Data>(
  source: Query,
  schema: z.ZodType<Data>,
  pageSize: number,
): Promise<Data[]> {
  const snapshots = await fetchSnapshots(query(source, limit(pageSize)));
  const items = parseSnapshots(snapshots, schema);
  if (snapshots.length < pageSize || items.length === pageSize) return items;
  const nextItems = await fetchPage(query(source, startAfter(snapshots.at(-1))), schema, pageSize);
  return [...items, ...nextItems].slice(0, pageSize);
}

/**
 * Every write but a photo's goes through here. `setDoc` would never settle offline, and would
 * report a stored write as denied after a lost acknowledgement.
 */
export async function commitTransaction<Result>(
  firestore: Firestore,
  update: (transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  const timeoutMs = getRequestOptions(firestore).requestTimeoutMs;
  let isAbandoned = false;
  const updateUnlessAbandoned = async (transaction: Transaction): Promise<Result> => {
    const result = await update(transaction);
    // A transaction that timed out must not commit later, over a newer write.
    if (isAbandoned) throw new RequestTimeoutError(timeoutMs);
    return result;
  };
  const runUpdate = () => runTransaction(firestore, updateUnlessAbandoned, { maxAttempts: 2 });
  // An earlier attempt that commits between the read and the commit makes the rules deny this one.
  // Only a second denial means that the write is refused.
  const request = runUpdate().catch((error: unknown) =>
    isPermissionDenied(error) ? runUpdate() : Promise.reject(error),
  );
  try {
    return await runWithTimeout(request, timeoutMs);
  } finally {
    isAbandoned = true;
  }
}

/**
 * Creates a document that the rules never let a client overwrite. It reads only after a denial, to
 * tell a refusal from an earlier attempt whose acknowledgement was lost.
 */
export async function createDocumentOnce(
  ref: DocumentReference,
  data: DocumentData,
): Promise<void> {
  try {
    await commitTransaction(ref.firestore, (transaction) => void transaction.set(ref, data));
  } catch (error) {
    if (!isPermissionDenied(error)) throw error;
    const stored = await commitTransaction(ref.firestore, (transaction) => transaction.get(ref));
    if (!stored.exists()) throw error;
  }
}

export async function invokeCallable<Input extends z.ZodType, Output extends z.ZodType>(
  { functions }: Pick<FirebaseClient, 'functions'>,
  contract: CallableContract<Input, Output>,
  input: z.input<Input>,
  timeoutMs: number = contract.timeoutMs ?? getRequestOptions(functions).requestTimeoutMs,
): Promise<z.output<Output>> {
  // The SDK's own timeout starts only after it has an auth token.
  const callable = httpsCallable(functions, contract.name, { timeout: timeoutMs });
  const { data } = await runWithTimeout(callable(input), timeoutMs);
  return contract.outputSchema.parse(data);
}
