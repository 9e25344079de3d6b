import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { createMonthReview, listReviewMonths } from '@streamside/domain/activity/review';
import { getMonth, parseMonth } from '@streamside/domain/dates/month';

import { IncompleteNotice } from '@/components/activity/IncompleteNotice';
import { ReviewSections } from '@/components/activity/ReviewSections';
import { MonthPicker } from '@/components/journal/MonthPicker';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useToday } from '@/hooks/core/useClock';
import { useOwnPosts } from '@/hooks/posts/useOwnPosts';
import { formatDate } from '@/i18n/dateText';
import type { ScreenProps } from '@/types/routes';

export function MonthReviewScreen({ navigation, route }: ScreenProps<'MonthReview'>): ReactElement {
  const { t } = useTranslation();
  const { month } = route.params;
  const ownPosts = useOwnPosts(({ publishedPosts }) => publishedPosts);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isCurrentMonth = getMonth(useToday()) === month;
  const months = listReviewMonths(ownPosts);
  const writeAction = {
    label: t('journal.empty.action'),
    onPress: () => navigation.navigate('MeditationComposer'),
  };

  function showMonth(nextMonth: string): void {
    setIsPickerOpen(false);
    navigation.setParams({ month: nextMonth });
  }

  return (
    <Screen>
      <StackHeader
        title={t('review.month.title')}
        trailing={
          months.length > 0 && (
            <IconButton
              icon="calendar-outline"
              label={t('journal.chooseMonth')}
              onPress={() => setIsPickerOpen(true)}
            />
          )
        }
      />
      <OfflineBanner />
      <ScrollView key={month} contentContainerStyle={styles.content}>
        <AppText role="heading" variant="title" style={styles.title}>
          {formatDate(parseMonth(month), 'monthYear')}
        </AppText>
        <IncompleteNotice />
        {months.includes(month) ? (
          <ReviewSections review={createMonthReview(ownPosts, month)} />
        ) : (
          <EmptyState
            title={t('review.month.empty')}
            message={t('review.month.emptyMessage')}
            actions={isCurrentMonth ? [writeAction] : []}
          />
        )}
      </ScrollView>
      <MonthPicker
        selectedMonth={isPickerOpen ? month : null}
        listMonths={() => [...months, month].sort().reverse()}
        onSelect={showMonth}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xxxl },
  title: { paddingBottom: SPACING.md },
});
