import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getSharedGroupIds, membershipSchema, type Group } from '@streamside/domain/groups/group';
import { postSchema, type Post } from '@streamside/domain/posts/post';
import {
  getReadKey,
  isNewPost,
  NEW_POST_MAX_AGE_MS,
  type PostReader,
} from '@streamside/domain/posts/readState';

import { subscribeToResume } from '@/platform/appActivity';
import { listenToQuery, type Observer, type Unsubscribe } from '@/services/firebase/listeners';
import { getJoinTimes, listenToMyMemberships } from '@/services/groups/memberships';
import { fetchEarlierNewPosts, LIVE_POST_COUNT } from '@/services/posts/earlierNewPosts';
import { createLatestPostsQuery } from '@/services/posts/groupPosts';
import { POST_LISTS_QUERY_KEY, postListSchema } from '@/services/posts/postCache';

import type { ReadStateStore } from './readStateStore';
import { createDerivedStore } from '../core/derivedStore';
import type { LiveQuery } from '../core/liveQueries';
import { getSessionQuery, type StoreContext } from '../core/storeContext';
import { waitForState } from '../core/waitForState';

const SNAPSHOT_TIMEOUT_MS = 2000;

interface LatestPostsSnapshot {
  groupIds: string[];
  posts: Post[];
}

export interface NewPostStore extends Pick<LiveQuery<unknown>, 'start' | 'retry'> {
  /** The argument of `isNewPost`. Undefined until the read state and the memberships are known. */
  reader: StoreApi<PostReader | undefined>;
  /** The latest posts of the user's groups, newest first. They include the new ones. */
  latestPosts: LiveQuery<Post[]>['state'];
  /**
   * While the listener is starting, resolves to its first snapshot: the newest posts of `groupIds`,
   * with no gap. Empty at any other time, on a failure, and if it listens to other groups.
   */
  waitForLatestPosts(groupIds: string[]): Promise<Post[]>;
  markAsRead(post: Post): void;
}

/** Everything before the oldest new post is read, so a listener need not fetch it again. */
function findStartTime(cachedPosts: Post[], reader: PostReader): number {
  const firstPost = cachedPosts.findLast((post) => isNewPost(post, reader)) ?? cachedPosts[0];
  return Math.max(
    firstPost?.publishedAt ?? 0,
    Date.now() - NEW_POST_MAX_AGE_MS,
    Math.min(...reader.joinTimes.values()),
  );
}

export function createNewPostStore(
  context: StoreContext,
  groups: LiveQuery<Group[]>,
  readState: ReadStateStore,
): NewPostStore {
  const { userId } = context;
  const memberships = getSessionQuery(
    context,
    'memberships',
    z.array(membershipSchema),
    listenToMyMemberships,
  );

  const reader = createDerivedStore([groups.state, memberships.state, readState.state], () => {
    const readKeys = readState.state.getState()?.readKeys;
    const sharedGroupIds = getSharedGroupIds(groups.getData()?.map(({ id }) => id) ?? []);
    const joined = memberships.getData()?.filter(({ groupId }) => sharedGroupIds.includes(groupId));
    if (!readKeys || !joined) return undefined;
    return { userId, readKeys, joinTimes: getJoinTimes(joined) };
  });

  /** Undefined while the listener is starting, and null after its failure. */
  const snapshot = createStore<LatestPostsSnapshot | null | undefined>(() => undefined);

  function listenToLatestPosts(currentReader: PostReader, observer: Observer<Post[]>): Unsubscribe {
    const startTime = findStartTime(latestPosts.getData() ?? [], currentReader);
    const groupIds = [...currentReader.joinTimes.keys()];
    let isStopped = false;
    let lastUpdate = Promise.resolve();

    async function updatePosts(livePosts: Post[]): Promise<void> {
      const cachedPosts = latestPosts.getData() ?? [];
      const request = { reader: currentReader, startTime, livePosts, cachedPosts };
      const earlierPosts = await fetchEarlierNewPosts(context, request);
      if (!isStopped) observer.onData([...livePosts, ...earlierPosts]);
    }
    function onData(posts: Post[]): void {
      snapshot.setState({ groupIds, posts }, true);
      // In order, since each update starts from the result of the one before.
      lastUpdate = lastUpdate.then(() => updatePosts(posts)).catch(onError);
    }
    function onError(error: Error): void {
      if (isStopped) return;
      observer.onError(error);
      snapshot.setState(null, true);
    }

    const source = createLatestPostsQuery(context, groupIds, startTime);
    const unsubscribe = listenToQuery(source, postSchema, { onData, onError }, LIVE_POST_COUNT);
    return () => {
      isStopped = true;
      unsubscribe();
    };
  }

  const latestPosts: LiveQuery<Post[]> = context.getLiveQuery({
    queryKey: [...POST_LISTS_QUERY_KEY, 'latest'],
    cacheSchema: postListSchema,
    listen(observer) {
      snapshot.setState(undefined, true);
      const currentReader = reader.getState();
      if (currentReader?.joinTimes.size) return listenToLatestPosts(currentReader, observer);
      if (currentReader) observer.onData([]);
      return () => undefined;
    },
  });

  reader.subscribe((current, previous) => {
    const listGroupIds = (state?: PostReader): string | undefined =>
      state && [...state.joinTimes.keys()].join();
    if (listGroupIds(current) !== listGroupIds(previous)) latestPosts.retry();
  });

  function retry(): void {
    [readState, memberships, latestPosts].forEach((source) => source.retry());
  }

  return {
    reader,
    latestPosts: latestPosts.state,
    retry,
    start() {
      // A restart moves the listener's start time past what has been read since.
      const unsubscribes = [
        subscribeToResume(latestPosts.retry),
        memberships.start(),
        latestPosts.start(),
      ];
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
    async waitForLatestPosts(groupIds) {
      if (groupIds.length === 0 || snapshot.getState() !== undefined) return [];
      const result = await waitForState(snapshot, (state) => state, SNAPSHOT_TIMEOUT_MS);
      return result && [...result.groupIds].sort().join() === [...groupIds].sort().join()
        ? result.posts
        : [];
    },
    markAsRead(post) {
      const currentReader = reader.getState();
      if (!currentReader || !isNewPost(post, currentReader)) return;
      readState.addKeys({ readKeys: [getReadKey(post)] });
    },
  };
}
