import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useOpenDirectConversation } from '@/hooks/conversations/useOpenDirectConversation';
import { useRecipients, type Recipient } from '@/hooks/conversations/useRecipients';
import { useTheme } from '@/hooks/core/appContexts';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useDisplayName } from '@/hooks/profiles/useProfile';

import { UserAvatar } from '../profiles/UserAvatar';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { ListRow } from '../ui/ListRow';
import { PendingState } from '../ui/LoadStates';

interface RecipientRowProps {
  recipient: Recipient;
  isBusy: boolean;
  onPress(): void;
}

const getRowKey = ({ userId }: Recipient): string => userId;

function RecipientRow({ recipient, isBusy, onPress }: RecipientRowProps): ReactElement {
  const { colors } = useTheme();
  const profileName = useDisplayName(recipient.userId);
  return (
    <ListRow
      title={recipient.name ?? profileName}
      subtitle={recipient.groupNames.join(' · ')}
      leading={<UserAvatar userId={recipient.userId} />}
      trailing={isBusy && <ActivityIndicator color={colors.accent} />}
      onPress={onPress}
    />
  );
}

/** The people whom the user can message. Choosing one replaces this screen with their thread. */
export function RecipientList({ searchText }: { searchText: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { recipients, error, retry } = useRecipients(searchText);
  const openConversation = useOpenDirectConversation('replace');
  const [selectedUserId, setSelectedUserId] = useState<string>();

  function handleSelect({ userId }: Recipient): void {
    if (openConversation.isPending) return;
    setSelectedUserId(userId);
    void openConversation.run(userId);
  }

  function renderEmptyState(): ReactElement {
    if (searchText.trim() !== '') {
      return (
        <EmptyState
          icon="search"
          title={t('conversations.newMessage.noResultsTitle')}
          message={t('conversations.newMessage.noResultsMessage')}
        />
      );
    }
    return (
      <EmptyState
        title={t('conversations.newMessage.emptyTitle')}
        message={t('conversations.newMessage.emptyMessage')}
        actions={[
          {
            label: t('conversations.list.goToGroups'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Groups' }),
          },
        ]}
      />
    );
  }

  if (!recipients) return <PendingState error={error} onRetry={retry} />;
  return (
    <List
      data={recipients}
      renderItem={({ item }) => (
        <RecipientRow
          recipient={item}
          isBusy={openConversation.isPending && item.userId === selectedUserId}
          onPress={() => handleSelect(item)}
        />
      )}
      keyExtractor={getRowKey}
      contentContainerStyle={styles.content}
      ListEmptyComponent={renderEmptyState()}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.lg },
});
