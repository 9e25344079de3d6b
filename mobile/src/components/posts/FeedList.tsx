import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';

import type { Post } from '@streamside/domain/posts/post';

import { FLOATING_BUTTON_CLEARANCE } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useFeed } from '@/hooks/posts/useFeed';
import { useIsNewPost } from '@/hooks/posts/useNewPosts';
import type { FeedFilter } from '@/services/posts/feedFilter';

import { PostRow } from './PostRow';
import { Button } from '../ui/Button';
import { List } from '../ui/List';
import { InlineError, PendingState } from '../ui/LoadStates';
import { Skeleton } from '../ui/Skeleton';

interface FeedListProps {
  /** Must keep its identity between renders. */
  filter: FeedFilter;
  /** Scrolls with the list. */
  header: ReactNode;
  emptyState: ReactElement;
}

const getPostKey = (post: Post): string => post.id;
const getRowType = (post: Post): string => (post.photos.length > 0 ? 'photo' : post.kind);

/** A paged list of posts with all of its states. */
export function FeedList({ filter, header, emptyState }: FeedListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const feed = useFeed(filter);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isNew = useIsNewPost();
  const renderPost = useCallback<ListRenderItem<Post>>(
    ({ item }) => <PostRow post={item} isNew={isNew(item)} />,
    [isNew],
  );

  async function handleRefresh(): Promise<void> {
    if (!isOnline) return;
    setIsRefreshing(true);
    await feed.refresh();
    setIsRefreshing(false);
  }

  function renderFooter(): ReactNode {
    if (feed.isLoadMoreError) return <InlineError error={feed.error} onRetry={feed.loadMore} />;
    const isWaiting = feed.isLoadingMore || (!feed.isLoaded && !feed.error && isOnline);
    if (isWaiting) return feed.posts.length > 0 && <Skeleton shape="post" count={1} />;
    return (
      feed.isLastPageEmpty && (
        <Button label={t('feed.loadOlder')} variant="text" onPress={feed.loadMore} />
      )
    );
  }

  const hasRefreshError = !feed.isLoadMoreError && (feed.isLoaded || feed.posts.length > 0);
  return (
    <List
      aria-label={t('feed.posts')}
      data={feed.posts}
      renderItem={renderPost}
      keyExtractor={getPostKey}
      getItemType={getRowType}
      contentContainerStyle={styles.content}
      onEndReached={feed.isLastPageEmpty ? undefined : feed.loadMore}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surfaceRaised}
          onRefresh={handleRefresh}
        />
      }
      ListHeaderComponent={
        <>
          {header}
          {hasRefreshError && <InlineError error={feed.error} onRetry={feed.refresh} />}
        </>
      }
      ListEmptyComponent={
        feed.isLoaded && !feed.isLoadingMore ? (
          feed.isLastPageEmpty ? null : (
            emptyState
          )
        ) : (
          <PendingState error={feed.error} onRetry={feed.refresh} shape="post" />
        )
      }
      ListFooterComponent={<>{renderFooter()}</>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
