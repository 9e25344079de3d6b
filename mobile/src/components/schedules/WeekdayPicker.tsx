import type { ReactElement } from 'react';
import { View } from 'react-native';

import { parseLocalDate } from '@streamside/domain/dates/localDate';
import { DAYS_PER_WEEK, getWeekStart, listLocalDates } from '@streamside/domain/dates/week';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useToday } from '@/hooks/core/useClock';
import { formatDate } from '@/i18n/dateText';
import { formatWeekdayInitial } from '@/i18n/scheduleText';

import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface WeekdayPickerProps {
  /** 0 is Sunday. */
  weekdays: number[];
  onChange(weekdays: number[]): void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactElement {
  const styles = useStyles();
  const dates = listLocalDates(getWeekStart(useToday()), DAYS_PER_WEEK);
  return (
    <View style={styles.row}>
      {dates.map((date, weekday) => {
        const isSelected = weekdays.includes(weekday);
        const otherWeekdays = weekdays.filter((other) => other !== weekday);
        return (
          <Touchable
            key={date}
            role="checkbox"
            aria-label={formatDate(parseLocalDate(date), 'weekday')}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? otherWeekdays : [...weekdays, weekday])}
            style={[styles.day, isSelected && styles.selected]}
          >
            <AppText
              variant="secondary"
              weight="semibold"
              color={isSelected ? 'accent' : 'textSecondary'}
            >
              {formatWeekdayInitial(date)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.xs },
  day: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
}));
