import { getPersonalSpaceId } from '@streamside/domain/groups/group';
import {
  removeCommentContract,
  removePostFromGroupContract,
  reportContentContract,
  resolveReportContract,
} from '@streamside/domain/moderation/moderationCallables';

import { invokeCallable } from '@/services/firebase/requests';

import { readDocument } from '../../../tests/support/database';
import { createTestGroup, createTestPost, getRefusalReason } from '../../../tests/support/fixtures';
import {
  createGroupWithPost,
  createReportedPost,
  postTestComment,
  readGroupReports,
} from '../../../tests/support/moderationFixtures';

async function createCommentedPost() {
  const group = await createGroupWithPost();
  const commentId = await postTestComment(group.member, group.postId);
  const readComment = () => readDocument(`posts/${group.postId}/comments/${commentId}`);
  return { ...group, commentId, readComment };
}

describe('removePostFromGroup', () => {
  it('moves a post with no other target to its author’s personal space, as the same revision', async () => {
    const { leader, author, groupId, postId } = await createGroupWithPost();
    const previousPost = await readDocument(`posts/${postId}`);

    await invokeCallable(leader, removePostFromGroupContract, { groupId, postId });

    const post = await readDocument(`posts/${postId}`);
    expect(post).toMatchObject({
      targetGroupIds: [getPersonalSpaceId(author.userId)],
      revision: 1,
    });
    expect(post.updatedAt.toMillis()).toBeGreaterThan(previousPost.updatedAt.toMillis());
  });

  it('leaves the post in its other groups', async () => {
    const { leader, author, groupId } = await createGroupWithPost();
    const { groupId: otherGroupId } = await createTestGroup(author);
    const postId = await createTestPost(author, { targetGroupIds: [groupId, otherGroupId] });

    await invokeCallable(leader, removePostFromGroupContract, { groupId, postId });

    expect((await readDocument(`posts/${postId}`)).targetGroupIds).toEqual([otherGroupId]);
  });

  it('resolves the reports on the post', async () => {
    const { leader, groupId, postId } = await createReportedPost();

    await invokeCallable(leader, removePostFromGroupContract, { groupId, postId });

    expect(await readGroupReports(groupId)).toEqual([]);
  });

  it('refuses a member who is not a leader', async () => {
    const { member, groupId, postId } = await createGroupWithPost();

    expect(
      await getRefusalReason(
        invokeCallable(member, removePostFromGroupContract, { groupId, postId }),
      ),
    ).toBe('notLeader');
  });

  it('changes nothing when the post is not in the leader’s group', async () => {
    const { member, groupId, postId } = await createGroupWithPost();
    const { groupId: ownGroupId } = await createTestGroup(member);

    await invokeCallable(member, removePostFromGroupContract, { groupId: ownGroupId, postId });

    expect((await readDocument(`posts/${postId}`)).targetGroupIds).toEqual([groupId]);
  });
});

describe('removeComment', () => {
  it.each(['leader', 'author'])('lets the %s erase a member’s comment', async (role) => {
    const group = await createCommentedPost();

    await invokeCallable(group[role], removeCommentContract, {
      postId: group.postId,
      commentId: group.commentId,
    });

    expect(await group.readComment()).toMatchObject({ body: '', deletedAt: expect.anything() });
  });

  it('refuses a member who leads only another group', async () => {
    const { leader, member, postId } = await createGroupWithPost();
    const commentId = await postTestComment(leader, postId);
    await createTestGroup(member);

    expect(
      await getRefusalReason(invokeCallable(member, removeCommentContract, { postId, commentId })),
    ).toBe('notAllowed');
  });

  it('keeps the time of the first removal when repeated', async () => {
    const { leader, postId, commentId, readComment } = await createCommentedPost();
    await invokeCallable(leader, removeCommentContract, { postId, commentId });
    const { deletedAt } = await readComment();

    await invokeCallable(leader, removeCommentContract, { postId, commentId });

    expect((await readComment()).deletedAt).toEqual(deletedAt);
  });

  it('resolves the report on the comment and keeps the one on its post', async () => {
    const { leader, author, member, groupId, postId, postTarget } = await createReportedPost();
    const commentId = await postTestComment(member, postId);
    const target = { type: 'comment', userId: member.userId, postId, commentId } as const;
    await invokeCallable(author, reportContentContract, { target, reason: 'spam', details: '' });

    await invokeCallable(leader, removeCommentContract, { postId, commentId });

    expect(await readGroupReports(groupId)).toMatchObject([{ target: postTarget }]);
  });
});

describe('resolveReport', () => {
  it('refuses a member who is not a leader', async () => {
    const { author, groupId, reportId } = await createReportedPost();

    expect(
      await getRefusalReason(invokeCallable(author, resolveReportContract, { groupId, reportId })),
    ).toBe('notLeader');
  });

  it('keeps a report that belongs to another group', async () => {
    const { author, groupId, reportId } = await createReportedPost();
    const { groupId: ownGroupId } = await createTestGroup(author);

    await invokeCallable(author, resolveReportContract, { groupId: ownGroupId, reportId });

    expect(await readGroupReports(groupId)).toHaveLength(1);
  });
});
