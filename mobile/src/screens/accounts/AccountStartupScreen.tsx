import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { CenteredScreen } from '@/components/ui/Screen';
import { useAppStore, useTheme } from '@/hooks/core/appContexts';
import { describeError } from '@/hooks/core/describeError';
import { useAction } from '@/hooks/core/useAction';
import { useIsOnline } from '@/hooks/core/useIsOnline';

interface AccountStartupScreenProps {
  error: Error | null;
  onRetry(): void;
}

/** Shown after sign-in, until the account's settings have been read. */
export function AccountStartupScreen({ error, onRetry }: AccountStartupScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const signOut = useAction(useAppStore().signOut, { worksOffline: true });

  return (
    <CenteredScreen>
      {error || !isOnline ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('setup.startFailed')}
          message={describeError(error)}
          actions={[
            { label: t('common.retry'), onPress: onRetry },
            { label: t('setup.signOut'), onPress: signOut.run },
          ]}
        />
      ) : (
        <ActivityIndicator
          size="large"
          color={colors.accent}
          accessibilityLabel={t('common.loading')}
        />
      )}
    </CenteredScreen>
  );
}
