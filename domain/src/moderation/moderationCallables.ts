import { z } from 'zod';

import { reportReasonSchema, reportTargetSchema } from './report';
import { defineCallable, emptyOutputSchema } from '../callable';
import { createTextSchema, idSchema } from '../fields';
import { LIMITS, LONG_REQUEST_TIMEOUT_MS } from '../limits';

const reportInputSchema = z.strictObject({
  target: reportTargetSchema,
  reason: reportReasonSchema,
  details: createTextSchema(0, LIMITS.reportDetailsLength),
});
export type ReportInput = z.infer<typeof reportInputSchema>;

/** The call waits for the SMTP server; a retry after an early timeout would send a second email. */
export const reportContentContract = defineCallable(
  'reportContent',
  reportInputSchema,
  emptyOutputSchema,
  LONG_REQUEST_TIMEOUT_MS,
);

export const resolveReportContract = defineCallable(
  'resolveReport',
  z.strictObject({ groupId: idSchema, reportId: idSchema }),
  emptyOutputSchema,
);

export const removePostFromGroupContract = defineCallable(
  'removePostFromGroup',
  z.strictObject({ groupId: idSchema, postId: idSchema }),
  emptyOutputSchema,
);

export const removeCommentContract = defineCallable(
  'removeComment',
  z.strictObject({ postId: idSchema, commentId: idSchema }),
  emptyOutputSchema,
);

export const removeMessageContract = defineCallable(
  'removeMessage',
  z.strictObject({ groupId: idSchema, messageId: idSchema }),
  emptyOutputSchema,
);
