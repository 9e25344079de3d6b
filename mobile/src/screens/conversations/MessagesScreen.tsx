import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab>
      <TabHeader title={t('common.tabs.Messages')} />
    </Screen>
  );
}
