import {
  FieldValue,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';
import type { Reaction } from '@streamside/domain/comments/reaction';

import { updatePostAggregates } from './postAggregates';
import { getDocumentRef } from '../core/documents';

type ReactionKey = Pick<Reaction, 'userId' | 'type'>;

export function getReactionRef(
  firestore: Firestore,
  postId: string,
  { userId, type }: ReactionKey,
): DocumentReference {
  return getDocumentRef(firestore, COLLECTIONS.posts, postId)
    .collection(COLLECTIONS.reactions)
    .doc(createCompositeId(userId, type));
}

/** Copies the reaction's current state, not the event's, so events may repeat or be reordered. */
export function projectReaction(
  firestore: Firestore,
  postId: string,
  reaction: ReactionKey,
  postSnapshot?: DocumentSnapshot,
): Promise<void> {
  const postRef = getDocumentRef(firestore, COLLECTIONS.posts, postId);
  async function readFields(transaction: Transaction): Promise<DocumentData> {
    const { exists } = await transaction.get(getReactionRef(firestore, postId, reaction));
    const updateList = exists ? FieldValue.arrayUnion : FieldValue.arrayRemove;
    return { [`reactionUserIds.${reaction.type}`]: updateList(reaction.userId) };
  }
  return updatePostAggregates(postRef, readFields, postSnapshot);
}
