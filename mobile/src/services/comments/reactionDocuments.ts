import { doc, serverTimestamp, type DocumentReference } from 'firebase/firestore';

import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';
import { reactionSchema, type ReactionType } from '@streamside/domain/comments/reaction';

import { commitTransaction, fetchDocument } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';
import { getPostRef } from '../posts/postDocuments';

function getReactionRef(
  context: ServiceContext,
  postId: string,
  type: ReactionType,
): DocumentReference {
  const reactionId = createCompositeId(context.userId, type);
  return doc(getPostRef(context, postId), COLLECTIONS.reactions, reactionId);
}

export async function fetchHasReaction(
  context: ServiceContext,
  postId: string,
  type: ReactionType,
): Promise<boolean> {
  return (await fetchDocument(getReactionRef(context, postId, type), reactionSchema)) !== null;
}

export function writeReaction(
  context: ServiceContext,
  postId: string,
  type: ReactionType,
  isSelected: boolean,
): Promise<void> {
  const { firestore, userId } = context;
  const ref = getReactionRef(context, postId, type);
  return commitTransaction(firestore, (transaction) => {
    if (isSelected) transaction.set(ref, { userId, type, createdAt: serverTimestamp() });
    else transaction.delete(ref);
  });
}
