import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { usePassageActions } from '@/hooks/schedules/usePassageActions';
import type { ScheduledReading } from '@/hooks/schedules/useReadings';

import { Button } from '../ui/Button';

/** Read and Meditate, for a day of any date. A meditation counts for the day that it is written. */
export function ReadingButtons({ reading }: { reading: ScheduledReading }): ReactElement {
  const { t } = useTranslation();
  const { openReader, openComposer } = usePassageActions(reading.passageRefs, reading.groupId);
  return (
    <View style={styles.row}>
      <Button label={t('scripture.read')} variant="outline" size="small" onPress={openReader} />
      <Button
        label={t('scripture.today.meditate')}
        variant="accent"
        size="small"
        onPress={openComposer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
