import { z } from 'zod';

import { timestampSchema } from '../fields';
import { photoSchema } from '../photos/photo';

/** The document id is the sender's `clientId`, so a resend cannot create a second message. */
export const messageSchema = z.object({
  id: z.string(),
  senderId: z.string(),
  body: z.string(),
  photo: photoSchema.nullable(),
  sentAt: timestampSchema,
  erasedAt: timestampSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;
