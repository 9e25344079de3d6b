import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReportCard } from '@/components/moderation/ReportCard';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { InlineError, PendingState, UnavailableState } from '@/components/ui/LoadStates';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useGroupReports } from '@/hooks/moderation/useGroupReports';
import type { ScreenProps } from '@/types/routes';

function ReportList({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const { ledGroup, data: reports, error, retry } = useGroupReports(groupId);

  if (!ledGroup) return <UnavailableState title={t('moderation.reports.leadersOnly')} />;
  if (!reports) return <PendingState error={error} onRetry={retry} shape="post" />;
  return (
    <>
      <InlineError error={error} onRetry={retry} />
      {reports.length === 0 ? (
        <EmptyState
          title={t('moderation.reports.emptyTitle')}
          message={t('moderation.reports.emptyMessage')}
        />
      ) : (
        <List
          data={reports}
          keyExtractor={({ id }) => id}
          // The key keeps a recycled card from inheriting another report's busy state.
          renderItem={({ item }) => <ReportCard key={item.id} group={ledGroup} report={item} />}
          ListHeaderComponent={
            <AppText variant="secondary" color="textSecondary" style={styles.message}>
              {t('moderation.reports.message')}
            </AppText>
          }
          contentContainerStyle={styles.list}
        />
      )}
    </>
  );
}

export function GroupReportsScreen({ route }: ScreenProps<'GroupReports'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('moderation.reports.title')} />
      <OfflineBanner />
      <ReportList groupId={route.params.groupId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_GUTTER },
  message: { paddingBottom: SPACING.lg },
});
