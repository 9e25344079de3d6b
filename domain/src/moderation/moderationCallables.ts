import { z } from 'zod';

import { defineCallable, emptyOutputSchema } from '../callable';
import { createTextSchema, idSchema } from '../fields';
import { LIMITS } from '../limits';
import { reportReasonSchema, reportTargetSchema } from './report';

const reportInputSchema = z.strictObject({
  target: reportTargetSchema,
  reason: reportReasonSchema,
  details: createTextSchema(0, LIMITS.reportDetailsLength),
});
export type ReportInput = z.infer<typeof reportInputSchema>;

export const reportContentContract = defineCallable(
  'reportContent',
  reportInputSchema,
  emptyOutputSchema,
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
