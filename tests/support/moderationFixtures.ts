import { randomUUID } from 'node:crypto';

import { reportContentContract } from '@streamside/domain/moderation/moderationCallables';
import type { ReportTarget } from '@streamside/domain/moderation/report';

import { invokeCallable } from '@/services/firebase/requests';

import { readDocuments, readEmails, where, writeDocuments } from './database';
import {
  createSignedInUser,
  createTestGroup,
  createTestPost,
  type SignedInUser,
  type TestUser,
} from './fixtures';
import { DEVELOPMENT_SUPPORT_EMAIL } from '../../dev/emulators';

export const REPORTED_POST_BODY = 'Half-price vitamins this week';

/** A group of three, in which `author` has shared one post. */
export async function createGroupWithPost() {
  const [leader, author, member] = await Promise.all(
    ['Hannah Lee', 'Marcus Bell', 'Grace Kim'].map((name) => createSignedInUser(name)),
  );
  const { groupId } = await createTestGroup(leader, [author, member]);
  const fields = { kind: 'life', body: REPORTED_POST_BODY, targetGroupIds: [groupId] };
  const postId = await createTestPost(author, fields);
  const postTarget = { type: 'post', userId: author.userId, postId } as const;
  return { leader, author, member, groupId, postId, postTarget };
}

export function reportAsSpam(reporter: SignedInUser, target: ReportTarget) {
  return invokeCallable(reporter, reportContentContract, { target, reason: 'spam', details: '' });
}

/** A post that three members have reported. `member` has not. */
export async function createHiddenPost() {
  const [leader, author, member, ...reporters] = await Promise.all(
    ['Hannah Lee', 'Marcus Bell', 'Grace Kim', 'Daniel Park', 'Sujin Choi', 'Joseph Oh'].map(
      (name) => createSignedInUser(name),
    ),
  );
  const { groupId } = await createTestGroup(leader, [author, member, ...reporters]);
  const postId = await createTestPost(author, {
    kind: 'life',
    category: 'prayer',
    body: REPORTED_POST_BODY,
    targetGroupIds: [groupId],
  });
  const postTarget = { type: 'post', userId: author.userId, postId } as const;
  for (const reporter of reporters) await reportAsSpam(reporter, postTarget);
  return { leader, author, member, reporters, groupId, postId, postTarget };
}

export async function createReportedPost() {
  const group = await createGroupWithPost();
  await reportAsSpam(group.member, group.postTarget);
  const [{ id: reportId }] = await readGroupReports(group.groupId);
  return { ...group, reportId };
}

export async function postTestComment(author: TestUser, postId: string, body = 'A comment') {
  const commentId = randomUUID();
  const times = { createdAt: new Date(), editedAt: null, deletedAt: null };
  const comment = { postId, authorId: author.userId, parentCommentId: null, body, ...times };
  await writeDocuments({ [`posts/${postId}/comments/${commentId}`]: comment });
  return commentId;
}

export async function sendTestMessage(sender: TestUser, conversationId: string, body = 'Hello') {
  const messageId = randomUUID();
  const message = {
    senderId: sender.userId,
    body,
    photo: null,
    sentAt: new Date(),
    erasedAt: null,
  };
  await writeDocuments({ [`conversations/${conversationId}/messages/${messageId}`]: message });
  return messageId;
}

export function readGroupReports(groupId: string) {
  return readDocuments('reports', where('groupId', '==', groupId));
}

/** The support address is shared by every test, so this selects by reporter. */
export async function readReportEmails(reporter: TestUser) {
  const emails = await readEmails(DEVELOPMENT_SUPPORT_EMAIL);
  return emails.filter(({ text }) =>
    text.includes(`Reported by: ${reporter.displayName} (${reporter.userId})`),
  );
}
