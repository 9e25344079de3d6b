import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { ScheduledReading } from '@/hooks/schedules/useReadings';
import { formatPassageRefs, formatScheduleDate } from '@/i18n/scheduleText';

import { ReadingButtons } from './ReadingButtons';
import { AppText, Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface ReadingSheetProps {
  isOpen: boolean;
  reading: ScheduledReading;
  /** Left out for a user who cannot edit the schedule. */
  onEdit?(): void;
  onClose(): void;
}

export function ReadingSheet({
  isOpen,
  reading,
  onEdit,
  onClose,
}: ReadingSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={formatPassageRefs(reading.passageRefs)} onClose={onClose}>
      <View style={styles.content}>
        <Caption weight="semibold">{formatScheduleDate(reading.date)}</Caption>
        {reading.title !== '' && <AppText variant="scripture">{reading.title}</AppText>}
        {reading.question !== '' && <AppText color="textSecondary">{reading.question}</AppText>}
        <View style={styles.actions}>
          <ReadingButtons reading={reading} />
          {onEdit && (
            <Button
              label={t('common.edit')}
              icon="create-outline"
              variant="outline"
              size="small"
              onPress={onEdit}
            />
          )}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
});
