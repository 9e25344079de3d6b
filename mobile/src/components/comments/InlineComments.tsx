import type { ReactElement } from 'react';

import type { Post } from '@streamside/domain/posts/post';

import { useCommentActions } from '@/hooks/comments/useCommentActions';
import { useComments } from '@/hooks/comments/useComments';

import { CommentListHeader } from './CommentListHeader';
import { CommentRow } from './CommentRow';

interface InlineCommentsProps {
  post: Post;
  /** Called when the user starts a reply or an edit. */
  onFocusInput(): void;
}

/** A post's newest comments, for a page that scrolls by itself. */
export function InlineComments({ post, onFocusInput }: InlineCommentsProps): ReactElement {
  const list = useComments(post, undefined);
  const actions = useCommentActions(post, onFocusInput);
  return (
    <>
      <CommentListHeader post={post} list={list} />
      {list.entries.map((entry) => (
        <CommentRow key={entry.comment.id} post={post} entry={entry} actions={actions} />
      ))}
    </>
  );
}
