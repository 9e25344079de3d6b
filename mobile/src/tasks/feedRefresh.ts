import { getSharedGroupIds } from '@streamside/domain/groups/group';

import { compareNewestFirst } from '@/services/posts/feedFilter';
import { completeFirstPage, type FeedAudience, type FeedPage } from '@/services/posts/feedPages';
import type { Session } from '@/stores/session';

/**
 * Reads the first page of the All feed again. When the app starts or resumes, the listener for new
 * posts reads the top of that page at the same time, so its posts are not read twice.
 */
export async function refreshFirstPage(
  session: Session,
  audience: FeedAudience,
): Promise<FeedPage> {
  const latestPosts = await session.newPosts.waitForLatestPosts(
    getSharedGroupIds(audience.groupIds),
  );
  // The listener lacks the user's private posts, so the query starts before the newest of them.
  const unlistedPost = session.posts.ownPosts
    .getState()
    .publishedPosts.find(
      ({ id, publishedAt }) => publishedAt !== null && !latestPosts.some((post) => post.id === id),
    );
  const leadingPosts = latestPosts.filter(
    (post) => !unlistedPost || compareNewestFirst(post, unlistedPost) < 0,
  );
  return completeFirstPage(session, audience, leadingPosts);
}
