import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { CenteredScreen } from '@/components/ui/Screen';
import { useAppStore } from '@/hooks/core/appContexts';
import { useAction } from '@/hooks/core/useAction';

/** Replaces the app while its version is below the server's minimum. */
export function UpdateScreen(): ReactElement {
  const { t } = useTranslation();
  const { downloadUrl } = useAppStore().dependencies.operatorConfig;
  const openStore = useAction(openURL, { worksOffline: true });
  return (
    <CenteredScreen>
      <EmptyState
        title={t('errors.update.title')}
        message={t('errors.update.message')}
        actions={
          downloadUrl
            ? [{ label: t('errors.update.action'), onPress: () => openStore.run(downloadUrl) }]
            : []
        }
      />
    </CenteredScreen>
  );
}
