import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchResultRow } from '@/components/groups/SearchResultRow';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { InlineError, PendingState } from '@/components/ui/LoadStates';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { KeyboardScreen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useGroupSearch } from '@/hooks/groups/useGroupSearch';
import { useMyJoinRequests } from '@/hooks/groups/useJoinRequests';
import type { ScreenProps } from '@/types/routes';

export function GroupSearchScreen({ navigation }: ScreenProps<'GroupSearch'>): ReactElement {
  const { t } = useTranslation();
  const [queryText, setQueryText] = useState('');
  const search = useGroupSearch(queryText);
  const requests = useMyJoinRequests().filter(({ status }) => status === 'pending');
  const joinAction = {
    label: t('groups.joinByCode'),
    onPress: () => navigation.replace('JoinGroup'),
  };
  const emptyStates = {
    tooShort: <EmptyState title={t('groups.search.hintTitle')} message={t('groups.search.hint')} />,
    pending: <PendingState error={search.error} onRetry={search.retry} />,
    loaded: (
      <EmptyState
        icon="search"
        title={t('groups.search.noResults')}
        message={t('groups.search.noResultsMessage')}
        actions={[joinAction]}
      />
    ),
  };

  return (
    <KeyboardScreen>
      <StackHeader title={t('groups.search.title')} />
      <OfflineBanner />
      <View style={styles.searchField}>
        <SearchField
          value={queryText}
          placeholder={t('groups.search.placeholder')}
          autoFocus
          onChangeText={setQueryText}
        />
      </View>
      <List
        data={search.entries}
        extraData={requests}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item, index }) => (
          <View style={styles.row}>
            {index > 0 && <Divider />}
            <SearchResultRow
              entry={item}
              isRequested={requests.some(({ groupId }) => groupId === item.id)}
            />
          </View>
        )}
        onEndReached={search.loadMore}
        ListEmptyComponent={emptyStates[search.status]}
        ListFooterComponent={
          <>
            {search.isLoadingMore && <Skeleton shape="row" count={1} />}
            {search.entries.length > 0 && (
              <InlineError error={search.error} onRetry={search.retry} />
            )}
          </>
        }
      />
    </KeyboardScreen>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.sm },
  row: { paddingHorizontal: SCREEN_GUTTER },
});
