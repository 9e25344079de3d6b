import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';

import type { CommentEntry } from '@streamside/domain/comments/commentThreads';

export interface CommentScroller {
  /** Spread onto the list. */
  listProps: {
    ref: RefObject<FlashListRef<CommentEntry> | null>;
    onLoad(): void;
    onContentSizeChange(): void;
    onTouchStart(): void;
  };
  /** Scrolls once the comment is in the list. */
  scrollToComment(commentId: string): void;
}

/** The last comment stays in view while the content above it loads, until the list is touched. */
export function useScrollToComment(
  entries: CommentEntry[],
  linkedCommentId: string | undefined,
): CommentScroller {
  const listRef = useRef<FlashListRef<CommentEntry>>(null);
  // The list cannot scroll before it has measured its rows.
  const [isListLoaded, setIsListLoaded] = useState(false);
  const [addedCommentId, setAddedCommentId] = useState<string>();
  const scrolledIdRef = useRef<string>(undefined);
  const releasedIdRef = useRef<string>(undefined);
  const commentId = addedCommentId ?? linkedCommentId;
  const index = entries.findIndex(({ comment }) => comment.id === commentId);
  const isLast = index === entries.length - 1;

  const revealComment = useCallback(() => {
    if (!isListLoaded || index === -1 || releasedIdRef.current === commentId) return;
    if (isLast) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    } else if (scrolledIdRef.current !== commentId) {
      // Only once: scrollToIndex takes several steps, and overlapping calls end at a wrong offset.
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
    }
    scrolledIdRef.current = commentId;
  }, [commentId, index, isLast, isListLoaded]);
  useEffect(revealComment, [revealComment]);

  return {
    listProps: {
      ref: listRef,
      onLoad: () => setIsListLoaded(true),
      onContentSizeChange: revealComment,
      onTouchStart() {
        releasedIdRef.current = commentId;
      },
    },
    scrollToComment: setAddedCommentId,
  };
}
