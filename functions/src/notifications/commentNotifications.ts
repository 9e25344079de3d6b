import type {
  CollectionReference,
  DocumentSnapshot,
  Firestore,
  Timestamp,
} from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { commentSchema, type Comment } from '@streamside/domain/comments/comment';
import type { Reaction } from '@streamside/domain/comments/reaction';
import type { Post } from '@streamside/domain/posts/post';

import { fanOutPostActivities, type Activity } from './fanOut';
import { queryVisibleNotifications } from './notificationAccess';
import { getReactionRef } from '../comments/projectReaction';
import { parseSnapshot } from '../core/documents';

/** Shows or hides the author's notification, according to whether the reaction now exists. */
export function notifyOfReaction(
  postSnapshot: DocumentSnapshot,
  reaction: Reaction,
): Promise<void> {
  const reactionRef = getReactionRef(postSnapshot.ref.firestore, postSnapshot.id, reaction);
  const listActivities = async (post: Post): Promise<Activity[]> => [
    {
      type: 'reaction',
      reactionType: reaction.type,
      actorId: reaction.userId,
      createdAt: reaction.createdAt,
      recipientIds: [post.authorId],
      isActive: async (transaction) => (await transaction.get(reactionRef)).exists,
    },
  ];
  return fanOutPostActivities(postSnapshot, listActivities);
}

/** The writers of a reply's parent and of the earlier replies to it, the parent's first. */
async function readThreadUserIds(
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

export function notifyOfComment(postSnapshot: DocumentSnapshot, comment: Comment): Promise<void> {
  const comments = postSnapshot.ref.collection(COLLECTIONS.comments);
  const activity: Omit<Activity, 'type' | 'recipientIds'> = {
    commentId: comment.id,
    actorId: comment.authorId,
    createdAt: comment.createdAt,
    isActive: async (transaction) =>
      (await transaction.get(comments.doc(comment.id))).get('deletedAt') === null,
  };

  async function listActivities({ authorId }: Post): Promise<Activity[]> {
    const threadUserIds = await readThreadUserIds(comments, comment);
    const addresseeId = comment.addresseeId ?? threadUserIds[0];
    const addresseeIds = threadUserIds.filter((userId) => userId === addresseeId);
    const otherIds = threadUserIds.filter(
      (userId) => userId !== addresseeId && userId !== authorId,
    );
    return [
      { ...activity, type: 'reply', recipientIds: addresseeIds },
      { ...activity, type: 'threadReply', recipientIds: otherIds },
      {
        ...activity,
        type: 'comment',
        recipientIds: addresseeIds.includes(authorId) ? [] : [authorId],
      },
    ];
  }
  return fanOutPostActivities(postSnapshot, listActivities);
}

/** Hides the notifications of a deleted comment, or makes them quote an edited one anew. */
export async function updateCommentNotifications(
  firestore: Firestore,
  { postId, commentId }: { postId: string; commentId: string },
  fields: { isHidden: true } | { editedAt: Timestamp },
): Promise<void> {
  const { docs } = await queryVisibleNotifications(firestore)
    .where('postId', '==', postId)
    .where('commentId', '==', commentId)
    .get();
  await Promise.all(docs.map(({ ref }) => ref.update(fields)));
}
