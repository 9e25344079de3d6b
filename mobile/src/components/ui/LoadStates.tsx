import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { describeError } from '@/hooks/core/describeError';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useIsOnline } from '@/hooks/core/useIsOnline';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton, type SkeletonProps } from './Skeleton';

interface LoadErrorProps {
  error: unknown;
  onRetry(): void;
}

/** Stands in for content that has no data yet: the skeleton, the offline state or the error. */
export function PendingState({
  error,
  onRetry,
  ...skeletonProps
}: LoadErrorProps & Partial<SkeletonProps>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && !error) return <Skeleton shape="row" {...skeletonProps} />;
  return (
    <EmptyState
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title={t('common.loadFailed')}
      message={describeError(error)}
      actions={isOnline ? [{ label: t('common.retry'), onPress: onRetry }] : []}
    />
  );
}

/** A failed refresh, beside content that stays. Offline, the banner already says why. */
export function InlineError({ error, onRetry }: LoadErrorProps): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsOnline() || !error) return null;
  return (
    <Notice
      icon="alert-circle-outline"
      tone="danger"
      message={describeError(error)}
      action={<Button label={t('common.retry')} variant="outline" size="small" onPress={onRetry} />}
      style={styles.inlineError}
    />
  );
}

/** For content that was deleted or is no longer visible to the user. */
export function UnavailableState(props: { title: string; message?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="eye-off-outline"
      actions={[{ label: t('common.goBack'), onPress: navigation.goBack }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  inlineError: { marginHorizontal: SCREEN_GUTTER, marginVertical: SPACING.md },
});
