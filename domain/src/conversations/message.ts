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
  /** Set with `erasedAt` when a leader, not the sender, erased the message. */
  isRemoved: z.boolean().default(false),
  /** The message that this one answers. No text is copied, so an erasure also erases the quote. */
  replyToId: z.string().nullable().default(null),
});
export type Message = z.infer<typeof messageSchema>;

/** `queued` and `refused` messages exist only on the sender's device. */
export type DeliveryStatus = 'sent' | 'queued' | 'refused';

/** A message that the server does not hold yet. Its `sentAt` is the device's time. */
export interface UnsentMessage {
  message: Message;
  status: Exclude<DeliveryStatus, 'sent'>;
}

export const MESSAGE_PAGE_SIZE = 20;

/** Orders messages as the server does: by `sentAt`, then by id. */
export function compareMessages(first: Message, second: Message): number {
  if (first.sentAt !== second.sentAt) return first.sentAt - second.sentAt;
  return first.id < second.id ? -1 : Number(first.id > second.id);
}
