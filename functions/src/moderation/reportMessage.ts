import type { ReportInput } from '@streamside/domain/moderation/moderationCallables';

import type { ReportedItem } from './reportedItem';
import type { Email } from '../core/mailer';

const LINE_BREAK_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

/** Marks every line, so that a user's text cannot pass for one of the message's own fields. */
function quoteText(text: string): string {
  return text
    .split(LINE_BREAK_PATTERN)
    .map((line) => `> ${line}`)
    .join('\n');
}

/** It quotes the content, since the author can edit or delete it before the operator looks. */
export function createReportMessage(
  reporterId: string,
  { target, reason, details }: ReportInput,
  item: ReportedItem,
): Omit<Email, 'to'> {
  const fields = [
    `Reason: ${reason}`,
    `Document: ${item.path}`,
    `Reported user: ${item.authorId}`,
    `Reporter: ${reporterId}`,
    ...item.groupIds.map((groupId) => `Shown to the leaders of group: ${groupId}`),
    ...item.photoKeys.map((photoKey) => `Photo: ${photoKey}`),
  ];
  const content = item.texts.filter(Boolean).join('\n\n');
  const sections = [
    fields.join('\n'),
    content && `Content:\n${quoteText(content)}`,
    details && `The reporter's details:\n${quoteText(details)}`,
  ];
  return {
    subject: `Streamside report: ${target.type} (${reason})`,
    text: sections.filter(Boolean).join('\n\n'),
  };
}
