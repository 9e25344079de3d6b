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

/** A linked comment stays in view while the post above it loads, until the list is touched. */
export function useScrollToComment(
  entries: CommentEntry[],
  linkedCommentId: string | undefined,
): CommentScroller {
  const listRef = useRef<FlashListRef<CommentEntry>>(null);
  // The list cannot scroll before it has measured its rows.
  const [isListLoaded, setIsListLoaded] = useState(false);
  const [addedCommentId, setAddedCommentId] = useState<string>();
  const scrolledIdRef = useRef<string>(undefined);
  const isTouchedRef = useRef(false);
  const commentId = addedCommentId ?? linkedCommentId;
  const index = entries.findIndex(({ comment }) => comment.id === commentId);

  const revealComment = useCallback(() => {
    if (!isListLoaded || index === -1) return;
    scrolledIdRef.current = commentId;
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  }, [commentId, index, isListLoaded]);

  useEffect(() => {
    if (scrolledIdRef.current !== commentId) revealComment();
  }, [commentId, revealComment]);

  return {
    listProps: {
      ref: listRef,
      onLoad: () => setIsListLoaded(true),
      onContentSizeChange() {
        if (addedCommentId === undefined && !isTouchedRef.current) revealComment();
      },
      onTouchStart() {
        isTouchedRef.current = true;
      },
    },
    scrollToComment: setAddedCommentId,
  };
}
