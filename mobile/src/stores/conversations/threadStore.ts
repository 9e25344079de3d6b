import { onlineManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MESSAGE_PAGE_SIZE, type Message } from '@streamside/domain/conversations/message';
import {
  addNewestPage,
  addOlderPage,
  applyMessageChanges,
  EMPTY_HISTORY,
  isLoadedSince,
  type MessageHistory,
} from '@streamside/domain/conversations/messageHistory';
import type { UnreadRange } from '@streamside/domain/conversations/threadRows';

import { fetchOlderMessages } from '@/services/conversations/messages';

import { getMessagePage } from './messagePages';
import type { Session } from '../session';

// Reaching a given message reads larger pages than scrolling does, and a bounded number of them.
const SEEK_PAGE_SIZE = 100;
/** For the last read message, and the user's own and erased ones, which are not counted as unread. */
const SEEK_MARGIN = 5;
const MAX_UNREAD_PAGE_COUNT = 3;
const MAX_QUOTE_PAGE_COUNT = 10;

export interface ThreadState extends MessageHistory {
  /** False until the cache or the server provides the newest page. */
  isLoaded: boolean;
  error: Error | null;
  olderPageStatus: 'idle' | 'loading' | 'failed';
  /** Where the "New messages" divider goes. It is set by the first page, and again after a gap. */
  unreadRange: UnreadRange | null;
  /** True while the pages back to the first unread message load. */
  isSeekingUnread: boolean;
  /** Where the list starts: at `messageId`, or else at the divider or the end. */
  anchor: { revision: number; messageId?: string };
}

/** One open thread. The newest page is live and persisted; older pages last while it is open. */
export interface ThreadStore {
  state: StoreApi<ThreadState>;
  /** Starts the listeners, and returns their stop function. */
  start(): () => void;
  retry(): void;
  loadOlder(): Promise<void>;
  /** Loads the pages back to `message` and scrolls to it. */
  revealMessage(message: Message): Promise<SeekResult>;
}

type SeekResult = 'loaded' | 'limitReached' | 'failed';

const getNewestTime = ({ messages }: MessageHistory): number => messages.at(-1)?.sentAt ?? 0;

export function createThreadStore(session: Session, conversationId: string): ThreadStore {
  const { conversations, readMarks, summaries } = session.messages;
  const newestPage = getMessagePage(session, conversationId, 'newestMessages');
  const erasedPage = getMessagePage(session, conversationId, 'erasedMessages');
  const state = createStore<ThreadState>(() => ({
    ...EMPTY_HISTORY,
    isLoaded: false,
    error: null,
    olderPageStatus: 'idle',
    unreadRange: null,
    isSeekingUnread: false,
    anchor: { revision: 0 },
  }));
  let pendingPage: Promise<void> | undefined;

  function createAnchor(messageId?: string): ThreadState['anchor'] {
    return { revision: state.getState().anchor.revision + 1, messageId };
  }

  async function fetchOlderPage(pageSize: number): Promise<void> {
    const { messages, hasOlder } = state.getState();
    const [cursor] = messages;
    if (!cursor || !hasOlder || !onlineManager.isOnline()) return;
    state.setState({ olderPageStatus: 'loading' });
    await fetchOlderMessages(session, conversationId, cursor, pageSize).then(
      (page) =>
        state.setState({
          ...addOlderPage(state.getState(), cursor, page, pageSize),
          olderPageStatus: 'idle',
        }),
      () => state.setState({ olderPageStatus: 'failed' }),
    );
  }

  /** A call while a page is loading waits for that page. */
  function loadOlderPage(pageSize: number): Promise<void> {
    pendingPage ??= fetchOlderPage(pageSize).finally(() => {
      pendingPage = undefined;
    });
    return pendingPage;
  }

  async function loadPagesSince(time: number, maxPageCount: number): Promise<SeekResult> {
    for (let pageCount = 0; !isLoadedSince(state.getState(), time); pageCount++) {
      if (pageCount === maxPageCount) return 'limitReached';
      await loadOlderPage(SEEK_PAGE_SIZE);
      if (state.getState().olderPageStatus === 'failed' || !onlineManager.isOnline())
        return 'failed';
    }
    return 'loaded';
  }

  /** With more unread messages than the limit, the divider goes above the oldest loaded one. */
  async function seekUnread(range: UnreadRange): Promise<void> {
    // Usually a few messages are missing, and the unread count tells how many.
    const { unreadCount = 0 } = summaries.getState()?.find(({ id }) => id === conversationId) ?? {};
    const missingCount = Math.max(unreadCount - state.getState().messages.length, 0) + SEEK_MARGIN;
    if (missingCount < SEEK_PAGE_SIZE) await loadOlderPage(missingCount);
    const result = await loadPagesSince(range.start, MAX_UNREAD_PAGE_COUNT);
    const { messages, unreadRange } = state.getState();
    // A later gap has started a seek of its own.
    if (unreadRange !== range) return;
    const start = result === 'limitReached' ? (messages[0]?.sentAt ?? 0) : range.start;
    state.setState({ unreadRange: { ...range, start }, isSeekingUnread: false });
  }

  function findUnreadRange(history: MessageHistory): UnreadRange | null {
    const conversation = conversations.getData()?.find(({ id }) => id === conversationId);
    const times = readMarks.state.getState();
    const start = times?.[conversationId] ?? 0;
    const end = Math.max(conversation?.lastMessageAt ?? 0, getNewestTime(history));
    return times && start < end ? { start, end } : null;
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
    const hasReachedUnreadEnd =
      getNewestTime(previous) < unreadEnd && getNewestTime(history) >= unreadEnd;
    const anchor = isReplaced || hasReachedUnreadEnd ? createAnchor() : previous.anchor;
    const needsSeek =
      isReplaced && unreadRange !== null && !isLoadedSince(history, unreadRange.start);
    const isSeekingUnread = isReplaced ? needsSeek : previous.isSeekingUnread;
    state.setState({
      ...history,
      isLoaded: true,
      error,
      unreadRange,
      isSeekingUnread,
      anchor,
    });
    if (needsSeek) void seekUnread(unreadRange);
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
    loadOlder: () => loadOlderPage(MESSAGE_PAGE_SIZE),
    async revealMessage({ id: messageId, sentAt }) {
      const result = await loadPagesSince(sentAt - 1, MAX_QUOTE_PAGE_COUNT);
      if (result === 'loaded') state.setState({ anchor: createAnchor(messageId) });
      return result;
    },
  };
}
