import type { Message } from '@streamside/domain/conversations/message';

/** A parsed message whose id and text are `id`. */
export function createMessage(id: string, sentAt: number, fields: Partial<Message> = {}): Message {
  const emptyFields = { photo: null, erasedAt: null, isRemoved: false, replyToId: null };
  return { id, senderId: 'grace', body: id, sentAt, ...emptyFields, ...fields };
}
