import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ThreadRow } from '@streamside/domain/conversations/threadRows';

import type { Thread } from './useThread';
import { useSession } from '../core/appContexts';
import { useIsOnline } from '../core/useIsOnline';
import { useKeyboardEvent } from '../core/useKeyboardEvent';

/** The list follows new messages while its end is within this share of its height. */
export const FOLLOW_THRESHOLD = 0.2;

const HIGHLIGHT_DURATION_MS = 2000;
/** The rows that stay in view above a quoted message. */
const CONTEXT_ROW_COUNT = 2;

interface ThreadScroll {
  listRef: RefObject<FlashListRef<ThreadRow> | null>;
  /** Undefined when the list starts at its end. */
  initialIndex: number | undefined;
  /** The message that a quote has just led to. */
  highlightedId: string | undefined;
  isScrolledUp: boolean;
  /** Messages from others that have arrived since the reader scrolled up. */
  newMessageCount: number;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  scrollToLatest(): void;
}

function findInitialIndex(rows: ThreadRow[], messageId: string | undefined): number | undefined {
  const messageIndex = rows.findIndex(({ message }) => message.id === messageId);
  if (messageIndex >= 0) return Math.max(0, messageIndex - CONTEXT_ROW_COUNT);
  const unreadIndex = rows.findIndex(({ isFirstUnread }) => isFirstUnread);
  return unreadIndex >= 0 ? unreadIndex : undefined;
}

export function useThreadScroll({ rows, anchor }: Thread): ThreadScroll {
  const { userId } = useSession();
  const animated = !useReducedMotion();
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  // The `sentAt` of the newest message when the reader scrolled up; null while at the end.
  const [lastSeenAt, setLastSeenAt] = useState<number | null>(null);
  const receivedRows = rows.filter(({ message }) => message.senderId !== userId);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    const isAtEnd = distanceToEnd <= layoutMeasurement.height * FOLLOW_THRESHOLD;
    setLastSeenAt(isAtEnd ? null : (lastSeenAt ?? receivedRows.at(-1)?.message.sentAt ?? 0));
  }

  const [highlightedId, setHighlightedId] = useState(anchor.messageId);
  useEffect(() => {
    const timer = setTimeout(() => setHighlightedId(undefined), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  // Sending takes the reader to their message. One that was queued before this mount does not.
  const lastRow = rows.at(-1);
  const queuedId = lastRow?.status === 'queued' ? lastRow.message.id : null;
  const shownQueuedIdRef = useRef(queuedId);
  useEffect(() => {
    if (queuedId === null || queuedId === shownQueuedIdRef.current) return;
    shownQueuedIdRef.current = queuedId;
    listRef.current?.scrollToEnd({ animated });
  }, [animated, queuedId]);

  // Recorded before the keyboard shrinks the list, which moves its end out of view.
  const wasAtEndRef = useRef(false);
  useKeyboardEvent('keyboardWillShow', () => {
    wasAtEndRef.current = lastSeenAt === null;
  });
  useKeyboardEvent('keyboardDidShow', () => {
    if (wasAtEndRef.current) listRef.current?.scrollToEnd({ animated: false });
  });

  // The Offline banner shrinks the list too.
  const isOnline = useIsOnline();
  const wasOnlineRef = useRef(isOnline);
  useEffect(() => {
    const hasGoneOffline = wasOnlineRef.current && !isOnline;
    wasOnlineRef.current = isOnline;
    if (hasGoneOffline && lastSeenAt === null) listRef.current?.scrollToEnd({ animated: false });
  }, [isOnline, lastSeenAt]);

  return {
    listRef,
    // FlashList reapplies it on every commit of its first 100 ms, when an older page can arrive.
    initialIndex: findInitialIndex(rows, anchor.messageId),
    highlightedId,
    isScrolledUp: lastSeenAt !== null,
    newMessageCount: receivedRows.filter(({ message }) => message.sentAt > (lastSeenAt ?? Infinity))
      .length,
    handleScroll,
    scrollToLatest: () => listRef.current?.scrollToEnd({ animated }),
  };
}
