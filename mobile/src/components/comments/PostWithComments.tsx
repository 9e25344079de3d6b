import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import type { CommentEntry } from '@streamside/domain/comments/commentThreads';
import type { Post } from '@streamside/domain/posts/post';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useCommentActions } from '@/hooks/comments/useCommentActions';
import { useComments } from '@/hooks/comments/useComments';
import { useScrollToComment } from '@/hooks/comments/useScrollToComment';
import { useMarkSubjectAsRead } from '@/hooks/notifications/useUnreadNotifications';
import { useMarkPostAsSeen } from '@/hooks/posts/useNewPosts';

import { CommentInput } from './CommentInput';
import { CommentListHeader } from './CommentListHeader';
import { CommentRow } from './CommentRow';
import { ReactionSummary } from './ReactionSummary';
import { WideReactionBar } from './WideReactionBar';
import { PostBody } from '../posts/PostBody';
import { List } from '../ui/List';

interface PostWithCommentsProps {
  post: Post;
  /** The comment to scroll to and highlight. */
  linkedCommentId: string | undefined;
  isCommenting: boolean;
  /** A leader is reviewing a report, so blocks hide nothing. */
  isReview: boolean;
}

const getEntryKey = ({ comment }: CommentEntry): string => comment.id;
const getEntryType = ({ placeholder }: CommentEntry): string => placeholder ?? 'comment';

/** A post, its reactions and its comments as one list, above the input. */
export function PostWithComments({
  post,
  linkedCommentId,
  isCommenting,
  isReview,
}: PostWithCommentsProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const list = useComments(post, linkedCommentId, isReview);
  const actions = useCommentActions(post, () => inputRef.current?.focus());
  const { listProps, scrollToComment } = useScrollToComment(list.entries, linkedCommentId);
  useMarkSubjectAsRead(post.id, null);
  useMarkPostAsSeen(post);
  const isPublished = post.publishedAt !== null;

  function renderEntry({ item: entry }: { item: CommentEntry }): ReactElement {
    const isHighlighted = entry.comment.id === linkedCommentId;
    return <CommentRow post={post} entry={entry} actions={actions} isHighlighted={isHighlighted} />;
  }

  return (
    <>
      <List
        {...listProps}
        data={list.entries}
        renderItem={renderEntry}
        keyExtractor={getEntryKey}
        getItemType={getEntryType}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <View style={styles.post}>
              <PostBody post={post} />
              <View style={styles.reactions}>
                {isPublished && !isPrivatePost(post) && <WideReactionBar post={post} />}
                <ReactionSummary post={post} />
              </View>
            </View>
            <CommentListHeader post={post} list={list} />
          </>
        }
      />
      {isPublished && (
        <CommentInput
          post={post}
          inputRef={inputRef}
          autoFocus={isCommenting}
          onCommentAdded={({ id }) => scrollToComment(id)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  post: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.sm },
  reactions: { gap: SPACING.xs, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});
