import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { parseLocalDate } from '@streamside/domain/dates/localDate';

import { RADIUS, SIZE } from '@/constants/layout';
import type { ActivityRecord } from '@/hooks/activity/useActivity';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { formatDate } from '@/i18n/dateText';

import { AppText } from '../ui/AppText';
import { addPressedStyle } from '../ui/Touchable';

const FULL_INTENSITY_COUNT = 3;

interface HeatmapDayProps {
  localDate: string;
  activity: ActivityRecord;
}

export function HeatmapDay({ localDate, activity }: HeatmapDayProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const date = parseLocalDate(localDate);
  const recordCount = activity.recordCountsByDate.get(localDate);
  const isAttended = recordCount !== undefined;
  const intensity = isAttended ? Math.min(Math.max(recordCount, 1), FULL_INTENSITY_COUNT) : 0;
  const dateLabel = formatDate(date, 'weekdayFullDate');
  const attendedColor = intensity === FULL_INTENSITY_COUNT ? 'onAccent' : 'text';

  // A day to come is disabled but not dimmed, so that its date stays legible.
  return (
    <Pressable
      role="button"
      aria-label={isAttended ? t('activity.dayAttended', { date: dateLabel }) : dateLabel}
      disabled={!isAttended && localDate > activity.today}
      onPress={() => navigation.navigate('DayDetail', { localDate })}
      style={addPressedStyle([styles.day, localDate === activity.today && styles.today])}
    >
      <View style={[styles.cell, [null, styles.light, styles.medium, styles.full][intensity]]}>
        <AppText
          variant="secondary"
          weight={isAttended ? 'semibold' : 'regular'}
          color={isAttended ? attendedColor : 'textSecondary'}
          maxFontSizeMultiplier={1.3}
        >
          {date.getDate()}
        </AppText>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: {
    alignSelf: 'stretch',
    height: SIZE.touchTarget,
    padding: 1.5,
    borderWidth: 1.5,
    borderColor: colors.background,
    borderRadius: RADIUS.tile + 3,
  },
  today: { borderColor: colors.accent },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.tile },
  // The suffix is the alpha of an eight-digit hex color.
  light: { backgroundColor: `${colors.accent}38` },
  medium: { backgroundColor: `${colors.accent}70` },
  full: { backgroundColor: colors.accent },
}));
