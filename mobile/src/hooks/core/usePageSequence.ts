import { useState } from 'react';

export interface PageSequence {
  /** Undefined on the closing page, which follows the last item. */
  currentId: string | undefined;
  pageIndex: number;
  /** Without the closing page. */
  pageCount: number;
  /** Undefined on the first page. */
  showPrevious?(): void;
  /** Undefined on the closing page. */
  showNext?(): void;
}

/**
 * Steps through `pendingIds` while that list changes. An item that was shown keeps its page, and
 * the pages after it are the items that are still pending.
 */
export function usePageSequence(pendingIds: string[]): PageSequence {
  const [shownIds, setShownIds] = useState<string[]>([]);
  const [pageIndex, setPageIndex] = useState(0);
  const pageIds = [...new Set([...shownIds, ...pendingIds])];
  const currentId = pageIds[pageIndex];
  if (currentId !== undefined && pageIndex === shownIds.length) {
    setShownIds([...shownIds, currentId]);
  }
  return {
    currentId,
    pageIndex,
    pageCount: pageIds.length,
    showPrevious: pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : undefined,
    showNext: currentId === undefined ? undefined : () => setPageIndex(pageIndex + 1),
  };
}
