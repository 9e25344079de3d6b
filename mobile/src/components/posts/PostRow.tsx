import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Post } from '@streamside/domain/posts/post';
import { getPostTexts } from '@streamside/domain/posts/postContent';
import { formatPassageRef } from '@streamside/domain/scripture/passage';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useLocale } from '@/hooks/core/useLocale';

import { AnsweredPanel } from './AnsweredPanel';
import { PostHeader } from './PostHeader';
import { PostFooter } from '../comments/PostFooter';
import { PostPhotoPreview } from '../photos/PostPhotoPreview';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

export const PostRow = memo(function PostRow({ post }: { post: Post }): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const navigation = useAppNavigation();
  const preview = getPostTexts({ ...post, rhema: '' }).join(' ');

  return (
    <View style={styles.row}>
      <PostHeader post={post} />
      <Touchable
        onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
        style={styles.content}
      >
        {post.passageRef && (
          <AppText variant="caption" weight="semibold" color="accent">
            {formatPassageRef(post.passageRef, locale)}
          </AppText>
        )}
        {post.rhema !== '' && (
          <AppText variant="scripture" numberOfLines={3}>
            {post.rhema}
          </AppText>
        )}
        {preview !== '' && (
          <AppText color={post.rhema ? 'textSecondary' : 'text'} numberOfLines={post.rhema ? 2 : 4}>
            {preview}
          </AppText>
        )}
        <PostPhotoPreview post={post} />
        <AnsweredPanel post={post} />
      </Touchable>
      <PostFooter post={post} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  content: { gap: SPACING.xs },
}));
