import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { BlockedUserRow } from '@/components/moderation/BlockedUserRow';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { PendingState } from '@/components/ui/LoadStates';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useSession } from '@/hooks/core/appContexts';

function BlockedUserList(): ReactElement {
  const { t } = useTranslation();
  const { blockedUserIds } = useSession();
  const { data: userIds, error } = useStore(blockedUserIds.state);

  if (!userIds) return <PendingState error={error} onRetry={blockedUserIds.retry} />;
  if (userIds.length === 0) {
    return (
      <EmptyState
        title={t('moderation.blockedUsers.emptyTitle')}
        message={t('moderation.blockedUsers.emptyMessage')}
      />
    );
  }
  return (
    <List
      data={userIds}
      keyExtractor={(userId) => userId}
      // The key keeps a recycled row from inheriting another user's busy state.
      renderItem={({ item }) => <BlockedUserRow key={item} userId={item} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <AppText variant="secondary" color="textSecondary" style={styles.message}>
          {t('moderation.blockedUsers.message')}
        </AppText>
      }
      contentContainerStyle={styles.list}
    />
  );
}

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('moderation.blockedUsers.title')} />
      <OfflineBanner />
      <BlockedUserList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_GUTTER },
  message: { paddingBottom: SPACING.sm },
});
