import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { listHighlightRuns } from '@streamside/domain/scripture/highlight';

import { HighlightRow } from '@/components/scripture/HighlightRow';
import { Caption } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { InlineError, PendingState } from '@/components/ui/LoadStates';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useSession } from '@/hooks/core/appContexts';
import type { ScreenProps } from '@/types/routes';

export function HighlightsScreen({ navigation }: ScreenProps<'Highlights'>): ReactElement {
  const { t } = useTranslation();
  const { highlightsByVerse, mirror } = useSession().scripture.highlights;
  const highlights = useStore(highlightsByVerse);
  const { isComplete, syncError } = useStore(mirror.status);
  const runs = useMemo(() => listHighlightRuns(highlights), [highlights]);
  useEffect(() => void mirror.syncRecords(), [mirror]);

  const emptyState = isComplete ? (
    <EmptyState
      title={t('reader.highlights.emptyTitle')}
      message={t('reader.highlights.emptyMessage')}
      actions={[{ label: t('reader.highlights.keepReading'), onPress: navigation.goBack }]}
    />
  ) : (
    <PendingState error={syncError} onRetry={mirror.syncRecords} />
  );

  return (
    <Screen>
      <StackHeader
        title={t('reader.highlights.title')}
        subtitle={<Caption>{t('common.onlyMe')}</Caption>}
      />
      <OfflineBanner />
      {runs.length > 0 && <InlineError error={syncError} onRetry={mirror.syncRecords} />}
      <List
        data={runs}
        keyExtractor={({ passageRef, passageLocale }) => `${passageRef}:${passageLocale}`}
        renderItem={({ item }) => <HighlightRow run={item} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={emptyState}
        contentContainerStyle={runs.length > 0 ? styles.list : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xl },
});
