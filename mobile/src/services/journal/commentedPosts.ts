import type { QueryClient } from '@tanstack/react-query';

import { splitIntoChunks } from '@streamside/domain/chunks';
import type { CommentedPost } from '@streamside/domain/journal/journalExport';
import { createRecords, type Records } from '@streamside/domain/records';

import type { ServiceContext } from '../firebase/serviceContext';
import { fetchReadablePost } from '../posts/postDocuments';
import { getProfileQuery } from '../profiles/profileDocument';

const CONCURRENT_READ_COUNT = 20;

type CachingContext = ServiceContext & { queryClient: QueryClient };

async function findCommentedPost(
  context: CachingContext,
  postId: string,
): Promise<CommentedPost | null> {
  const post = await fetchReadablePost(context, postId);
  if (!post) return null;
  const author = await context.queryClient.fetchQuery(getProfileQuery(context, post.authorId));
  return { authorName: author?.displayName ?? null, localDate: post.localDate };
}

/** Leaves out a post that is deleted or that the user can no longer read. */
export async function fetchCommentedPosts(
  context: CachingContext,
  postIds: string[],
): Promise<Records<CommentedPost>> {
  const postsById = createRecords<CommentedPost>();
  for (const chunk of splitIntoChunks([...new Set(postIds)], CONCURRENT_READ_COUNT)) {
    await Promise.all(
      chunk.map(async (postId) => {
        const post = await findCommentedPost(context, postId);
        if (post) postsById[postId] = post;
      }),
    );
  }
  return postsById;
}
