import type { ReportTarget } from './report';

/** The number of members whose reports hide an item from their group. */
export const HIDING_REPORT_COUNT = 3;

/** The author is part of the key, since a user chooses the ids of their own items. */
export function createItemKey(authorId: string, itemId: string): string {
  return `${authorId}/${itemId}`;
}

/** Null for a profile, which a report does not hide. */
export function getTargetKey(target: ReportTarget): string | null {
  switch (target.type) {
    case 'post':
      return createItemKey(target.userId, target.postId);
    case 'comment':
      return createItemKey(target.userId, target.commentId);
    case 'message':
      return createItemKey(target.userId, target.messageId);
    case 'user':
      return null;
  }
}
