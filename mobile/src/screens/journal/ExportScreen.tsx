import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EXPORT_FORMATS, type ExportFormat } from '@streamside/domain/journal/journalExport';

import { FormatOption } from '@/components/journal/FormatOption';
import { WritingCounts } from '@/components/journal/WritingCounts';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconCaption } from '@/components/ui/IconCaption';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/layout';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useExport } from '@/hooks/journal/useExport';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [selectedFormat, setSelectedFormat] = useState<ExportFormat>('markdown');
  const { run, isPending, errorMessage, photoProgress } = useExport();

  return (
    <FormScreen
      title={t('journal.export.title')}
      message={t('journal.export.message')}
      errorMessage={errorMessage}
      submit={{
        label: photoProgress
          ? t('journal.export.photoProgress', { ...photoProgress })
          : t('journal.export.action'),
        icon: photoProgress ? 'images-outline' : 'share-outline',
        // The spinner would hide the progress.
        isBusy: isPending && !photoProgress,
        onPress: () => run(selectedFormat),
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
      <WritingCounts />
      <View role="radiogroup" aria-label={t('journal.export.format')} style={styles.formats}>
        {EXPORT_FORMATS.map((format) => (
          <FormatOption
            key={format}
            format={format}
            isSelected={format === selectedFormat}
            isDisabled={isPending}
            onSelect={setSelectedFormat}
          />
        ))}
      </View>
      <IconCaption icon="lock-closed" text={t('journal.export.privacy')} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  formats: { gap: SPACING.sm },
});
