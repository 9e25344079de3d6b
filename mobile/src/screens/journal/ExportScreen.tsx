import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EXPORT_FORMATS, type ExportFormat } from '@streamside/domain/journal/journalExport';
import { ALL_TIME } from '@streamside/domain/journal/period';

import { FormatOption } from '@/components/journal/FormatOption';
import { PeriodPicker } from '@/components/journal/PeriodPicker';
import { CountCard } from '@/components/ui/CountCard';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconCaption } from '@/components/ui/IconCaption';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/layout';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useExport } from '@/hooks/journal/useExport';
import { useWritingCounts } from '@/hooks/journal/useWritingCounts';

const PRINTED_SECTIONS = ['posts', 'notes'] as const;

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [selectedFormat, setSelectedFormat] = useState<ExportFormat>('pdf');
  const [period, setPeriod] = useState(ALL_TIME);
  const isPdf = selectedFormat === 'pdf';
  const counts = useWritingCounts(isPdf ? period : ALL_TIME);
  const isEmptyPeriod = isPdf && counts.isComplete && counts.posts + counts.notes === 0;
  const sections = isPdf ? PRINTED_SECTIONS : ([...PRINTED_SECTIONS, 'drafts'] as const);
  const { run, isPending, errorMessage, photoProgress } = useExport();

  return (
    <FormScreen
      title={t('journal.export.title')}
      message={t('journal.export.message')}
      errorMessage={isEmptyPeriod ? t('entry.period.empty') : errorMessage}
      submit={{
        label: photoProgress
          ? t('journal.export.photoProgress', { ...photoProgress })
          : t('journal.export.action'),
        icon: photoProgress ? 'images-outline' : 'share-outline',
        // The spinner would hide the progress.
        isBusy: isPending && !photoProgress,
        isDisabled: isEmptyPeriod,
        onPress: () => run(selectedFormat, period),
      }}
    >
      {!isOnline && (
        <Notice
          icon="cloud-offline-outline"
          tone="warning"
          title={t('common.offline')}
          message={t('journal.export.offline')}
        />
      )}
      <CountCard
        counts={sections.map((section) => ({
          label: t(`journal.export.sections.${section}`),
          count: counts[section],
        }))}
      />
      <View role="group" aria-label={t('journal.export.format')} style={styles.formats}>
        {EXPORT_FORMATS.map((format) => (
          <View key={format} style={styles.formats}>
            <FormatOption
              format={format}
              isSelected={format === selectedFormat}
              isDisabled={isPending}
              onSelect={setSelectedFormat}
            />
            {format === 'pdf' && isPdf && <PeriodPicker period={period} onChange={setPeriod} />}
          </View>
        ))}
      </View>
      <IconCaption icon="lock-closed" text={t('journal.export.privacy')} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  formats: { gap: SPACING.sm },
});
