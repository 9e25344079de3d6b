import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DAYS_PER_WEEK } from '@streamside/domain/dates/week';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useToday } from '@/hooks/core/useClock';
import { formatScheduleDate, formatWeekdayInitial } from '@/i18n/scheduleText';

import { Caption } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const MARK_HEIGHT = 28;

interface WeekMarksProps {
  dates: string[];
  name: string;
  /** Undefined while the week is not known. */
  postIdsByDate: Record<string, string> | undefined;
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
            <View key={date} aria-hidden style={styles.cell}>
              <View style={[styles.mark, isUnshared && styles.unshared]}>
                <Caption
                  color={date === today ? 'accent' : 'textSecondary'}
                  weight={date === today ? 'bold' : 'regular'}
                  maxFontSizeMultiplier={1.2}
                >
                  {formatWeekdayInitial(date)}
                </Caption>
              </View>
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
              <Icon name="checkmark" size={16} color="onAccent" />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // On a 320-point screen it reaches into the gutters, so that each day stays a full touch target.
  row: {
    width: '100%',
    minWidth: DAYS_PER_WEEK * SIZE.touchTarget,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  cell: { flex: 1, minHeight: SIZE.touchTarget, justifyContent: 'center' },
  mark: {
    minHeight: MARK_HEIGHT,
    marginHorizontal: SPACING.xs / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
    borderWidth: 1,
    borderColor: colors.border,
  },
  unshared: { borderColor: colors.surface, backgroundColor: colors.surface },
  shared: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
