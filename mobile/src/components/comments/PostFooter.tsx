import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { Post } from '@streamside/domain/posts/post';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';

import { CHIP_HIT_SLOP, SIZE, SPACING } from '@/constants/layout';
import { useCommentCountPrefix } from '@/hooks/comments/useCommentCountPrefix';
import { useTheme } from '@/hooks/core/appContexts';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useRowTranslation } from '@/hooks/core/useLocale';
import { getCommentTextPrefix } from '@/i18n/postText';

import { ReactionBar } from './ReactionBar';
import { AppText, getTextProps } from '../ui/AppText';
import { getIconProps, Icon } from '../ui/Icon';
import { addPressedStyle, Touchable } from '../ui/Touchable';

/** Only a private post needs a query to name its count. */
function PrivatePostFooter({ post }: { post: Post }): ReactElement {
  const t = useRowTranslation();
  const navigation = useAppNavigation();
  const countPrefix = useCommentCountPrefix(post);
  const { id: postId, commentCount: count } = post;
  const label =
    count > 0 ? t(`${countPrefix}.count`, { count }) : t(`${getCommentTextPrefix(post)}.add`);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={label}
        hitSlop={CHIP_HIT_SLOP}
        onPress={() => navigation.navigate('PostDetail', { postId, isCommenting: count === 0 })}
        style={styles.comments}
      >
        <Icon name="create-outline" size={19} color="textSecondary" />
        <AppText variant="secondary" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

/** The reactions and the comment count under a post in a list. */
export function PostFooter({ post }: { post: Post }): ReactElement | null {
  const t = useRowTranslation();
  const theme = useTheme();
  const navigation = useAppNavigation();
  if (post.publishedAt === null) return null;
  if (isPrivatePost(post)) return <PrivatePostFooter post={post} />;

  const { id: postId, commentCount: count } = post;
  return (
    <ReactionBar post={post} size="small">
      <Pressable
        role="button"
        aria-label={count > 0 ? t('comments.comment.count', { count }) : t('comments.comment.add')}
        hitSlop={CHIP_HIT_SLOP}
        onPress={() => navigation.navigate('PostDetail', { postId, isCommenting: count === 0 })}
        style={addPressedStyle(styles.comments)}
      >
        <Text {...getIconProps('chatbubble-outline', 19, theme.colors.textSecondary)} />
        {count > 0 && (
          <Text {...getTextProps(theme, { variant: 'secondary', color: 'textSecondary' })}>
            {count}
          </Text>
        )}
      </Pressable>
    </ReactionBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  comments: {
    minWidth: SIZE.touchTarget,
    maxWidth: '100%',
    minHeight: SIZE.chip,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    gap: 6,
  },
  label: { flexShrink: 1 },
});
