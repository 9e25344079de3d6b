import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { FollowButton } from '@/components/profiles/FollowButton';
import { PersonRow } from '@/components/profiles/PersonRow';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { InlineError, PendingState } from '@/components/ui/LoadStates';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { SCREEN_GUTTER } from '@/constants/layout';
import { useSession } from '@/hooks/core/appContexts';
import type { LoadState } from '@/hooks/core/useLiveQuery';
import { useVisibleUserIds } from '@/hooks/moderation/useVisibility';
import { useFollowerIds } from '@/hooks/profiles/useFollow';
import { useFolloweeListener } from '@/hooks/profiles/useFolloweeIds';

interface FollowListProps extends LoadState {
  list: 'followers' | 'followees';
  /** Undefined while loading. */
  userIds: string[] | undefined;
  onEndReached?(): void;
}

function FollowList({ list, userIds, error, retry, onEndReached }: FollowListProps): ReactElement {
  const { t } = useTranslation();
  const visibleUserIds = useVisibleUserIds(userIds ?? []);
  return (
    <Screen>
      <StackHeader title={t(`profiles.lists.${list}.title`)} />
      <OfflineBanner />
      {userIds ? (
        <>
          <InlineError error={error} onRetry={retry} />
          <List
            data={visibleUserIds}
            keyExtractor={(userId) => userId}
            renderItem={({ item: userId }) => (
              <PersonRow userId={userId}>
                <FollowButton key={userId} userId={userId} size="small" />
              </PersonRow>
            )}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              <EmptyState
                title={t(`profiles.lists.${list}.emptyTitle`)}
                message={t(`profiles.lists.${list}.emptyMessage`)}
              />
            }
            onEndReached={onEndReached}
            contentContainerStyle={styles.list}
          />
        </>
      ) : (
        <PendingState error={error} onRetry={retry} />
      )}
    </Screen>
  );
}

export function FollowersScreen(): ReactElement {
  const { items, error, retry, loadMore } = useFollowerIds();
  return (
    <FollowList
      list="followers"
      userIds={items}
      error={error}
      retry={retry}
      onEndReached={loadMore}
    />
  );
}

/** An unfollowed user stays listed until the screen closes, so that a mistaken tap can be undone. */
export function FolloweesScreen(): ReactElement {
  const { followeeIds } = useSession();
  useFolloweeListener();
  const { data, error } = useStore(followeeIds.state);
  const [initialIds] = useState(data ?? []);
  const userIds = data && [...new Set([...initialIds, ...data])];
  return <FollowList list="followees" userIds={userIds} error={error} retry={followeeIds.retry} />;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_GUTTER },
});
