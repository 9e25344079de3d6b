import { getPersonalSpaceId } from '@streamside/domain/groups/group';

import {
  removeComment,
  removePostFromGroup,
  reportContent,
  resolveReport,
} from '@/services/moderation/moderationActions';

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

    await removePostFromGroup(leader, groupId, postId);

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

    await removePostFromGroup(leader, groupId, postId);

    expect((await readDocument(`posts/${postId}`)).targetGroupIds).toEqual([otherGroupId]);
  });

  it('resolves the reports on the post', async () => {
    const { leader, groupId, postId } = await createReportedPost();

    await removePostFromGroup(leader, groupId, postId);

    expect(await readGroupReports(groupId)).toEqual([]);
  });

  it('refuses a member who is not a leader', async () => {
    const { member, groupId, postId } = await createGroupWithPost();

    expect(await getRefusalReason(removePostFromGroup(member, groupId, postId))).toBe('notLeader');
  });

  it('changes nothing when the post is not in the leader’s group', async () => {
    const { member, groupId, postId } = await createGroupWithPost();
    const { groupId: ownGroupId } = await createTestGroup(member);

    await removePostFromGroup(member, ownGroupId, postId);

    expect((await readDocument(`posts/${postId}`)).targetGroupIds).toEqual([groupId]);
  });
});

describe('removeComment', () => {
  it.each(['leader', 'author'])('lets the %s erase a member’s comment', async (role) => {
    const group = await createCommentedPost();

    await removeComment(group[role], group.postId, group.commentId);

    expect(await group.readComment()).toMatchObject({ body: '', deletedAt: expect.anything() });
  });

  it('refuses a member who leads only another group', async () => {
    const { leader, member, postId } = await createGroupWithPost();
    const commentId = await postTestComment(leader, postId);
    await createTestGroup(member);

    expect(await getRefusalReason(removeComment(member, postId, commentId))).toBe('notAllowed');
  });

  it('keeps the time of the first removal when repeated', async () => {
    const { leader, postId, commentId, readComment } = await createCommentedPost();
    await removeComment(leader, postId, commentId);
    const { deletedAt } = await readComment();

    await removeComment(leader, postId, commentId);

    expect((await readComment()).deletedAt).toEqual(deletedAt);
  });

  it('resolves the report on the comment and keeps the one on its post', async () => {
    const { leader, author, member, groupId, postId, postTarget } = await createReportedPost();
    const commentId = await postTestComment(member, postId);
    const target = { type: 'comment', userId: member.userId, postId, commentId } as const;
    await reportContent(author, { target, reason: 'spam', details: '' });

    await removeComment(leader, postId, commentId);

    expect(await readGroupReports(groupId)).toMatchObject([{ target: postTarget }]);
  });
});

describe('resolveReport', () => {
  it('refuses a member who is not a leader', async () => {
    const { author, groupId, reportId } = await createReportedPost();

    expect(await getRefusalReason(resolveReport(author, groupId, reportId))).toBe('notLeader');
  });

  it('keeps a report that belongs to another group', async () => {
    const { author, groupId, reportId } = await createReportedPost();
    const { groupId: ownGroupId } = await createTestGroup(author);

    await resolveReport(author, ownGroupId, reportId);

    expect(await readGroupReports(groupId)).toHaveLength(1);
  });
});
