import type { DeliveryStatus, Message, UnsentMessage } from './message';
import { getLocalDate } from '../dates/localDate';

const MINUTE_MS = 60_000;
const SENDER_GROUP_GAP_MS = 5 * MINUTE_MS;

/** A message with the labels around it. Labels are not rows, so paging never moves a row's key. */
export interface ThreadRow {
  message: Message;
  status: DeliveryStatus;
  /** The day (`yyyy-MM-dd`) that this message starts, if it starts one. */
  dayLabel: string | null;
  isFirstUnread: boolean;
  /** The first of consecutive messages from one sender: it shows their name and avatar. */
  isGroupStart: boolean;
  /** False when the next message has the same sender and minute. */
  hasTime: boolean;
}

/** The messages that were unread when the thread opened: after `start`, up to and with `end`. */
export interface UnreadRange {
  start: number;
  end: number;
}

export interface ThreadRowOptions {
  userId: string;
  timezone: string;
  unreadRange: UnreadRange | null;
}

function isSameMinute(first: Message, second: Message): boolean {
  return Math.floor(first.sentAt / MINUTE_MS) === Math.floor(second.sentAt / MINUTE_MS);
}

function continuesGroup(previous: Message | undefined, message: Message): boolean {
  return (
    previous?.senderId === message.senderId &&
    message.sentAt - previous.sentAt < SENDER_GROUP_GAP_MS
  );
}

/** The rows of a thread, oldest first, with the user's unsent messages at the end. */
export function buildThreadRows(
  sentMessages: Message[],
  unsentMessages: UnsentMessage[],
  { userId, timezone, unreadRange }: ThreadRowOptions,
): ThreadRow[] {
  const sentIds = new Set(sentMessages.map(({ id }) => id));
  const entries = [
    ...sentMessages.map((message) => ({ message, status: 'sent' as const })),
    ...unsentMessages.filter(({ message }) => !sentIds.has(message.id)),
  ];
  const firstUnread =
    unreadRange &&
    sentMessages.find(
      ({ senderId, sentAt, erasedAt }) =>
        senderId !== userId &&
        erasedAt === null &&
        sentAt > unreadRange.start &&
        sentAt <= unreadRange.end,
    );

  let latestDate = '';
  return entries.map(({ message, status }, index) => {
    const localDate = getLocalDate(message.sentAt, timezone);
    // An unsent message can be older than the one above it; days still only move forward.
    const isDayStart = localDate > latestDate;
    if (isDayStart) latestDate = localDate;
    const isFirstUnread = message === firstUnread;
    const next = entries[index + 1];
    const sharesTimeWithNext =
      next?.status === 'sent' &&
      next.message.senderId === message.senderId &&
      isSameMinute(message, next.message);
    return {
      message,
      status,
      dayLabel: isDayStart ? localDate : null,
      isFirstUnread,
      isGroupStart:
        isDayStart || isFirstUnread || !continuesGroup(entries[index - 1]?.message, message),
      hasTime: !sharesTimeWithNext,
    };
  });
}
