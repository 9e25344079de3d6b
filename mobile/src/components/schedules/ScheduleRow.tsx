import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { formatPassageRefs, formatScheduleDate } from '@/i18n/scheduleText';

import { DateTile } from './DateTile';
import { AppText } from '../ui/AppText';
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
  const hasReading = passageRefs.length > 0;
  const title = hasReading ? formatPassageRefs(passageRefs) : t('schedules.noReading');
  const content = (
    <>
      <DateTile date={date} />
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  texts: { flex: 1 },
});
