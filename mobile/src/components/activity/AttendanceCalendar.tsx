import { createContext, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { getMonth, parseMonth } from '@streamside/domain/dates/month';

import { SPACING } from '@/constants/layout';
import type { ActivityRecord } from '@/hooks/activity/useActivity';
import { formatDate } from '@/i18n/dateText';

import { HeatmapDay } from './HeatmapDay';
import { AppText, Caption } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

// The calendar builds its styles only at mount and memoizes its days. So it draws nothing of its
// own here, and each day takes the theme, the language and the data from context.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const ActivityContext = createContext<ActivityRecord | null>(null);

function CalendarDay({ date }: { date?: DateData }): ReactElement | null {
  const activity = use(ActivityContext);
  return activity && date ? <HeatmapDay localDate={date.dateString} activity={activity} /> : null;
}

function WeekdayHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.weekdays}>
      {t('activity.weekdayInitials', { returnObjects: true }).map((initial, index) => (
        <Caption key={index} isCentered style={styles.fill}>
          {initial}
        </Caption>
      ))}
    </View>
  );
}

interface AttendanceCalendarProps {
  activity: ActivityRecord;
  /** `yyyy-MM`. */
  month: string;
  onMoveMonth(monthDelta: number): void;
}

export function AttendanceCalendar({
  activity,
  month,
  onMoveMonth,
}: AttendanceCalendarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="subheading"
          accessibilityLiveRegion="polite"
          style={styles.fill}
        >
          {formatDate(parseMonth(month), 'monthYear')}
        </AppText>
        <IconButton
          icon="chevron-back"
          size={20}
          label={t('activity.previousMonth')}
          onPress={() => onMoveMonth(-1)}
        />
        <IconButton
          icon="chevron-forward"
          size={20}
          label={t('activity.nextMonth')}
          isDisabled={month >= getMonth(activity.today)}
          onPress={() => onMoveMonth(1)}
        />
      </View>
      <ActivityContext value={activity}>
        <Calendar
          key={month}
          current={`${month}-01`}
          hideExtraDays
          customHeader={WeekdayHeader}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
          style={styles.calendar}
        />
      </ActivityContext>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  fill: { flex: 1 },
  weekdays: { flexDirection: 'row', paddingBottom: SPACING.xs },
  calendar: { paddingLeft: 0, paddingRight: 0, marginHorizontal: -3 },
});
