import { doc, serverTimestamp } from 'firebase/firestore';

import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';
import type { ReactionType } from '@streamside/domain/comments/reaction';

import { commitTransaction } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';
import { getPostRef } from '../posts/postDocuments';

export function writeReaction(
  context: ServiceContext,
  postId: string,
  type: ReactionType,
  isSelected: boolean,
): Promise<void> {
  const { firestore, userId } = context;
  const reactionId = createCompositeId(userId, type);
  const ref = doc(getPostRef(context, postId), COLLECTIONS.reactions, reactionId);
  return commitTransaction(firestore, (transaction) => {
    if (isSelected) transaction.set(ref, { userId, type, createdAt: serverTimestamp() });
    else transaction.delete(ref);
  });
}
