import { randomUUID } from 'node:crypto';

import { reportContentContract } from '@streamside/domain/moderation/moderationCallables';

import { invokeCallable } from '@/services/firebase/requests';

import { readDocuments, readEmails, where, writeDocuments } from './database';
import { createSignedInUser, createTestGroup, createTestPost, type TestUser } from './fixtures';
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

export async function createReportedPost() {
  const group = await createGroupWithPost();
  await invokeCallable(group.member, reportContentContract, {
    target: group.postTarget,
    reason: 'spam',
    details: '',
  });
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
