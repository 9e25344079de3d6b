import type { Message } from '@streamside/domain/conversations/message';

/** A parsed message whose id and text are `id`. */
export function createMessage(id: string, sentAt: number, fields: Partial<Message> = {}): Message {
  return { id, senderId: 'grace', body: id, photo: null, sentAt, erasedAt: null, ...fields };
}
