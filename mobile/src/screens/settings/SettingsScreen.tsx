import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useAppStore } from '@/hooks/core/appContexts';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <Button label={t('settings.signOut')} onPress={useAppStore().signOut} />
    </Screen>
  );
}
