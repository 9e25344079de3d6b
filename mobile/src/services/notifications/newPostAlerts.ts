import { getSharedGroupIds, type Group } from '@streamside/domain/groups/group';
import { postSchema, type Post } from '@streamside/domain/posts/post';
import { isNewPost } from '@streamside/domain/posts/readState';

import { NEW_SHARING_ALERT_ID } from './alertCandidates';
import { markAlertsHandled, readHandledTime, type AlertRecipient } from './handledAlerts';
import { enqueueNotifierTask } from './notifierQueue';
import { fetchPage } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';
import { fetchMyMemberships, getJoinTimes } from '../groups/memberships';
import { createLatestPostsQuery } from '../posts/groupPosts';
import { fetchReadState } from '../posts/readStates';

const MAX_CHECKED_POST_COUNT = 10;

/** For the background task. It costs one read when nothing was posted since the last alert. */
export async function fetchPostsSinceLastAlert(
  context: ServiceContext & AlertRecipient,
  groups: Group[],
): Promise<{ posts: Post[]; newPosts: Post[] }> {
  const groupIds = getSharedGroupIds(groups.map(({ id }) => id));
  if (groupIds.length === 0) return { posts: [], newPosts: [] };
  const startTime = (await readHandledTime(context, NEW_SHARING_ALERT_ID)) + 1;
  const source = createLatestPostsQuery(context, groupIds, startTime);
  const posts = await fetchPage(source, postSchema, MAX_CHECKED_POST_COUNT);
  if (posts.length === 0) return { posts, newPosts: [] };

  const [{ readKeys }, memberships] = await Promise.all([
    fetchReadState(context),
    fetchMyMemberships(context),
  ]);
  const reader = { userId: context.userId, readKeys, joinTimes: getJoinTimes(memberships) };
  return { posts, newPosts: posts.filter((post) => isNewPost(post, reader)) };
}

/** Keeps the next check from reading `posts` again when none of them was new. */
export function markPostsChecked(recipient: AlertRecipient, posts: Post[]): Promise<void> {
  const alerts = posts.map(({ publishedAt }) => ({
    id: NEW_SHARING_ALERT_ID,
    createdAt: publishedAt ?? 0,
  }));
  return enqueueNotifierTask(recipient.dependencies, async () => {
    if (!recipient.isDisposed()) await markAlertsHandled(recipient, alerts);
  });
}
