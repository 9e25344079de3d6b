import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import type { Post } from '@streamside/domain/posts/post';
import { findPreviewPart } from '@streamside/domain/posts/postContent';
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

interface PostRowProps {
  post: Post;
  /** The user has not seen the post yet. */
  isNew?: boolean;
}

export const PostRow = memo(function PostRow({ post, isNew }: PostRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const locale = useLocale();
  const navigation = useAppNavigation();
  const part = findPreviewPart(post);

  return (
    <View style={styles.row}>
      <PostHeader post={post} isNew={isNew} />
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
          <AppText variant="scripture" numberOfLines={2}>
            {post.rhema}
          </AppText>
        )}
        {part && (
          <AppText color={post.rhema ? 'textSecondary' : 'text'} numberOfLines={post.rhema ? 2 : 4}>
            <AppText variant="secondary" weight="semibold" color="accent">
              {`${t(`posts.parts.${part}`)} `}
            </AppText>
            <Text>{post[part]}</Text>
          </AppText>
        )}
        {post.body !== '' && <AppText numberOfLines={4}>{post.body}</AppText>}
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
