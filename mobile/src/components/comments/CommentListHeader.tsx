import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Post } from '@streamside/domain/posts/post';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useCommentCountPrefix } from '@/hooks/comments/useCommentCountPrefix';
import type { CommentList } from '@/hooks/comments/useComments';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { usePostRestriction } from '@/hooks/posts/usePostRestriction';
import { getCommentTextPrefix } from '@/i18n/postText';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { InlineError } from '../ui/LoadStates';
import { Skeleton } from '../ui/Skeleton';

/** The count of comments, and the list's empty, loading and error states. */
export function CommentListHeader({ post, list }: { post: Post; list: CommentList }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isRestricted = usePostRestriction(post) !== null;
  const textPrefix = getCommentTextPrefix(post);
  const countPrefix = useCommentCountPrefix(post);
  const { commentCount: count, isLoaded, hasMore, error } = list;

  function getHint(): string | undefined {
    if (post.publishedAt === null) return t('comments.postQueued');
    if (count === 0) return isRestricted ? t('audience.noComments') : t(`${textPrefix}.empty`);
    return isLoaded || isOnline ? undefined : t('common.needsConnection');
  }

  const hint = getHint();
  return (
    <>
      <View style={styles.header}>
        <Divider />
        <AppText role="heading" variant="subheading" weight="bold" style={styles.title}>
          {count > 0 ? t(`${countPrefix}.count`, { count }) : t(`${textPrefix}.title`)}
        </AppText>
        {hint && (
          <AppText variant="secondary" color="textSecondary">
            {hint}
          </AppText>
        )}
        {hasMore && (
          <Button
            label={t(`${countPrefix}.showEarlier`)}
            variant="outline"
            size="small"
            isBusy={list.isLoadingMore && isOnline && !error}
            isDisabled={!isOnline}
            onPress={list.loadMore}
          />
        )}
      </View>
      <InlineError error={error} onRetry={list.retry} />
      {!isLoaded && !hint && !error && <Skeleton shape="row" count={Math.min(count, 3)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.sm },
  title: { paddingTop: SPACING.sm },
});
