import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Post } from '@streamside/domain/posts/post';

import { RADIUS, SCREEN_GUTTER, SIZE, SPACING } from '@/constants/layout';
import type { PageSequence } from '@/hooks/core/usePageSequence';
import { useMarkPostAsSeen } from '@/hooks/posts/useNewPosts';
import { useDisplayName } from '@/hooks/profiles/useProfile';

import { PostBody } from './PostBody';
import { CommentInput } from '../comments/CommentInput';
import { InlineComments } from '../comments/InlineComments';
import { ReplySuggestions } from '../comments/ReplySuggestions';
import { WideReactionBar } from '../comments/WideReactionBar';
import { Button } from '../ui/Button';
import { IconCaption } from '../ui/IconCaption';
import { SwipePager } from '../ui/SwipePager';
import { Touchable } from '../ui/Touchable';

interface NewPostPageProps {
  post: Post;
  pages: PageSequence;
}

/** One whole post in New sharing, above its reactions, its comment box and Next. */
export function NewPostPage({ post, pages }: NewPostPageProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  // The comments are read only once the user opens them or adds one.
  const [openComments, setOpenComments] = useState<{ postId: string; hasAdded: boolean }>();
  const areCommentsOpen = openComments?.postId === post.id;
  const name = useDisplayName(post.authorId);
  useMarkPostAsSeen(post);

  function handleContentSizeChange(): void {
    if (areCommentsOpen && openComments.hasAdded) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <>
      <SwipePager
        pageIndex={pages.pageIndex}
        onPrevious={pages.showPrevious}
        onNext={pages.showNext}
      >
        <ScrollView
          key={post.id}
          ref={scrollViewRef}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={handleContentSizeChange}
        >
          <View style={styles.post}>
            <PostBody post={post} />
            {!areCommentsOpen && post.commentCount > 0 && (
              <Touchable
                onPress={() => setOpenComments({ postId: post.id, hasAdded: false })}
                style={styles.comments}
              >
                <IconCaption
                  icon="chatbubble-outline"
                  text={t('comments.comment.count', { count: post.commentCount })}
                />
              </Touchable>
            )}
          </View>
          {areCommentsOpen && (
            <InlineComments post={post} onFocusInput={() => inputRef.current?.focus()} />
          )}
        </ScrollView>
      </SwipePager>
      <ReplySuggestions post={post} />
      <CommentInput
        post={post}
        inputRef={inputRef}
        autoFocus={false}
        placeholder={t('newSharing.placeholder', { name })}
        header={
          !isKeyboardVisible && (
            <View style={styles.reactions}>
              <WideReactionBar post={post} />
            </View>
          )
        }
        trailing={
          <Button
            label={t('newSharing.next')}
            onPress={() => pages.showNext?.()}
            style={styles.next}
          />
        }
        onCommentAdded={() => setOpenComments({ postId: post.id, hasAdded: true })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  post: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  comments: { minHeight: SIZE.touchTarget, marginTop: SPACING.sm, justifyContent: 'center' },
  reactions: { paddingBottom: SPACING.sm },
  next: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.xl, borderRadius: RADIUS.pill },
});
