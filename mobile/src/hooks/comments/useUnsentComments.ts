import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Comment } from '@streamside/domain/comments/comment';
import { getAudienceNames } from '@streamside/domain/posts/audience';
import type { Post } from '@streamside/domain/posts/post';

import { isPermissionDenied } from '@/services/firebase/errors';
import { getPostQueryKey } from '@/services/posts/postCache';
import { getCommentInputId } from '@/stores/comments/commentStore';
import { showToast } from '@/stores/overlayStore';

import { useSession } from '../core/appContexts';
import { describeError } from '../core/describeError';
import { describeRestriction } from '../moderation/describeRestriction';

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
  const session = useSession();
  const { comments, unsentTexts } = session;

  // Who is in a group that the user is not in is unknown here, so only the refusal shows this cause.
  function describeRefusal(postId: string): string {
    const post = session.queryClient.getQueryData<Post | null>(getPostQueryKey(postId));
    const { unknownCount } = getAudienceNames(
      post?.targetGroupIds ?? [],
      session.groups.getData() ?? [],
    );
    return t(unknownCount > 0 ? 'audience.commentRefused' : 'comments.refused');
  }

  /** A retry would be refused too, so the text goes back into the input. */
  function returnToInput({ id, postId, body }: Comment, error: unknown): void {
    const inputId = getCommentInputId(postId);
    const text = [body, unsentTexts.getRecord(inputId)].filter(Boolean).join('\n');
    void unsentTexts.putRecords({ [inputId]: text });
    comments.unsentComments.removeRecord(id);
    showToast(describeRestriction(session, error) ?? describeRefusal(postId));
  }

  return (comment) => {
    comments.sendComment(comment).catch((error) => {
      if (isPermissionDenied(error)) returnToInput(comment, error);
      else showToast(t('comments.sendFailed', { reason: describeError(error) }));
    });
  };
}
