import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import type { Post } from '@streamside/domain/posts/post';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';

import { getCommentTextPrefix } from '@/i18n/postText';
import { fetchHasOthersComments } from '@/services/comments/commentDocuments';
import { getPostQueryKey } from '@/services/posts/postCache';

import { useSession } from '../core/appContexts';

// Only the author can comment on a private post, so the result rarely changes.
const STALE_TIME_MS = 7 * 24 * 60 * 60_000;

/** The key prefix of the count's label. A private post with others' comments counts comments, not notes. */
export function useCommentCountPrefix(post: Post): ReturnType<typeof getCommentTextPrefix> {
  const session = useSession();
  const { data: hasOthersComments } = useQuery({
    queryKey: [...getPostQueryKey(post.id), 'comments', 'hasOthers'],
    queryFn: () => fetchHasOthersComments(session, post.id),
    enabled: isPrivatePost(post) && post.commentCount > 0,
    staleTime: STALE_TIME_MS,
    meta: { cacheSchema: z.boolean() },
  });
  return hasOthersComments ? 'comments.comment' : getCommentTextPrefix(post);
}
