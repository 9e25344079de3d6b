import type { ListRenderItem } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { ConversationSummary } from '@streamside/domain/conversations/conversationSummary';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useSession } from '@/hooks/core/appContexts';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';

import { ConversationRow } from './ConversationRow';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { InlineError, PendingState } from '../ui/LoadStates';

const renderRow: ListRenderItem<ConversationSummary> = ({ item }) => (
  <ConversationRow summary={item} />
);
const getRowKey = ({ id }: ConversationSummary): string => id;
const getRowType = ({ kind }: ConversationSummary): string => kind;

export function ConversationList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { messages } = useSession();
  const summaries = useStore(messages.summaries);
  const error = useStore(messages.conversations.state, (state) => state.error);

  if (!summaries) return <PendingState error={error} onRetry={messages.conversations.retry} />;
  return (
    <>
      <InlineError error={error} onRetry={messages.conversations.retry} />
      <List
        data={summaries}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            title={t('conversations.list.emptyTitle')}
            message={t('conversations.list.emptyMessage')}
            actions={[
              {
                label: t('conversations.list.goToGroups'),
                onPress: () => navigation.navigate('Tabs', { screen: 'Groups' }),
              },
            ]}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.lg },
});
