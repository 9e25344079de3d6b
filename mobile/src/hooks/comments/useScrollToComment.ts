import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';

import type { CommentEntry } from '@streamside/domain/comments/commentThreads';

export interface CommentScroller {
  listRef: RefObject<FlashListRef<CommentEntry> | null>;
  /** The list's `onLoad`. It cannot scroll before it has measured its rows. */
  handleListLoad(): void;
  /** Scrolls once the comment is in the list. */
  scrollToComment(commentId: string): void;
}

export function useScrollToComment(
  entries: CommentEntry[],
  linkedCommentId: string | undefined,
): CommentScroller {
  const listRef = useRef<FlashListRef<CommentEntry>>(null);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const [addedCommentId, setAddedCommentId] = useState<string>();
  const scrolledIdRef = useRef<string>(undefined);
  const commentId = addedCommentId ?? linkedCommentId;
  const index = entries.findIndex(({ comment }) => comment.id === commentId);

  useEffect(() => {
    if (!isListLoaded || index === -1 || scrolledIdRef.current === commentId) return;
    scrolledIdRef.current = commentId;
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  }, [commentId, index, isListLoaded]);

  return {
    listRef,
    handleListLoad: () => setIsListLoaded(true),
    scrollToComment: setAddedCommentId,
  };
}
