import { collection, orderBy, query, where, type Query } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';

import type { ServiceContext } from '../firebase/serviceContext';
import { createTimestamp } from '../firebase/timestamps';

/** `groupIds` must not be empty. */
export function createGroupPostsQuery({ firestore }: ServiceContext, groupIds: string[]): Query {
  return query(
    collection(firestore, COLLECTIONS.posts),
    where('status', '==', 'published'),
    where('targetGroupIds', 'array-contains-any', groupIds),
  );
}

/** The posts published at or after `startTime`, newest first. */
export function createLatestPostsQuery(
  context: ServiceContext,
  groupIds: string[],
  startTime: number,
): Query {
  return query(
    createGroupPostsQuery(context, groupIds),
    where('publishedAt', '>=', createTimestamp(startTime)),
    orderBy('publishedAt', 'desc'),
  );
}
