import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { NotificationGroup } from '@streamside/domain/notifications/notificationGroups';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useNotificationList } from '@/hooks/notifications/useNotificationList';

import { NotificationRow } from './NotificationRow';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { InlineError, PendingState } from '../ui/LoadStates';

const getGroupKey = ({ key }: NotificationGroup): string => key;

export function NotificationList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { groups, hasMore, isLoadingMore, error, retry, loadMore } = useNotificationList();
  if (!groups) return <PendingState error={error} onRetry={retry} />;

  const renderGroup = ({ item: group, index }: ListRenderItemInfo<NotificationGroup>) => (
    <>
      {group.isNew !== groups[index - 1]?.isNew && (
        <AppText role="heading" variant="subheading" weight="bold" style={styles.section}>
          {t(group.isNew ? 'notifications.sections.new' : 'notifications.sections.earlier')}
        </AppText>
      )}
      <NotificationRow group={group} />
    </>
  );

  return (
    <>
      <InlineError error={error} onRetry={retry} />
      <List
        data={groups}
        renderItem={renderGroup}
        keyExtractor={getGroupKey}

        ListEmptyComponent={
          <EmptyState
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
            actions={[
              {
                label: t('notifications.empty.action'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Feed' }),
              },
            ]}
          />
        }
        ListFooterComponent={
          // Reactions share rows, so filling the screen would read far back at every visit.
          hasMore && isOnline && !error ? (
            <Button
              label={t('notifications.showOlder')}
              variant="text"
              isBusy={isLoadingMore}
              onPress={loadMore}
              style={styles.footer}
            />
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  footer: { margin: SPACING.md },
});
