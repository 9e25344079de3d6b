import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { REPORT_REASONS, type ReportReason } from '@streamside/domain/moderation/report';

import { SPACING } from '@/constants/layout';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { RowCard } from '../ui/RowCard';
import { Touchable } from '../ui/Touchable';

interface ReasonPickerProps {
  selectedReason: ReportReason | null;
  onSelect(reason: ReportReason): void;
}

export function ReasonPicker({ selectedReason, onSelect }: ReasonPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.picker}>
      <AppText variant="secondary" weight="semibold">
        {t('moderation.report.reason')}
      </AppText>
      <RowCard role="radiogroup" aria-label={t('moderation.report.reason')}>
        {REPORT_REASONS.map((reason) => {
          const isSelected = reason === selectedReason;
          return (
            <Touchable
              key={reason}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(reason)}
              style={styles.option}
            >
              <AppText weight={isSelected ? 'semibold' : 'regular'} style={styles.label}>
                {t(`moderation.reasons.${reason}`)}
              </AppText>
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                color={isSelected ? 'accent' : 'textSecondary'}
              />
            </Touchable>
          );
        })}
      </RowCard>
      {selectedReason === 'danger' && (
        <Notice icon="call-outline" tone="warning" message={t('moderation.report.emergency')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  label: { flex: 1 },
});
