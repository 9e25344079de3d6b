import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Post } from '@streamside/domain/posts/post';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';

import { CHIP_HIT_SLOP, SIZE, SPACING } from '@/constants/layout';
import { useCommentCountPrefix } from '@/hooks/comments/useCommentCountPrefix';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { getCommentTextPrefix } from '@/i18n/postText';

import { ReactionBar } from './ReactionBar';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** The reactions and the comment count under a post in a list. */
export function PostFooter({ post }: { post: Post }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const countPrefix = useCommentCountPrefix(post);
  if (post.publishedAt === null) return null;

  const { id: postId, commentCount: count } = post;
  const isPrivate = isPrivatePost(post);
  const textPrefix = getCommentTextPrefix(post);
  const label = count > 0 ? t(`${countPrefix}.count`, { count }) : t(`${textPrefix}.add`);

  return (
    <View style={styles.row}>
      {!isPrivate && <ReactionBar post={post} size="small" />}
      <Touchable
        aria-label={label}
        hitSlop={CHIP_HIT_SLOP}
        onPress={() => navigation.navigate('PostDetail', { postId, isCommenting: count === 0 })}
        style={styles.comments}
      >
        <Icon
          name={isPrivate ? 'create-outline' : 'chatbubble-outline'}
          size={19}
          color="textSecondary"
        />
        {(isPrivate || count > 0) && (
          <AppText variant="secondary" color="textSecondary" style={styles.label}>
            {isPrivate ? label : count}
          </AppText>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',

    gap: SPACING.sm,
  },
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
