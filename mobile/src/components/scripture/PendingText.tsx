import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { describeError } from '@/hooks/core/describeError';
import { useIsOnline } from '@/hooks/core/useIsOnline';

import { TextSkeleton } from './TextSkeleton';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

interface PendingTextProps {
  /** The server has answered that there is no text. */
  isMissing: boolean;
  missingMessage?: string;
  offlineMessage?: string;
  error: Error | null;
  onRetry(): void;
}

/** Stands in for scripture inside a card: missing, offline, failed or loading. */
export function PendingText({
  isMissing,
  missingMessage,
  offlineMessage,
  error,
  onRetry,
}: PendingTextProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isMissing || !isOnline) {
    return (
      <AppText variant="secondary" color="textSecondary">
        {isMissing
          ? (missingMessage ?? t('scripture.textMissing'))
          : (offlineMessage ?? t('scripture.textOffline'))}
      </AppText>
    );
  }
  if (!error) return <TextSkeleton />;
  return (
    <View style={styles.error}>
      <AppText variant="secondary" color="textSecondary" style={styles.message}>
        {describeError(error)}
      </AppText>
      <Button label={t('common.retry')} variant="outline" size="small" onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flex: 1 },
});
