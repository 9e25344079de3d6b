import { onlineManager } from '@tanstack/react-query';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  MESSAGE_PAGE_SIZE,
  messageSchema,
  type Message,
} from '@streamside/domain/conversations/message';
import {
  addNewestPage,
  addOlderPage,
  applyMessageChanges,
  EMPTY_HISTORY,
  type MessageHistory,
} from '@streamside/domain/conversations/messageHistory';
import type { UnreadRange } from '@streamside/domain/conversations/threadRows';

import { getConversationQueryKey } from '@/services/conversations/conversations';
import {
  fetchOlderMessages,
  listenToErasedMessages,
  listenToNewestMessages,
} from '@/services/conversations/messages';

import type { Session } from '../session';

export interface ThreadState extends MessageHistory {
  /** False until the cache or the server provides the newest page. */
  isLoaded: boolean;
  error: Error | null;
  olderPageStatus: 'idle' | 'loading' | 'failed';
  /** Where the "New messages" divider goes. It is set by the first page, and again after a gap. */
  unreadRange: UnreadRange | null;
  /** Increases when the list must scroll to the divider, or to its end without one. */
  scrollRequestCount: number;
}

/** One open thread. The newest page is live and persisted; older pages last while it is open. */
export interface ThreadStore {
  state: StoreApi<ThreadState>;
  /** Starts the listeners, and returns their stop function. */
  start(): () => void;
  retry(): void;
  loadOlder(): Promise<void>;
}

const getNewestTime = ({ messages }: MessageHistory): number => messages.at(-1)?.sentAt ?? 0;

export function createThreadStore(session: Session, conversationId: string): ThreadStore {
  const { conversations, readMarks } = session.messages;
  const getPageQuery = (name: string, listenToPage: typeof listenToNewestMessages) =>
    session.getLiveQuery<Message[]>({
      queryKey: [...getConversationQueryKey(conversationId), name],
      cacheSchema: z.array(messageSchema),
      listen: (observer) => listenToPage(session, conversationId, observer),
    });
  const newestPage = getPageQuery('newestMessages', listenToNewestMessages);
  const erasedPage = getPageQuery('erasedMessages', listenToErasedMessages);
  const state = createStore<ThreadState>(() => ({
    ...EMPTY_HISTORY,
    isLoaded: false,
    error: null,
    olderPageStatus: 'idle',
    unreadRange: null,
    scrollRequestCount: 0,
  }));

  function findUnreadRange(history: MessageHistory): UnreadRange | null {
    const conversation = conversations.getData()?.find(({ id }) => id === conversationId);
    const start = readMarks.state.getState()?.[conversationId];
    const end = Math.max(conversation?.lastMessageAt ?? 0, getNewestTime(history));
    return start !== undefined && start < end ? { start, end } : null;
  }

  function applyNewestPage(): void {
    const { data: page, error } = newestPage.state.getState();
    if (!page) return state.setState({ error });
    const previous = state.getState();
    const history = addNewestPage(previous, page);
    const isReplaced = !previous.isLoaded || history.resetCount !== previous.resetCount;
    const unreadRange = isReplaced ? findUnreadRange(history) : previous.unreadRange;
    // A cached page can lack messages that were unread when the thread opened.
    const unreadEnd = unreadRange?.end ?? 0;
    const hasCaughtUp = getNewestTime(previous) < unreadEnd && getNewestTime(history) >= unreadEnd;
    const scrollRequestCount = previous.scrollRequestCount + Number(isReplaced || hasCaughtUp);
    state.setState({ ...history, isLoaded: true, error, unreadRange, scrollRequestCount });
  }

  function applyErasures(): void {
    const history = state.getState();
    const erasures = erasedPage.getData()?.filter(({ sentAt }) => sentAt <= getNewestTime(history));
    if (erasures) state.setState({ messages: applyMessageChanges(history.messages, erasures) });
  }

  applyNewestPage();

  return {
    state,
    retry: newestPage.retry,
    start() {
      const unsubscribes = [
        newestPage.start(),
        newestPage.state.subscribe(applyNewestPage),
        erasedPage.state.subscribe(applyErasures),
      ];
      // The newest page reports its own erasures; a second listener covers the messages before it.
      const stopWaiting = state.subscribe(({ messages }) => {
        if (messages.length <= MESSAGE_PAGE_SIZE) return;
        stopWaiting();
        unsubscribes.push(erasedPage.start());
        applyErasures();
      });
      applyNewestPage();
      return () => [stopWaiting, ...unsubscribes].forEach((unsubscribe) => unsubscribe());
    },
    async loadOlder() {
      const {
        messages: [cursor],
        hasOlder,
        olderPageStatus,
      } = state.getState();
      if (!cursor || !hasOlder || olderPageStatus === 'loading' || !onlineManager.isOnline())
        return;
      state.setState({ olderPageStatus: 'loading' });
      await fetchOlderMessages(session, conversationId, cursor).then(
        (page) =>
          state.setState({
            ...addOlderPage(state.getState(), cursor, page),
            olderPageStatus: 'idle',
          }),
        () => state.setState({ olderPageStatus: 'failed' }),
      );
    },
  };
}
