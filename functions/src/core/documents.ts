import {
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase-admin/firestore';
import type { z } from 'zod';

import type { CollectionName } from '@streamside/domain/collections';

export function getDocumentRef(
  firestore: Firestore,
  collectionName: CollectionName,
  documentId: string,
): DocumentReference {
  return firestore.collection(collectionName).doc(documentId);
}

/** Parses the snapshot's data with its id; null when the document does not exist. */
export function parseSnapshot<Data>(
  snapshot: DocumentSnapshot | undefined,
  schema: z.ZodType<Data>,
): Data | null {
  return snapshot?.exists ? schema.parse({ ...snapshot.data(), id: snapshot.id }) : null;
}

/** A document can vanish meanwhile, with a post, group or account that is being deleted. */
export async function updateIfExists(
  { ref }: Pick<DocumentSnapshot, 'ref'>,
  fields: DocumentData,
): Promise<void> {
  await ref.update(fields).catch((error: { code?: unknown }) => {
    if (error.code !== GrpcStatus.NOT_FOUND) throw error;
  });
}
