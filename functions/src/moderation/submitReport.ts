import { error as logError } from 'firebase-functions/logger';
import { defineString, projectID } from 'firebase-functions/params';

import type { ReportInput } from '@streamside/domain/moderation/moderationCallables';

import { readReportedItem } from './reportedItem';
import { createReportMessage } from './reportMessage';
import { createSubmission, storeSubmission } from './reportSubmissions';
import type { Caller } from '../core/callable';
import { createFailure } from '../core/failure';
import { sendEmail } from '../core/mailer';
import { reserveAttempt } from '../core/rateLimit';
import { notifyOfReport } from '../notifications/reportNotifications';

const supportEmail = defineString('SUPPORT_EMAIL');

const REPORT_RATE_LIMIT = { maxCount: 10, windowMs: 3_600_000 };

export async function submitReport(caller: Caller, input: ReportInput): Promise<void> {
  const { firestore, userId } = caller;
  const { target } = input;
  if (target.userId === userId) throw createFailure('notAllowed', 'target.userId is the caller');
  const item = await readReportedItem(caller, target);
  if (item?.authorId !== target.userId) {
    throw createFailure('contentNotFound', `target matches no ${target.type} that can be read`);
  }

  const reservation = await reserveAttempt(firestore, [
    { key: `report:${userId}`, ...REPORT_RATE_LIMIT },
  ]);
  if (!reservation) throw createFailure('rateLimited', 'report rate limit exceeded');

  const submission = createSubmission(userId, input, item);
  await storeSubmission(firestore, submission);
  await notifyOfReport(firestore, item.groupIds, [userId, item.authorId]);
  const message = await createReportMessage(firestore, submission, projectID.value());
  try {
    await sendEmail({ to: supportEmail.value(), ...message });
  } catch (error) {
    // The report is stored and its leaders are told, so it has succeeded. The operator lists it.
    logError('sendEmail failed in reportContent', error);
  }
}
