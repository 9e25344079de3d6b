import {
  collection,
  doc,
  query,
  serverTimestamp,
  where,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';
import { z } from 'zod';

import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';

import { commitTransaction, fetchDocuments } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

export const blockedIdSchema = z
  .object({ blockedId: z.string() })
  .transform((block) => block.blockedId);

function getBlockRef({ firestore, userId }: ServiceContext, blockedId: string): DocumentReference {
  return doc(firestore, COLLECTIONS.blocks, createCompositeId(userId, blockedId));
}

export function createBlock(context: ServiceContext, blockedId: string): Promise<void> {
  const ref = getBlockRef(context, blockedId);
  return commitTransaction(context.firestore, async (transaction) => {
    if ((await transaction.get(ref)).exists()) return;
    transaction.set(ref, { blockerId: context.userId, blockedId, createdAt: serverTimestamp() });
  });
}

export function deleteBlock(context: ServiceContext, blockedId: string): Promise<void> {
  return commitTransaction(context.firestore, (transaction) => {
    transaction.delete(getBlockRef(context, blockedId));
  });
}

export function createBlocksQuery({ firestore, userId }: ServiceContext): Query {
  return query(collection(firestore, COLLECTIONS.blocks), where('blockerId', '==', userId));
}

export function fetchBlockedUserIds(context: ServiceContext): Promise<string[]> {
  return fetchDocuments(createBlocksQuery(context), blockedIdSchema);
}
