import { useTranslation } from 'react-i18next';

import type { Group } from '@streamside/domain/groups/group';
import {
  removeMessageContract,
  removePostFromGroupContract,
} from '@streamside/domain/moderation/moderationCallables';
import { canViewPost, excludeTarget } from '@streamside/domain/posts/postTargets';

import { invokeCallable } from '@/services/firebase/requests';
import { getFeedQueryKey } from '@/services/posts/postCache';
import { confirmDestructiveAction, showToast } from '@/stores/overlayStore';
import { evictPost } from '@/stores/posts/postAccess';
import type { Session } from '@/stores/session';

import { useSession } from '../core/appContexts';
import { useAction, type Action } from '../core/useAction';

interface RemovalActions {
  postRemoval: Action<[group: Group, postId: string]>;
  commentRemoval: Action<[postId: string, commentId: string]>;
  messageRemoval: Action<[groupId: string, messageId: string]>;
}

/** Removes `groupId` from the cached post, and evicts the post unless it is still visible. */
function removeCachedTarget(session: Session, groupId: string, postId: string): void {
  const myGroupIds = (session.groups.getData() ?? []).map(({ id }) => id);
  let isVisible = false;
  session.posts.updateCachedPost(postId, (post) => {
    const updatedPost = {
      ...post,
      targetGroupIds: excludeTarget(post.targetGroupIds, groupId, post.authorId),
    };
    isVisible = canViewPost(updatedPost, session.userId, myGroupIds);
    return updatedPost;
  });
  if (!isVisible) evictPost(session, postId);
  void session.queryClient.invalidateQueries({
    queryKey: getFeedQueryKey({ type: 'group', groupId }),
  });
}

export function useRemovalActions(): RemovalActions {
  const { t } = useTranslation();
  const session = useSession();

  const confirmRemoval = (title: string, message: string): Promise<boolean> =>
    confirmDestructiveAction(title, message, t('moderation.remove'));

  const postRemoval = useAction(async ({ id: groupId, name }: Group, postId: string) => {
    const title = t('moderation.postRemoval.title', { name });
    if (!(await confirmRemoval(title, t('moderation.postRemoval.message')))) return;
    await invokeCallable(session, removePostFromGroupContract, { groupId, postId });
    removeCachedTarget(session, groupId, postId);
    showToast(t('moderation.postRemoval.done', { name }));
  });

  const commentRemoval = useAction(async (postId: string, commentId: string) => {
    const title = t('moderation.commentRemoval.title');
    if (!(await confirmRemoval(title, t('moderation.commentRemoval.message')))) return;
    await session.comments.removeComment({ postId, id: commentId });
    showToast(t('moderation.commentRemoval.done'));
  });

  const messageRemoval = useAction(async (groupId: string, messageId: string) => {
    const title = t('conversations.removal.title');
    if (!(await confirmRemoval(title, t('conversations.removal.message')))) return;
    await invokeCallable(session, removeMessageContract, { groupId, messageId });
    showToast(t('conversations.removal.done'));
  });

  return { postRemoval, commentRemoval, messageRemoval };
}
