import { memo, type ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { Post } from '@streamside/domain/posts/post';
import { findPreviewPart } from '@streamside/domain/posts/postContent';
import { formatPassageRef } from '@streamside/domain/scripture/passage';
import { removeBlankLines } from '@streamside/domain/text/preview';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useRowTranslation } from '@/hooks/core/useLocale';
import { getCurrentLocale } from '@/i18n/i18n';

import { AnsweredPanel } from './AnsweredPanel';
import { PostHeader } from './PostHeader';
import { PostFooter } from '../comments/PostFooter';
import { PostPhotoPreview } from '../photos/PostPhotoPreview';
import { AppText, getTextProps } from '../ui/AppText';
import { addPressedStyle } from '../ui/Touchable';

interface PostRowProps {
  post: Post;
  /** The user has not seen the post yet. */
  isNew?: boolean;
}

const LABEL_TEXT = { weight: 'semibold', color: 'accent' } as const;

/** It uses plain `Text` and `Pressable`, since a screenful of rows mounts on every change of feed. */
export const PostRow = memo(function PostRow({ post, isNew }: PostRowProps): ReactElement {
  const t = useRowTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const navigation = useAppNavigation();
  const part = findPreviewPart(post);

  return (
    <View style={styles.row}>
      <PostHeader post={post} isNew={isNew} />
      <Pressable
        role="button"
        onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
        style={addPressedStyle(styles.content)}
      >
        {post.passageRef && (
          <Text {...getTextProps(theme, { ...LABEL_TEXT, variant: 'caption' })}>
            {formatPassageRef(post.passageRef, getCurrentLocale())}
          </Text>
        )}
        {post.rhema !== '' && (
          <Text
            {...getTextProps(theme, {
              variant: 'scripture',
              numberOfLines: 2,
              children: post.rhema,
            })}
          />
        )}
        {part && (
          <Text
            {...getTextProps(theme, { color: post.rhema ? 'textSecondary' : 'text' })}
            numberOfLines={post.rhema ? 2 : 4}
          >
            <Text
              {...getTextProps(theme, { ...LABEL_TEXT, variant: 'secondary' })}
            >{`${t(`posts.parts.${part}`)} `}</Text>
            <Text>{removeBlankLines(post[part])}</Text>
          </Text>
        )}
        {post.body !== '' && <AppText numberOfLines={4}>{post.body}</AppText>}
        {post.photos.length > 0 && <PostPhotoPreview post={post} />}
        {post.answeredAt !== null && <AnsweredPanel post={post} />}
      </Pressable>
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
