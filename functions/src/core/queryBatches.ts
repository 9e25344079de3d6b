import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const BATCH_SIZE = 200;

/** Passes the documents that match `query` to `processBatch`, one non-empty batch at a time. */
export async function forEachBatch(
  query: Query,
  processBatch: (snapshots: QueryDocumentSnapshot[]) => Promise<unknown>,
): Promise<void> {
  let batchQuery = query.limit(BATCH_SIZE);
  for (;;) {
    const { docs } = await batchQuery.get();
    if (docs.length > 0) await processBatch(docs);
    if (docs.length < BATCH_SIZE) return;
    batchQuery = batchQuery.startAfter(docs.at(-1));
  }
}

export function forEachMatch(
  query: Query,
  processMatch: (snapshot: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  return forEachBatch(query, (snapshots) => Promise.all(snapshots.map(processMatch)));
}

export function deleteMatches(query: Query): Promise<void> {
  return forEachBatch(query.select(), (snapshots) => {
    const batch = query.firestore.batch();
    for (const { ref } of snapshots) batch.delete(ref);
    return batch.commit();
  });
}
