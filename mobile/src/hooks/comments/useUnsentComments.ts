import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Comment } from '@streamside/domain/comments/comment';

import { showToast } from '@/stores/overlayStore';

import { useSession } from '../core/appContexts';
import { describeError } from '../core/describeError';

export type DeliveryState = 'stored' | 'sending' | 'failed';

/** The user's comments on the post that are in flight or have failed, oldest first. */
export function useUnsentComments(postId: string): Comment[] {
  return useStore(
    useSession().comments.unsentComments.state,
    useShallow((comments) =>
      Object.values(comments)
        .filter((comment) => comment.postId === postId)
        .sort((first, second) => first.createdAt - second.createdAt),
    ),
  );
}

export function useDeliveryState(commentId: string): DeliveryState {
  const { unsentComments, sendingIds } = useSession().comments;
  const isUnsent = useStore(unsentComments.state, (comments) => commentId in comments);
  const isSending = useStore(sendingIds, (ids) => ids.includes(commentId));
  if (!isUnsent) return 'stored';
  return isSending ? 'sending' : 'failed';
}

/** Sends an unsent comment, and says why if it fails. */
export function useSendComment(): (comment: Comment) => void {
  const { t } = useTranslation();
  const { comments } = useSession();
  return (comment) => {
    comments
      .sendComment(comment)
      .catch((error) => showToast(t('comments.sendFailed', { reason: describeError(error) })));
  };
}
