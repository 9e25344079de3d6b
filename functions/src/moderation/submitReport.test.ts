import { getGroupConversationId } from '@streamside/domain/conversations/conversation';
import { openDirectConversationContract } from '@streamside/domain/conversations/conversationCallables';
import { LIMITS } from '@streamside/domain/limits';
import {
  reportContentContract,
  type ReportInput,
} from '@streamside/domain/moderation/moderationCallables';
import type { ReportTarget } from '@streamside/domain/moderation/report';

import { invokeCallable } from '@/services/firebase/requests';

import {
  createSignedInUser,
  createTestGroup,
  createTestPost,
  getRefusalReason,
  type TestUser,
} from '../../../tests/support/fixtures';
import {
  createGroupWithPost,
  postTestComment,
  readGroupReports,
  readReportEmails,
  REPORTED_POST_BODY,
  sendTestMessage,
} from '../../../tests/support/moderationFixtures';

function sendReport(reporter: TestUser, target: ReportTarget, fields: Partial<ReportInput> = {}) {
  return invokeCallable(reporter, reportContentContract, {
    target,
    reason: 'spam',
    details: '',
    ...fields,
  });
}

describe('a report on group content', () => {
  it('is emailed to support with the content and the details as typed', async () => {
    const { member, postTarget } = await createGroupWithPost();

    await sendReport(member, postTarget, { details: '<b>A & B</b> {{count}}' });

    const [{ subject, text }] = await readReportEmails(member);
    expect(subject).toBe('Streamside: a post was reported (Spam, selling or asking for money)');
    expect(text).toContain('Written by: Marcus Bell');
    expect(text).toContain('Group: Tuesday QT');
    expect(text).toContain(`> ${REPORTED_POST_BODY}`);
    expect(text).toContain('> <b>A & B</b> {{count}}');
  });

  it('is stored for the leaders with its text and no reporter', async () => {
    const { member, groupId, postTarget } = await createGroupWithPost();

    await sendReport(member, postTarget, { details: 'He asked me for money' });

    expect(await readGroupReports(groupId)).toEqual([
      {
        id: expect.stringMatching(/^[0-9a-f]{64}$/),
        groupId,
        target: postTarget,
        reasons: ['spam'],
        content: { text: REPORTED_POST_BODY, photoCount: 0 },
        reporterCount: 1,
        reportedAt: expect.anything(),
      },
    ]);
  });

  it('merges with another member’s report on the same item', async () => {
    const { leader, member, groupId, postTarget } = await createGroupWithPost();

    await sendReport(member, postTarget);
    await sendReport(leader, postTarget, { reason: 'other' });

    expect(await readGroupReports(groupId)).toMatchObject([{ reasons: ['spam', 'other'] }]);
  });

  it('does not reach a target group that the reporter is not in', async () => {
    const { author, member, groupId } = await createGroupWithPost();
    const { groupId: otherGroupId } = await createTestGroup(author);
    const postId = await createTestPost(author, { targetGroupIds: [groupId, otherGroupId] });

    await sendReport(member, { type: 'post', userId: author.userId, postId });

    expect(await readGroupReports(groupId)).toHaveLength(1);
    expect(await readGroupReports(otherGroupId)).toEqual([]);
  });

  it('can name a comment', async () => {
    const { author, member, groupId, postId } = await createGroupWithPost();
    const commentId = await postTestComment(member, postId);
    const target = { type: 'comment', userId: member.userId, postId, commentId } as const;

    await sendReport(author, target);

    expect(await readGroupReports(groupId)).toMatchObject([{ target }]);
  });

  it('can name a message in the group chat', async () => {
    const { author, member, groupId } = await createGroupWithPost();
    const conversationId = getGroupConversationId(groupId);
    const messageId = await sendTestMessage(author, conversationId);
    const target = { type: 'message', userId: author.userId, conversationId, messageId } as const;

    await sendReport(member, target);

    expect(await readGroupReports(groupId)).toMatchObject([{ target }]);
  });
});

describe('a report on anything else', () => {
  it('sends a direct message to support and not to the leaders', async () => {
    const { author, member, groupId } = await createGroupWithPost();
    const { conversationId } = await invokeCallable(author, openDirectConversationContract, {
      userId: member.userId,
    });
    const messageId = await sendTestMessage(author, conversationId, 'Lend me money');

    await sendReport(member, { type: 'message', userId: author.userId, conversationId, messageId });

    expect((await readReportEmails(member))[0].text).toContain('> Lend me money');
    expect(await readGroupReports(groupId)).toEqual([]);
  });

  it('sends a profile to support', async () => {
    const [reporter, reported] = await Promise.all([
      createSignedInUser(),
      createSignedInUser('Pastor X'),
    ]);

    await sendReport(reporter, { type: 'user', userId: reported.userId });

    expect((await readReportEmails(reporter))[0].text).toContain('> Pastor X');
  });
});

describe('a refused report', () => {
  it('cannot reach a private post, a draft, or a comment on a private post', async () => {
    const { author, member, groupId } = await createGroupWithPost();
    const { userId } = author;
    const postId = await createTestPost(author);
    const commentId = await postTestComment(author, postId);
    const draftId = await createTestPost(author, { status: 'draft', targetGroupIds: [groupId] });
    const targets: ReportTarget[] = [
      { type: 'post', userId, postId },
      { type: 'post', userId, postId: draftId },
      { type: 'comment', userId, postId, commentId },
    ];

    const reasons = await Promise.all(
      targets.map((target) => getRefusalReason(sendReport(member, target))),
    );

    expect(reasons).toEqual(targets.map(() => 'contentNotFound'));
    expect(await readReportEmails(member)).toEqual([]);
  });

  it('cannot reach a message in other people’s conversation', async () => {
    const { leader, author, member } = await createGroupWithPost();
    const { conversationId } = await invokeCallable(author, openDirectConversationContract, {
      userId: member.userId,
    });
    const messageId = await sendTestMessage(author, conversationId);
    const target = { type: 'message', userId: author.userId, conversationId, messageId } as const;

    expect(await getRefusalReason(sendReport(leader, target))).toBe('contentNotFound');
  });

  it('cannot attribute content to someone who did not write it', async () => {
    const { leader, member, postTarget } = await createGroupWithPost();

    const report = sendReport(member, { ...postTarget, userId: leader.userId });

    expect(await getRefusalReason(report)).toBe('contentNotFound');
  });

  it('cannot name the reporter', async () => {
    const user = await createSignedInUser();

    const report = sendReport(user, { type: 'user', userId: user.userId });

    expect(await getRefusalReason(report)).toBe('notAllowed');
  });

  it('cannot have details over the limit', async () => {
    const details = '가'.repeat(LIMITS.reportDetailsLength + 1);

    const report = sendReport(
      await createSignedInUser(),
      { type: 'user', userId: 'other' },
      { details },
    );

    expect(await getRefusalReason(report)).toBe('invalidInput');
  });

  it('is the eleventh within an hour', async () => {
    const [reporter, { userId }] = await Promise.all([createSignedInUser(), createSignedInUser()]);
    for (let count = 0; count < 10; count++) await sendReport(reporter, { type: 'user', userId });

    const report = sendReport(reporter, { type: 'user', userId });

    expect(await getRefusalReason(report)).toBe('rateLimited');
  });
});
