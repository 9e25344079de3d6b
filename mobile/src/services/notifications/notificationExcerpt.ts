import { queryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import { commentSchema } from '@streamside/domain/comments/comment';
import type { ActivityNotification } from '@streamside/domain/notifications/activityNotification';
import { postRecordSchema, type PostRecord } from '@streamside/domain/posts/post';
import { getPostTexts } from '@streamside/domain/posts/postContent';

import { getCommentRef } from '../comments/commentDocuments';
import { fetchDocument } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';
import { getPostQueryKey } from '../posts/postCache';
import { getPostRef } from '../posts/postDocuments';

const EXCERPT_STALE_TIME_MS = 10 * 60_000;

export type ExcerptSource = { postId: string } & Pick<
  ActivityNotification,
  'commentId' | 'editedAt'
>;

export function getPostExcerpt(post: PostRecord | null): string {
  return post?.status === 'published' ? (getPostTexts(post)[0] ?? '') : '';
}

/** The text that a notification is about: its comment's if it has one, else its post's. */
export function getExcerptQuery(
  context: ServiceContext,
  { postId, commentId, editedAt }: ExcerptSource,
) {
  async function fetchExcerpt(): Promise<string> {
    if (commentId === null) {
      return getPostExcerpt(await fetchDocument(getPostRef(context, postId), postRecordSchema));
    }
    const ref = getCommentRef(context, { postId, id: commentId });
    return (await fetchDocument(ref, commentSchema))?.body ?? '';
  }

  return queryOptions({
    queryKey: [...getPostQueryKey(postId), 'comments', 'excerpt', commentId, editedAt ?? null],
    queryFn: fetchExcerpt,
    staleTime: EXCERPT_STALE_TIME_MS,
    meta: { cacheSchema: z.string() },
  });
}
