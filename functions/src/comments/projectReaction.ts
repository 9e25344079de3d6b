import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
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
export function projectReaction(post: DocumentSnapshot, reaction: ReactionKey): Promise<void> {
  return updatePostAggregates(post, async (transaction) => {
    const { exists } = await transaction.get(getReactionRef(post.ref.firestore, post.id, reaction));
    const updateList = exists ? FieldValue.arrayUnion : FieldValue.arrayRemove;
    return { [`reactionUserIds.${reaction.type}`]: updateList(reaction.userId) };
  });
}
