import { getCommentQueryKey } from '@/services/comments/commentCache';
import { getPostQueryKey } from '@/services/posts/postCache';

import { LISTEN_PATH } from '../../../../tests/support/channelTracker';
import { createTestComment } from '../../../../tests/support/commentFixtures';
import { createTestPost, createTestUser } from '../../../../tests/support/fixtures';
import { startHeadlessApp } from '../../../../tests/support/testDevice';

/** A cached post with a count of 3. No listener answers, so no recount arrives. */
async function startWithCachedComment() {
  const user = await createTestUser();
  const postId = await createTestPost(user);
  const key = { postId, id: await createTestComment(postId, user) };
  const device = await startHeadlessApp({ user });
  device.proxy.refusePath(LISTEN_PATH);
  const { comments, queryClient } = device.getSession();
  queryClient.setQueryData(getPostQueryKey(postId), { id: postId, commentCount: 3 });
  queryClient.setQueryData(getCommentQueryKey(key), { ...key, deletedAt: null });
  const getCount = () => queryClient.getQueryData(getPostQueryKey(postId)).commentCount;
  return { comments, key, getCount };
}

it('lowers the count before the server’s recount', async () => {
  const { comments, key, getCount } = await startWithCachedComment();

  await comments.deleteComment(key);

  expect(getCount()).toBe(2);
});

it('keeps the count when the comment is already erased', async () => {
  const { comments, key, getCount } = await startWithCachedComment();
  await comments.deleteComment(key);

  await comments.deleteComment(key);

  expect(getCount()).toBe(2);
});
