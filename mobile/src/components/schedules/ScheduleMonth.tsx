import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { parseMonth } from '@streamside/domain/dates/month';
import { listLocalDates } from '@streamside/domain/dates/week';
import { isEditableDate } from '@streamside/domain/schedules/reading';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useToday } from '@/hooks/core/useClock';
import type { Readings, ScheduledReading } from '@/hooks/schedules/useReadings';

import { ReadingSheet } from './ReadingSheet';
import { ScheduleRow } from './ScheduleRow';
import { Badge } from '../ui/Badge';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { List } from '../ui/List';
import { PendingState } from '../ui/LoadStates';

interface ScheduleMonthProps {
  groupId: string;
  month: string;
  schedule: Readings;
  canEdit: boolean;
}

// Today is in view, with the day or two that the user may have missed.
const EARLIER_ROW_COUNT = 2;

/** Every day of `month`. A day opens its reading; for a leader, an empty one opens the editor. */
export function ScheduleMonth({
  groupId,
  month,
  schedule,
  canEdit,
}: ScheduleMonthProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const [sheet, setSheet] = useState({ date: today, isOpen: false });
  const { readings, isLoaded, error, retry } = schedule;
  const dates = listLocalDates(`${month}-01`, getDaysInMonth(parseMonth(month)));
  const findReading = (date: string): ScheduledReading | undefined =>
    readings.find((reading) => reading.date === date);
  const getEditHandler = (date: string): (() => void) | undefined =>
    canEdit && isEditableDate(date, today)
      ? () => navigation.navigate('ReadingDay', { groupId, date })
      : undefined;

  function renderDay(date: string): ReactElement {
    const reading = findReading(date);
    const onPress = reading ? () => setSheet({ date, isOpen: true }) : getEditHandler(date);
    const icon = onPress && (
      <Icon name={reading ? 'chevron-forward' : 'add'} size={18} color="textSecondary" />
    );
    return (
      <ScheduleRow
        date={date}
        passageRefs={reading?.passageRefs ?? []}
        subtitle={reading?.title}
        trailing={date === today ? <Badge label={t('dates.today')} /> : icon}
        onPress={onPress}
      />
    );
  }

  if (!isLoaded) return <PendingState error={error} onRetry={retry} />;
  if (readings.length === 0 && !canEdit) {
    return <EmptyState title={t('schedules.emptyTitle')} message={t('schedules.emptyMessage')} />;
  }
  const sheetReading = findReading(sheet.date);
  return (
    <>
      <List
        data={dates}
        keyExtractor={(date) => date}
        renderItem={({ item }) => renderDay(item)}
        initialScrollIndex={Math.max(0, dates.indexOf(today) - EARLIER_ROW_COUNT)}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.content}
      />
      {sheetReading && (
        <ReadingSheet
          isOpen={sheet.isOpen}
          reading={sheetReading}
          onEdit={getEditHandler(sheet.date)}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xxl },
});
