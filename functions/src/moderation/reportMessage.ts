import type { Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { nameSchema } from '@streamside/domain/fields';
import type { ReportReason, ReportSubmission } from '@streamside/domain/moderation/report';

import { getDocumentRef } from '../core/documents';
import type { Email } from '../core/mailer';

const LINE_BREAK_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

export const REASON_LABELS: Record<ReportReason, string> = {
  harassment: 'Harassment or hate',
  inappropriate: 'Sexual or violent content',
  privacy: 'Shares someone’s private life',
  spam: 'Spam, selling or asking for money',
  impersonation: 'Impersonation or recruiting',
  danger: 'Someone may be in danger',
  other: 'Something else',
};

/**
 * Marks every line, so that a user's text cannot pass for one of the report's own fields, and
 * replaces control characters, which a terminal would interpret.
 */
function quoteText(text: string): string {
  return text
    .split(LINE_BREAK_PATTERN)
    .map((line) => `> ${line.replace(/\p{Cc}/gu, ' ')}`)
    .join('\n');
}

/** "Grace Kim (userId)" */
export async function describeUser(firestore: Firestore, userId: string): Promise<string> {
  const profile = await getDocumentRef(firestore, COLLECTIONS.users, userId).get();
  return `${nameSchema.parse(profile.get('displayName') ?? 'Deleted user')} (${userId})`;
}

async function readGroupName(firestore: Firestore, groupId: string): Promise<string> {
  const group = await getDocumentRef(firestore, COLLECTIONS.groups, groupId).get();
  return nameSchema.parse(group.get('name') ?? 'Deleted group');
}

export function describeItemType({ target, groupIds }: ReportSubmission): string {
  if (target.type === 'user') return 'profile';
  return target.type === 'message' && groupIds.length === 0 ? 'direct message' : target.type;
}

/** It quotes the item as it was reported, and reads nothing else that its author wrote. */
export async function describeSubmission(
  firestore: Firestore,
  submission: ReportSubmission,
): Promise<string> {
  const { target, reporterId, reason, details, text, photoKeys, groupIds, reportedAt } = submission;
  const groupNames = await Promise.all(groupIds.map((id) => readGroupName(firestore, id)));
  const fields = [
    `Reason: ${REASON_LABELS[reason]}`,
    `Written by: ${await describeUser(firestore, target.userId)}`,
    reporterId === null
      ? 'Reported by: see the email of that time, which also has the text (version 1.0)'
      : `Reported by: ${await describeUser(firestore, reporterId)}`,
    `Time: ${new Date(reportedAt).toUTCString()}`,
    ...groupNames.map((name) => `Group: ${name}`),
    ...photoKeys.map((photoKey) => `Photo: ${photoKey}`),
  ];
  const sections = [
    fields.join('\n'),
    text && `The ${describeItemType(submission)}, as it was reported:\n${quoteText(text)}`,
    details && `The reporter added:\n${quoteText(details)}`,
  ];
  return sections.filter(Boolean).join('\n\n');
}

export function describeCommands(
  { reportId, target }: ReportSubmission,
  projectId: string,
): string {
  const commands = [
    ['To see every report on it', `show-report ${reportId}`],
    ['To remove it', `remove-content ${reportId}`],
    ['To keep it and close the report', `dismiss-report ${reportId}`],
    ['To suspend its author, who sees your reason', `suspend ${target.userId} --reason "REASON"`],
  ];
  return commands
    .map(
      ([purpose, command]) =>
        `${purpose}:\n  npm run operator -- ${command} --project ${projectId}`,
    )
    .join('\n');
}

export async function createReportMessage(
  firestore: Firestore,
  submission: ReportSubmission,
  projectId: string,
): Promise<Omit<Email, 'to'>> {
  const itemType = describeItemType(submission);
  const audience =
    submission.groupIds.length > 0
      ? 'The group’s leaders, other than its author, can also act on it.'
      : 'Only you can act on it.';
  return {
    subject: `Streamside: a ${itemType} was reported (${REASON_LABELS[submission.reason]})`,
    text: [
      `A member reported a ${itemType}. ${audience}`,
      await describeSubmission(firestore, submission),
      describeCommands(submission, projectId),
    ].join('\n\n'),
  };
}
