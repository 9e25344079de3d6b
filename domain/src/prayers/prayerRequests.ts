import type { Post } from '../posts/post';

/** An open request with no update for this long is folded under "Earlier". */
export const RECENT_REQUEST_MAX_AGE_MS = 30 * 24 * 3_600_000;

export function isOpenRequest(post: Post): boolean {
  return post.category === 'prayer' && post.answeredAt === null && !post.isArchived;
}

/** When the request was posted, or its author last added an update. */
function getActivityTime({ publishedAt, createdAt, latestUpdate }: Post): number {
  return Math.max(publishedAt ?? createdAt, latestUpdate?.createdAt ?? 0);
}

export function isRecentRequest(post: Post, nowMs: number = Date.now()): boolean {
  return getActivityTime(post) > nowMs - RECENT_REQUEST_MAX_AGE_MS;
}

/** Latest first: by the answer if there is one, otherwise by activity. */
export function compareRequests(first: Post, second: Post): number {
  const getTime = (post: Post): number => post.answeredAt ?? getActivityTime(post);
  return getTime(second) - getTime(first);
}

export interface RequestSection {
  /** Null for the viewer's own requests. */
  groupId: string | null;
  requests: Post[];
}

/** Each request once: under the first of `groupIds` that it targets, or last if it is the viewer's. */
export function splitIntoSections(
  requests: Post[],
  groupIds: string[],
  viewerId: string,
): RequestSection[] {
  const findSectionId = ({ authorId, targetGroupIds }: Post): string | null | undefined =>
    authorId === viewerId ? null : groupIds.find((groupId) => targetGroupIds.includes(groupId));
  return [...groupIds, null]
    .map((groupId) => ({
      groupId,
      requests: requests.filter((request) => findSectionId(request) === groupId),
    }))
    .filter((section) => section.requests.length > 0);
}
