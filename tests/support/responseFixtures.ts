import { randomUUID } from 'node:crypto';

import { writeDocuments } from './database';
import { createTestGroup, createTestPost, createTestUser } from './fixtures';

/** The stored form of a comment. `fields` may override any field. */
export function createCommentData(postId: string, authorId: string, fields = {}) {
  return {
    postId,
    authorId,
    parentCommentId: null,
    body: 'Thank you for sharing',
    createdAt: new Date(),
    editedAt: null,
    deletedAt: null,
    ...fields,
  };
}

export async function createTestComment(postId: string, author: { userId: string }, fields = {}) {
  const commentId = randomUUID();
  await writeDocuments({
    [`posts/${postId}/comments/${commentId}`]: createCommentData(postId, author.userId, fields),
  });
  return commentId;
}

/** The stored form of an unread notification. `fields` may override any field. */
export function createNotificationData(recipientId: string, actorId: string, fields = {}) {
  return {
    recipientId,
    actorId,
    type: 'groupPost',
    postId: null,
    commentId: null,
    groupId: null,
    reactionType: null,
    createdAt: new Date(),
    readAt: null,
    isHidden: false,
    ...fields,
  };
}

/** Grace Kim's post "Planted by the water" in Tuesday QT, a group that Hannah Lee leads. */
export async function createSharedPost() {
  const [author, reader] = await Promise.all([createTestUser('Grace Kim'), createTestUser()]);
  const { groupId } = await createTestGroup(reader, [author]);
  const postId = await createTestPost(author, { targetGroupIds: [groupId] });
  return { author, reader, groupId, postId };
}
