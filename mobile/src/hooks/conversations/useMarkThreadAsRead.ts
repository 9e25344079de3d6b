import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import type { Message } from '@streamside/domain/conversations/message';

import { useSession } from '../core/appContexts';
import { useIsScreenVisible } from '../core/useIsScreenVisible';

const subscribeToAppFocus = (listener: () => void) => focusManager.subscribe(listener);
const isAppFocused = () => focusManager.isFocused();

/** Marks the thread as read up to `newestMessage`, but only while the user is looking at it. */
export function useMarkThreadAsRead(
  conversationId: string,
  newestMessage: Message | undefined,
): void {
  const {
    userId,
    messages: { readMarks },
  } = useSession();
  const isScreenFocused = useIsScreenVisible();
  const isInForeground = useSyncExternalStore(subscribeToAppFocus, isAppFocused);
  const sentAt = newestMessage?.sentAt;
  const isOwnMessage = newestMessage?.senderId === userId;

  useEffect(() => {
    if (isScreenFocused && isInForeground && sentAt)
      readMarks.markAsRead(conversationId, sentAt, isOwnMessage);
  }, [conversationId, isInForeground, isOwnMessage, isScreenFocused, readMarks, sentAt]);
}
