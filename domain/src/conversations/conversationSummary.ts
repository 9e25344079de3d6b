import { createMessagePreview, getPartnerId, type Conversation } from './conversation';
import type { DeliveryStatus, Message, UnsentMessage } from './message';
import { createItemKey } from '../moderation/hiddenItems';

/** A conversation as the user's list shows it. */
export interface ConversationSummary extends Conversation {
  partnerId: string | null;
  isMuted: boolean;
  unreadCount: number;
  /** The status of `lastMessage`. */
  deliveryStatus: DeliveryStatus;
  /** The user's messages that the server refused, however many have followed them. */
  refusedCount: number;
  /** The last message is a blocked user's or was reported, so `lastMessage` is null. */
  isLastMessageHidden: boolean;
}

/** What the user's device knows of a conversation beyond its document. */
export interface LocalConversationState {
  userId: string;
  blockedUserIds: string[];
  hiddenItemKeys: string[];
  isMuted: boolean;
  unreadCount: number;
  /** The user's own sends and erasures, which the document reflects only after a trigger. */
  ownChanges: Message[];
  unsentMessages: UnsentMessage[];
}

function replaceLastMessage(conversation: Conversation, message: Message): Conversation {
  const lastMessageAt = Math.max(message.sentAt, conversation.lastMessageAt);
  return { ...conversation, lastMessage: createMessagePreview(message), lastMessageAt };
}

function applyOwnChange(conversation: Conversation, message: Message): Conversation {
  const isLatest =
    message.id === conversation.lastMessage?.id
      ? message.erasedAt !== null
      : message.sentAt > conversation.lastMessageAt;
  return isLatest ? replaceLastMessage(conversation, message) : conversation;
}

export function summarizeConversation(
  conversation: Conversation,
  local: LocalConversationState,
): ConversationSummary {
  const stored = local.ownChanges.reduce(applyOwnChange, conversation);
  // A queued message will be the newest once it is sent; a refused one stays at its own time.
  const unsent = local.unsentMessages
    .filter(({ message, status }) => status === 'queued' || message.sentAt > stored.lastMessageAt)
    .at(-1);
  const { lastMessage, lastMessageAt } = unsent
    ? replaceLastMessage(stored, unsent.message)
    : stored;
  const isLastMessageHidden =
    lastMessage !== null &&
    (local.blockedUserIds.includes(lastMessage.senderId) ||
      local.hiddenItemKeys.includes(createItemKey(lastMessage.senderId, lastMessage.id)));
  return {
    ...conversation,
    lastMessage: isLastMessageHidden ? null : lastMessage,
    lastMessageAt,
    partnerId: getPartnerId(conversation, local.userId),
    isMuted: local.isMuted,
    unreadCount: local.unreadCount,
    deliveryStatus: unsent?.status ?? 'sent',
    refusedCount: local.unsentMessages.filter(({ status }) => status === 'refused').length,
    isLastMessageHidden,
  };
}

/** A direct conversation is listed from its first message on, unless its partner is blocked. */
export function isListed(summary: ConversationSummary, blockedUserIds: string[]): boolean {
  const { partnerId, lastMessage, isLastMessageHidden, refusedCount } = summary;
  const hasMessages = lastMessage !== null || isLastMessageHidden || refusedCount > 0;
  return partnerId === null || (hasMessages && !blockedUserIds.includes(partnerId));
}
