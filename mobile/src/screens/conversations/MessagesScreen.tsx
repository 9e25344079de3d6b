import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversationList } from '@/components/conversations/ConversationList';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen isTab>
      <TabHeader title={t('common.tabs.Messages')}>
        <IconButton
          icon="create-outline"
          label={t('conversations.newMessage.title')}
          onPress={() => navigation.navigate('NewMessage')}
        />
      </TabHeader>
      <ConversationList />
    </Screen>
  );
}
