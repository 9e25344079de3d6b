import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationList } from '@/components/notifications/NotificationList';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('notifications.title')} />
      <OfflineBanner />
      <NotificationList />
    </Screen>
  );
}
