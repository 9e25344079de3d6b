import { useStore } from 'zustand';

import type { Post } from '@streamside/domain/posts/post';
import { findFormerGroupIds } from '@streamside/domain/posts/postTargets';

import { usePendingChangeType } from './useOwnPosts';
import { useSession } from '../core/appContexts';

/** `formerMember` is the author's view of `authorLeft`. */
type PostRestriction = 'deleting' | 'formerMember' | 'authorLeft';

/** Why the post takes no comment or edit; null when it does. */
export function usePostRestriction(post: Post): PostRestriction | null {
  const { userId, groups } = useSession();
  const hasFormerGroup = useStore(
    groups.state,
    ({ data }) => data !== undefined && findFormerGroupIds(post, userId, data).length > 0,
  );
  if (usePendingChangeType(post.id) === 'delete') return 'deleting';
  if (!hasFormerGroup) return null;
  return post.authorId === userId ? 'formerMember' : 'authorLeft';
}
