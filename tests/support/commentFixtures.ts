import { randomUUID } from 'node:crypto';

import { createCommentData } from './commentDocuments';
import { writeDocuments } from './database';
import { createTestGroup, createTestPost, createTestUser } from './fixtures';

export async function createTestComment(postId: string, author: { userId: string }, fields = {}) {
  const commentId = randomUUID();
  await writeDocuments({
    [`posts/${postId}/comments/${commentId}`]: createCommentData(postId, author.userId, fields),
  });
  return commentId;
}

/** Grace Kim's post "Planted by the water" in Tuesday QT, a group that Hannah Lee leads. */
export async function createSharedPost() {
  const [author, reader] = await Promise.all([createTestUser('Grace Kim'), createTestUser()]);
  const { groupId } = await createTestGroup(reader, [author]);
  const postId = await createTestPost(author, { targetGroupIds: [groupId] });
  return { author, reader, groupId, postId };
}
