import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SIZE } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useToday } from '@/hooks/core/useClock';
import { formatScheduleDate, formatWeekdayInitial } from '@/i18n/scheduleText';

import { Caption } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const MARK_SIZE = 24;
const CELL_WIDTH = 28;

interface WeekProps {
  dates: string[];
  /** Spreads the days over the whole row. */
  isWide: boolean;
}

interface WeekMarksProps extends WeekProps {
  name: string;
  /** Undefined while the week is not known. */
  postIdsByDate: Record<string, string> | undefined;
}

export function WeekdayLabels({ dates, isWide }: WeekProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  return (
    <View aria-hidden style={[styles.row, !isWide && styles.trailing]}>
      {dates.map((date) => (
        <Caption
          key={date}
          color={date === today ? 'accent' : 'textSecondary'}
          weight={date === today ? 'bold' : 'regular'}
          isCentered
          style={isWide ? styles.wideCell : styles.cell}
        >
          {formatWeekdayInitial(date)}
        </Caption>
      ))}
    </View>
  );
}

/** One member's week. A day on which they shared opens that post. */
export function WeekMarks({ dates, isWide, name, postIdsByDate }: WeekMarksProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const today = useToday();
  const cellStyle = [styles.target, isWide ? styles.wideCell : styles.cell];

  return (
    <View style={styles.row}>
      {dates.map((date) => {
        const postId = postIdsByDate?.[date];
        if (!postId) {
          const isUnshared = postIdsByDate !== undefined && date <= today;
          return (
            <View key={date} style={cellStyle}>
              <View style={[styles.mark, isUnshared && styles.unshared]} />
            </View>
          );
        }
        return (
          <Touchable
            key={date}
            aria-label={t('schedules.marks.label', { name, date: formatScheduleDate(date) })}
            onPress={() => navigation.navigate('PostDetail', { postId })}
            style={cellStyle}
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
  row: { flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end' },
  cell: { width: CELL_WIDTH },
  wideCell: { flex: 1 },
  target: { minHeight: SIZE.touchTarget, alignItems: 'center', justifyContent: 'center' },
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
