import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useToday } from '@/hooks/core/useClock';
import { formatScheduleDate, formatWeekdayInitial } from '@/i18n/scheduleText';

import { Caption } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const MARK_SIZE = 28;

interface WeekMarksProps {
  dates: string[];
  name: string;
  /** Undefined while the week is not known. */
  postIdsByDate: Record<string, string> | undefined;
}

export function WeekdayLabels({ dates }: { dates: string[] }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  return (
    <View aria-hidden style={styles.row}>
      {dates.map((date) => (
        <Caption
          key={date}
          color={date === today ? 'accent' : 'textSecondary'}
          weight={date === today ? 'bold' : 'regular'}
          isCentered
          style={styles.label}
        >
          {formatWeekdayInitial(date)}
        </Caption>
      ))}
    </View>
  );
}

/** One member's week. A day on which they shared opens that post. */
export function WeekMarks({ dates, name, postIdsByDate }: WeekMarksProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const today = useToday();

  return (
    <View style={styles.row}>
      {dates.map((date) => {
        const postId = postIdsByDate?.[date];
        if (!postId) {
          const isUnshared = postIdsByDate !== undefined && date <= today;
          return (
            <View key={date} style={styles.cell}>
              <View style={[styles.mark, isUnshared && styles.unshared]} />
            </View>
          );
        }
        return (
          <Touchable
            key={date}
            aria-label={t('schedules.marks.label', { name, date: formatScheduleDate(date) })}
            onPress={() => navigation.navigate('PostDetail', { postId })}
            style={styles.cell}
          >
            <View style={[styles.mark, styles.shared]}>
              <Icon name="checkmark" size={14} color="onAccent" />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // It reaches into the gutters, so that a cell is a full touch target on a 320-point screen.
  row: { flexDirection: 'row', marginHorizontal: -SPACING.lg },
  label: { flex: 1 },
  cell: { flex: 1, minHeight: SIZE.touchTarget, alignItems: 'center', justifyContent: 'center' },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
    borderWidth: 1,
    borderColor: colors.border,
  },
  unshared: { borderColor: colors.surface, backgroundColor: colors.surface },
  shared: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
