import { orderBy, query, where, type Query } from 'firebase/firestore';

import { postSchema, type Post } from '@streamside/domain/posts/post';
import { RECENT_REQUEST_MAX_AGE_MS } from '@streamside/domain/prayers/prayerRequests';

import { listenToQuery, type Observer, type Unsubscribe } from '../firebase/listeners';
import type { ServiceContext } from '../firebase/serviceContext';
import { createTimestamp } from '../firebase/timestamps';
import { createGroupPostsQuery } from '../posts/groupPosts';
import { POST_LISTS_QUERY_KEY, postListSchema } from '../posts/postCache';

/** `recent` and `earlier` are the unanswered requests, split by when they last changed. */
export type RequestListType = 'recent' | 'earlier' | 'answered';

// Archived requests are filtered on the device, since a post of format version 1 lacks the field.
function createRequestsQuery(
  context: ServiceContext,
  groupIds: string[],
  type: RequestListType,
): Query {
  const requests = query(
    createGroupPostsQuery(context, groupIds),
    where('category', '==', 'prayer'),
  );
  if (type === 'answered') {
    return query(requests, where('answeredAt', '!=', null), orderBy('answeredAt', 'desc'));
  }
  const boundary = createTimestamp(Date.now() - RECENT_REQUEST_MAX_AGE_MS);
  return query(
    requests,
    where('answeredAt', '==', null),
    where('updatedAt', type === 'recent' ? '>=' : '<', boundary),
    orderBy('updatedAt', 'desc'),
  );
}

/** The options of `useLiveList` for one list of the requests in `groupIds`. */
export function getRequestListSource(
  context: ServiceContext,
  groupIds: string[],
  type: RequestListType,
) {
  return {
    queryKey: [...POST_LISTS_QUERY_KEY, type, groupIds],
    cacheSchema: postListSchema,
    listen: (maxCount: number, observer: Observer<Post[]>): Unsubscribe =>
      listenToQuery(createRequestsQuery(context, groupIds, type), postSchema, observer, maxCount),
  };
}
