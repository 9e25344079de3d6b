import { useFocusEffect } from '@react-navigation/native';
import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { parseLocalDate } from '@streamside/domain/dates/localDate';
import type { SectionRow } from '@streamside/domain/journal/sections';

import { FLOATING_BUTTON_CLEARANCE, SCREEN_GUTTER, SPACING } from '@/constants/layout';
import type { Search } from '@/hooks/journal/useSearch';
import { formatDate } from '@/i18n/dateText';
import { i18n } from '@/i18n/i18n';
import type { Mirror } from '@/stores/core/mirror';

import { Caption } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { InlineError, PendingState } from '../ui/LoadStates';
import { Notice } from '../ui/Notice';
import { SectionTitle } from '../ui/SectionTitle';
import { Skeleton } from '../ui/Skeleton';

interface EntryListProps<Item> {
  label: string;
  /** The source of the rows. It syncs whenever the screen gains focus. */
  mirror: Pick<Mirror<unknown>, 'status' | 'syncRecords'>;
  rows: SectionRow<Item>[];
  search: Search<Item>;
  /** Must keep its identity between renders, or each keystroke renders every row. */
  renderEntry(item: Item): ReactElement;
  /** Scrolls with the list. */
  header: ReactNode;
  emptyState: ReactElement;
}

const getRowKey = (row: SectionRow<unknown>): string => row.key;
const getRowType = (row: SectionRow<unknown>): string => row.type;

function getSectionTitle(section: string): string {
  if (section === 'openPrayers' || section === 'answeredPrayers') {
    return i18n.t(`journal.${section}`);
  }
  return formatDate(parseLocalDate(`${section}-01`), 'monthYear');
}

function SectionHeading({ section }: { section: string }): ReactElement {
  // Subscribes the heading to language changes.
  useTranslation();
  return <SectionTitle title={getSectionTitle(section)} />;
}

/** A searchable list of the user's own posts or notes, with all of its states. */
export function EntryList<Item>({
  label,
  mirror,
  rows,
  search,
  renderEntry,
  header,
  emptyState,
}: EntryListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { isLoaded, isComplete, syncError } = useStore(mirror.status);
  useFocusEffect(useCallback(() => void mirror.syncRecords(), [mirror]));

  const renderRow = useCallback<ListRenderItem<SectionRow<Item>>>(
    ({ item: row }) => (
      <View style={styles.gutter}>
        {row.type === 'heading' && <SectionHeading section={row.section} />}
        {row.type === 'item' && !row.isFirstInSection && <Divider />}
        {row.type === 'item' && renderEntry(row.item)}
      </View>
    ),
    [renderEntry],
  );

  function renderEmptyList(): ReactElement {
    if (!isLoaded) return <Skeleton shape="row" />;
    if (!isComplete) return <PendingState error={syncError} onRetry={mirror.syncRecords} />;
    if (!search.query) return emptyState;
    return (
      <EmptyState
        icon="search"
        title={t('journal.noResults.title')}
        message={t('journal.noResults.message')}
      />
    );
  }

  const hasRows = rows.length > 0;
  return (
    <List
      aria-label={label}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {header}
          {(hasRows || isComplete) && (
            <InlineError error={syncError} onRetry={mirror.syncRecords} />
          )}
          {hasRows && isLoaded && !isComplete && (
            <Notice
              icon="cloud-download-outline"
              message={t('journal.incomplete')}
              style={styles.note}
            />
          )}
          {hasRows && search.query && (
            <Caption accessibilityLiveRegion="polite" style={styles.note}>
              {t('journal.resultCount', { count: search.results.length })}
            </Caption>
          )}
        </>
      }
      ListEmptyComponent={renderEmptyList()}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  gutter: { paddingHorizontal: SCREEN_GUTTER },
  note: { marginHorizontal: SCREEN_GUTTER, marginTop: SPACING.sm },
});
