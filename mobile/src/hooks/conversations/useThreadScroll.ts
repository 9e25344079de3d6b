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

interface ThreadScroll {
  listRef: RefObject<FlashListRef<ThreadRow> | null>;
  /** The first unread row, if it was loaded when the list mounted. */
  initialIndex: number | undefined;
  /** The message that a quote has just led to. */
  highlightedId: string | undefined;
  isScrolledUp: boolean;
  /** Messages from others that have arrived since the reader scrolled up. */
  missedCount: number;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  scrollToLatest(): void;
}

export function useThreadScroll({ rows, scrollRequest }: Thread): ThreadScroll {
  const { userId } = useSession();
  const animated = !useReducedMotion();
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  // The `sentAt` of the newest message when the reader scrolled up; null while at the end.
  const [seenUntil, setSeenUntil] = useState<number | null>(null);
  const receivedRows = rows.filter(({ message }) => message.senderId !== userId);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    const isAtEnd = distanceToEnd <= layoutMeasurement.height * FOLLOW_THRESHOLD;
    setSeenUntil(isAtEnd ? null : (seenUntil ?? receivedRows.at(-1)?.message.sentAt ?? 0));
  }

  const unreadIndex = rows.findIndex(({ isFirstUnread }) => isFirstUnread);
  const [initialIndex] = useState(unreadIndex >= 0 ? unreadIndex : undefined);
  const targetIndex = rows.findIndex(({ message }) => message.id === scrollRequest.messageId);
  const handledRequestRef = useRef(scrollRequest);
  useEffect(() => {
    if (handledRequestRef.current === scrollRequest) return;
    handledRequestRef.current = scrollRequest;
    const list = listRef.current;
    if (targetIndex >= 0) void list?.scrollToIndex({ index: targetIndex, viewPosition: 0.4 });
    else if (unreadIndex >= 0) void list?.scrollToIndex({ index: unreadIndex });
    else list?.scrollToEnd({ animated: false });
  }, [scrollRequest, targetIndex, unreadIndex]);

  const [fadedRequest, setFadedRequest] = useState(scrollRequest);
  useEffect(() => {
    const timer = setTimeout(() => setFadedRequest(scrollRequest), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [scrollRequest]);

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
    wasAtEndRef.current = seenUntil === null;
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
    if (hasGoneOffline && seenUntil === null) listRef.current?.scrollToEnd({ animated: false });
  }, [isOnline, seenUntil]);

  return {
    listRef,
    initialIndex,
    highlightedId: scrollRequest === fadedRequest ? undefined : scrollRequest.messageId,
    isScrolledUp: seenUntil !== null,
    missedCount: receivedRows.filter(({ message }) => message.sentAt > (seenUntil ?? Infinity))
      .length,
    handleScroll,
    scrollToLatest: () => listRef.current?.scrollToEnd({ animated }),
  };
}
