import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useIosAnnouncement } from '@/hooks/core/useIosAnnouncement';
import { describeLengthError } from '@/i18n/lengthText';

import { AppText } from './AppText';

const COUNTER_THRESHOLD = 0.8;

interface FieldMessageProps {
  errorMessage?: string;
  /** With `maxLength`, shows a counter near the limit and an error past it. */
  text?: string;
  maxLength?: number;
}

/** The line under a field. Renders nothing while there is nothing to say. */
export function FieldMessage({
  errorMessage,
  text = '',
  maxLength = Infinity,
}: FieldMessageProps): ReactElement | null {
  const { t } = useTranslation();
  const { length } = text.trim();
  const message = errorMessage ?? describeLengthError(text, 0, maxLength);
  const hasCounter = length >= maxLength * COUNTER_THRESHOLD;
  useIosAnnouncement(message);
  if (!message && !hasCounter) return null;

  return (
    <View style={styles.row}>
      <View style={styles.message}>
        {message && (
          <AppText role="alert" accessibilityLiveRegion="polite" variant="secondary" color="danger">
            {message}
          </AppText>
        )}
      </View>
      {hasCounter && (
        <AppText variant="caption" color={length > maxLength ? 'danger' : 'textSecondary'}>
          {t('common.characterCount', { length, maxLength })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  message: { flex: 1 },
});
