import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { parseLocalDate } from '@streamside/domain/dates/localDate';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useScaledWidth } from '@/hooks/core/useTextScale';
import { formatDate } from '@/i18n/dateText';
import { formatPassageRefs, formatScheduleDate } from '@/i18n/scheduleText';

import { AppText, Caption } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface ScheduleRowProps {
  date: string;
  passageRefs: string[];
  subtitle?: string;
  isSubtitleError?: boolean;
  trailing?: ReactNode;
  onPress?(): void;
}

/** One day of a schedule or of a preview. */
export function ScheduleRow({
  date,
  passageRefs,
  subtitle,
  isSubtitleError,
  trailing,
  onPress,
}: ScheduleRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const day = parseLocalDate(date);
  const hasReading = passageRefs.length > 0;
  const title = hasReading ? formatPassageRefs(passageRefs) : t('schedules.noReading');
  const content = (
    <>
      <View style={[styles.tile, { width: useScaledWidth(SIZE.touchTarget) }]}>
        <AppText variant="label" weight="bold">
          {day.getDate()}
        </AppText>
        <Caption numberOfLines={1}>{formatDate(day, 'shortWeekday')}</Caption>
      </View>
      <View style={styles.texts}>
        <AppText
          variant={hasReading ? 'label' : 'body'}
          color={hasReading ? 'text' : 'textSecondary'}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color={isSubtitleError ? 'danger' : 'textSecondary'}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
  const label = [formatScheduleDate(date), title, subtitle].filter(Boolean).join(', ');
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  tile: {
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
