import { compareMessages, MESSAGE_PAGE_SIZE, type Message } from './message';

/** The loaded part of a thread: consecutive messages, oldest first, up to the newest one. */
export interface MessageHistory {
  messages: Message[];
  hasOlder: boolean;
  /** Increases whenever the loaded messages are replaced rather than extended. */
  resetCount: number;
}

export const EMPTY_HISTORY: MessageHistory = { messages: [], hasOlder: false, resetCount: 0 };

/** A message changes only by erasure, so any other copy keeps the identity of the loaded one. */
function mergeMessages(loadedMessages: Message[], nextMessages: Message[]): Message[] {
  const messagesById = new Map(loadedMessages.map((message) => [message.id, message]));
  for (const message of nextMessages) {
    const loadedMessage = messagesById.get(message.id);
    const isNewlyErased = message.erasedAt !== null && loadedMessage?.erasedAt === null;
    if (!loadedMessage || isNewlyErased) messagesById.set(message.id, message);
  }
  return [...messagesById.values()].sort(compareMessages);
}

/**
 * Adds the newest page. A full page that shares no message with the history may follow a gap, so
 * it replaces the history, and paging reaches the rest again.
 */
export function addNewestPage(history: MessageHistory, page: Message[]): MessageHistory {
  const loadedIds = new Set(history.messages.map(({ id }) => id));
  const isFullPage = page.length >= MESSAGE_PAGE_SIZE;
  if (!isFullPage || page.some(({ id }) => loadedIds.has(id))) {
    return { ...history, messages: mergeMessages(history.messages, page) };
  }
  return { messages: mergeMessages([], page), hasOlder: true, resetCount: history.resetCount + 1 };
}

/** Adds the page that precedes `cursor`, unless the history no longer starts at `cursor`. */
export function addOlderPage(
  history: MessageHistory,
  cursor: Message,
  page: Message[],
  pageSize = MESSAGE_PAGE_SIZE,
): MessageHistory {
  if (history.messages[0]?.id !== cursor.id) return history;
  return {
    ...history,
    messages: mergeMessages(history.messages, page),
    hasOlder: page.length >= pageSize,
  };
}

/** True when every message after `time` is loaded, and one before them if there is any. */
export function isLoadedSince({ messages, hasOlder }: MessageHistory, time: number): boolean {
  return !hasOlder || (messages[0]?.sentAt ?? Infinity) <= time;
}

/** Applies the `changes` that erase one of `messages` or are newer than all of them. */
export function applyMessageChanges(messages: Message[], changes: Message[]): Message[] {
  const loadedIds = new Set(messages.map(({ id }) => id));
  const newestMessage = messages.at(-1);
  return mergeMessages(
    messages,
    changes.filter(
      (change) =>
        loadedIds.has(change.id) || !newestMessage || compareMessages(change, newestMessage) > 0,
    ),
  );
}
