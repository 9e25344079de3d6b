import { useStore } from 'zustand';

import type { Comment } from '@streamside/domain/comments/comment';
import type { Post } from '@streamside/domain/posts/post';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';

import { getCommentInputId, type InputTarget } from '@/stores/comments/commentStore';

import { useSendComment } from './useUnsentComments';
import { useSession } from '../core/appContexts';
import { useAction } from '../core/useAction';
import { useUnsentText } from '../core/useUnsentText';

export interface CommentInputState {
  text: string;
  target: InputTarget | undefined;
  isSaving: boolean;
  setText(text: string): void;
  /** Goes back to writing a new comment. It drops an edit's text, and keeps a reply's. */
  clearTarget(): void;
  submitText(): void;
}

export function useCommentInput(
  post: Post,
  onCommentAdded: (comment: Comment) => void,
): CommentInputState {
  const { comments } = useSession();
  const storedTarget = useStore(comments.inputTargets.state, (targets) => targets[post.id]);
  const target = storedTarget?.mode === 'reply' && isPrivatePost(post) ? undefined : storedTarget;
  const [text, setText] = useUnsentText(getCommentInputId(post.id, target));
  const sendComment = useSendComment();

  function clearTarget(): void {
    if (target?.mode === 'edit') setText('');
    comments.inputTargets.removeRecord(post.id);
  }

  const saveEdit = useAction(async (id: string) => {
    await comments.editComment({ postId: post.id, id }, text);
    clearTarget();
  });

  function submitText(): void {
    if (target?.mode === 'edit') return void saveEdit.run(target.commentId);
    const parentCommentId = target?.parentCommentId ?? null;
    const comment = comments.addComment({
      postId: post.id,
      parentCommentId,
      addresseeId: target?.userId,
      body: text,
    });
    sendComment(comment);
    setText('');
    clearTarget();
    onCommentAdded(comment);
  }

  return { text, target, isSaving: saveEdit.isPending, setText, clearTarget, submitText };
}
