import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { REPORT_REASONS, type ReportReason } from '@streamside/domain/moderation/report';

import { SPACING } from '@/constants/layout';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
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
      <Card role="radiogroup" aria-label={t('moderation.report.reason')} style={styles.card}>
        {REPORT_REASONS.map((reason, index) => {
          const isSelected = reason === selectedReason;
          return (
            <Fragment key={reason}>
              {index > 0 && <Divider />}
              <Touchable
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
            </Fragment>
          );
        })}
      </Card>
      {selectedReason === 'danger' && (
        <Notice icon="call-outline" tone="warning" message={t('moderation.report.emergency')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
  card: { paddingVertical: 0 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  label: { flex: 1 },
});
