import { error as logError } from 'firebase-functions/logger';
import { defineString } from 'firebase-functions/params';
import { HttpsError } from 'firebase-functions/v2/https';

import type { ReportInput } from '@streamside/domain/moderation/moderationCallables';

import { writeGroupReports } from './groupReports';
import { readReportedItem } from './reportedItem';
import { createReportMessage } from './reportMessage';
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

  await writeGroupReports(firestore, input, item);
  await notifyOfReport(firestore, item.groupIds, [userId, item.authorId]);
  try {
    await sendEmail({ to: supportEmail.value(), ...createReportMessage(userId, input, item) });
  } catch (error) {
    logError('sendEmail failed in reportContent', error);
    await reservation.release();
    // Not `emailSendFailed`, whose text asks the user to check an address that they typed.
    throw new HttpsError('unavailable', 'the SMTP server did not accept the report');
  }
}
