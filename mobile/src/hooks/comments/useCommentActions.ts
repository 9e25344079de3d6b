import { onlineManager } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Comment } from '@streamside/domain/comments/comment';
import type { Post } from '@streamside/domain/posts/post';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';

import { getCommentTextPrefix } from '@/i18n/postText';
import { getCommentInputId, type InputTarget } from '@/stores/comments/commentStore';
import { showMenu, showToast, type MenuAction } from '@/stores/overlayStore';

import { useSendComment } from './useUnsentComments';
import { useSession } from '../core/appContexts';
import { createCopyAction, createDeleteAction } from '../core/menuActions';
import { useAction } from '../core/useAction';
import { useModerationActions } from '../moderation/useModerationActions';
import { usePostRestriction } from '../posts/usePostRestriction';

export interface CommentActions {
  startReply(comment: Comment): void;
  retryComment(comment: Comment): void;
  openMenu(comment: Comment): void;
}

export function useCommentActions(post: Post, focusInput: () => void): CommentActions {
  const { t } = useTranslation();
  const { userId, unsentTexts, comments } = useSession();
  const { unsentComments, sendingIds, inputTargets, deleteComment } = comments;
  const moderationActions = useModerationActions();
  const isRestricted = usePostRestriction(post) !== null;
  const sendComment = useSendComment();
  const textPrefix = getCommentTextPrefix(post);

  const deletion = useAction(async (comment: Comment) => {
    await deleteComment(comment);
    const target = inputTargets.getRecord(post.id);
    if (target?.mode === 'edit' && target.commentId === comment.id) {
      inputTargets.removeRecord(post.id);
    }
    unsentTexts.removeRecord(getCommentInputId(post.id, { mode: 'edit', commentId: comment.id }));
    showToast(t(`${textPrefix}.deletionDone`));
  });

  function setInputTarget(target: InputTarget): void {
    void inputTargets.putRecords({ [post.id]: target });
    focusInput();
  }

  function startReply({ id, parentCommentId, authorId }: Comment): void {
    setInputTarget({ mode: 'reply', parentCommentId: parentCommentId ?? id, userId: authorId });
  }

  function startEdit({ id, body }: Comment): void {
    const target: InputTarget = { mode: 'edit', commentId: id };
    const inputId = getCommentInputId(post.id, target);
    void unsentTexts.putRecords({ [inputId]: unsentTexts.getRecord(inputId) ?? body });
    setInputTarget(target);
  }

  function retryComment(comment: Comment): void {
    if (onlineManager.isOnline()) sendComment(comment);
    else showToast(t(`${textPrefix}.offline`));
  }

  const createDeletion = (performDeletion: () => void): MenuAction =>
    createDeleteAction(
      t(`${textPrefix}.deletionTitle`),
      t('comments.deletionMessage'),
      performDeletion,
    );

  function listActions(comment: Comment): MenuAction[] {
    const copy = createCopyAction(comment.body);
    if (unsentComments.getRecord(comment.id)) {
      if (sendingIds.getState().includes(comment.id)) return [copy];
      return [copy, createDeletion(() => unsentComments.removeRecord(comment.id))];
    }

    const reply: MenuAction = {
      label: t('comments.reply'),
      icon: 'arrow-undo-outline',
      onPress: () => startReply(comment),
    };
    const commonActions = isPrivatePost(post) || isRestricted ? [copy] : [reply, copy];
    if (comment.authorId !== userId) {
      return [...commonActions, ...moderationActions.getCommentActions(post, comment)];
    }
    const edit: MenuAction = {
      label: t('common.edit'),
      icon: 'create-outline',
      onPress: () => startEdit(comment),
    };
    return [
      ...commonActions,
      ...(isRestricted ? [] : [edit]),
      createDeletion(() => deletion.run(comment)),
    ];
  }

  return {
    startReply,
    retryComment,
    openMenu: (comment) => showMenu({ actions: listActions(comment) }),
  };
}
