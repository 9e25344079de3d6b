import { z } from 'zod';

import { timestampSchema } from '../fields';

export const MAX_NOTICE_LENGTH = 1000;

export const groupNoticeSchema = z.object({
  body: z.string(),
  authorId: z.string(),
  postedAt: timestampSchema,
});
export type GroupNotice = z.infer<typeof groupNoticeSchema>;
