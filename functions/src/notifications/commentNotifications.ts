import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { commentSchema, type Comment } from '@streamside/domain/comments/comment';
import type { Reaction } from '@streamside/domain/comments/reaction';

import { fanOutPostActivities, type Activity } from './fanOut';
import { queryVisibleNotifications } from './notificationAccess';
import { getReactionRef } from '../comments/projectReaction';
import { getDocumentRef, parseSnapshot } from '../core/documents';

/** Shows or hides the author's notification, according to whether the reaction now exists. */
export function notifyOfReaction(
  firestore: Firestore,
  postId: string,
  reaction: Reaction,
): Promise<void> {
  const reactionRef = getReactionRef(firestore, postId, reaction);
  return fanOutPostActivities(firestore, postId, async (post) => [
    {
      type: 'reaction',
      reactionType: reaction.type,
      actorId: reaction.userId,
      createdAt: reaction.createdAt,
      recipientIds: [post.authorId],
      isActive: async (transaction) => (await transaction.get(reactionRef)).exists,
    },
  ]);
}

/** A reply to a reply is stored under the same parent, so it answers all who wrote before it. */
async function readRepliedUserIds(
  comments: CollectionReference,
  { parentCommentId, createdAt }: Comment,
): Promise<string[]> {
  if (parentCommentId === null) return [];
  const [parent, replies] = await Promise.all([
    comments.doc(parentCommentId).get(),
    comments.where('parentCommentId', '==', parentCommentId).get(),
  ]);
  return [parent, ...replies.docs]
    .flatMap((snapshot) => parseSnapshot(snapshot, commentSchema) ?? [])
    .filter((comment) => comment.deletedAt === null && comment.createdAt <= createdAt)
    .map((comment) => comment.authorId);
}

export function notifyOfComment(firestore: Firestore, comment: Comment): Promise<void> {
  const postRef = getDocumentRef(firestore, COLLECTIONS.posts, comment.postId);
  const comments = postRef.collection(COLLECTIONS.comments);
  const activity: Omit<Activity, 'type' | 'recipientIds'> = {
    commentId: comment.id,
    actorId: comment.authorId,
    createdAt: comment.createdAt,
    isActive: async (transaction) =>
      (await transaction.get(comments.doc(comment.id))).get('deletedAt') === null,
  };

  return fanOutPostActivities(firestore, comment.postId, async ({ authorId }) => {
    const repliedUserIds = await readRepliedUserIds(comments, comment);
    const reply: Activity = { ...activity, type: 'reply', recipientIds: repliedUserIds };
    if (repliedUserIds.includes(authorId)) return [reply];
    return [reply, { ...activity, type: 'comment', recipientIds: [authorId] }];
  });
}

export async function hideCommentNotifications(
  firestore: Firestore,
  postId: string,
  commentId: string,
): Promise<void> {
  const { docs } = await queryVisibleNotifications(firestore)
    .where('postId', '==', postId)
    .where('commentId', '==', commentId)
    .get();
  await Promise.all(docs.map(({ ref }) => ref.update({ isHidden: true })));
}
