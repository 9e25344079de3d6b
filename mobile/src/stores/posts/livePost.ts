import { postSchema, type Post } from '@streamside/domain/posts/post';

import { isPermissionDenied } from '@/services/firebase/errors';
import type { Observer, Unsubscribe } from '@/services/firebase/listeners';
import { getPostQueryKey } from '@/services/posts/postCache';
import { listenToPost } from '@/services/posts/postDocuments';

import { evictPost } from './postAccess';
import type { PostStore } from './postStore';
import type { LiveQuerySource } from '../core/liveQueries';
import type { StoreContext } from '../core/storeContext';

const cacheSchema = postSchema.nullable();

/** One post, or null once it is unreadable. Each snapshot also updates every cached copy. */
export function createLivePostSource(
  context: StoreContext,
  posts: PostStore,
  postId: string,
): LiveQuerySource<Post | null> {
  function listenToVisiblePost(observer: Observer<Post | null>): Unsubscribe {
    function handlePost(post: Post | null): void {
      observer.onData(post);
      if (post) posts.updateCachedPost(postId, () => post);
      else evictPost(context, postId);
    }
    return listenToPost(context, postId, {
      onData(record) {
        if (record?.authorId === context.userId) void posts.mirror.putRecords([record]);
        handlePost(record?.status === 'published' ? record : null);
      },
      onError: (error) => (isPermissionDenied(error) ? handlePost(null) : observer.onError(error)),
    });
  }
  return { queryKey: getPostQueryKey(postId), cacheSchema, listen: listenToVisiblePost };
}
