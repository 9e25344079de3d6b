import { useFocusEffect } from '@react-navigation/native';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getMonth } from '@streamside/domain/dates/month';
import { createSectionRows, type SectionRow } from '@streamside/domain/journal/sections';
import type { SearchQuery } from '@streamside/domain/search/searchQuery';

import { FLOATING_BUTTON_CLEARANCE, SCREEN_GUTTER, SPACING } from '@/constants/layout';
import type { Mirror } from '@/stores/core/mirror';

import { LaterMonths } from './LaterMonths';
import { MonthHeading, MonthPicker } from './MonthPicker';
import { Caption } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { InlineError, PendingState } from '../ui/LoadStates';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';

/** The list lays out every row that it is given, so it is given more as the user scrolls. */
const PAGE_SIZE = 50;

export interface EntryListProps<Item> {
  label: string;
  /** The source of the items. It syncs whenever the screen gains focus. */
  mirror: Pick<Mirror<unknown>, 'status' | 'syncRecords'>;
  /** Latest first. */
  items: Item[];
  /** These two must keep their identity between renders, or each keystroke renders every row. */
  getLocalDate(item: Item): string;
  renderEntry(item: Item): ReactElement;
  /** Set when `items` are the results of a search. */
  query?: SearchQuery | null;
  /** Scrolls with the list. */
  header?: ReactNode;
  emptyState: ReactElement;
}

const getRowKey = (row: SectionRow<unknown>): string => row.key;
const getRowType = (row: SectionRow<unknown>): string => row.type;

/** A list of the user's own writing under month headings, with all of its states. */
export function EntryList<Item extends { id: string }>({
  label,
  mirror,
  items,
  getLocalDate,
  renderEntry,
  query = null,
  header,
  emptyState,
}: EntryListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { isLoaded, isComplete, syncError } = useStore(mirror.status);
  const listRef = useRef<FlashListRef<SectionRow<Item>>>(null);
  const [itemLimit, setItemLimit] = useState(PAGE_SIZE);
  const [pickerMonth, setPickerMonth] = useState<string | null>(null);
  // A jump starts the list at that month, since the offset of a row that is not laid out is a guess.
  const [jump, setJump] = useState<{ month: string; query: SearchQuery | null } | null>(null);

  const getItemMonth = useCallback((item: Item) => getMonth(getLocalDate(item)), [getLocalDate]);
  const startMonth = jump?.query === query ? jump.month : null;
  const startIndex = startMonth
    ? Math.max(
        0,
        items.findIndex((item) => getItemMonth(item) <= startMonth),
      )
    : 0;
  const laterItem = items[startIndex - 1];
  const rows = useMemo(
    () => createSectionRows(items.slice(startIndex, startIndex + itemLimit), getItemMonth),
    [items, startIndex, itemLimit, getItemMonth],
  );

  useFocusEffect(useCallback(() => void mirror.syncRecords(), [mirror]));

  function jumpToMonth(month: string | null): void {
    setPickerMonth(null);
    setItemLimit(PAGE_SIZE);
    setJump(month === null ? null : { month, query });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const renderRow = useCallback<ListRenderItem<SectionRow<Item>>>(
    ({ item: row }) => (
      <View style={styles.gutter}>
        {row.type === 'heading' && (
          <MonthHeading month={row.section} onPress={() => setPickerMonth(row.section)} />
        )}
        {row.type === 'item' && !row.isFirstInSection && <Divider />}
        {row.type === 'item' && renderEntry(row.item)}
      </View>
    ),
    [renderEntry],
  );

  function renderEmptyList(): ReactElement {
    if (!isLoaded) return <Skeleton shape="row" />;
    if (!isComplete) return <PendingState error={syncError} onRetry={mirror.syncRecords} />;
    if (!query) return emptyState;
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
    <>
      <List
        ref={listRef}
        aria-label={label}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        onEndReachedThreshold={2}
        onEndReached={
          startIndex + itemLimit < items.length
            ? () => setItemLimit(itemLimit + PAGE_SIZE)
            : undefined
        }
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            {laterItem ? (
              <LaterMonths nextMonth={getItemMonth(laterItem)} onSelect={jumpToMonth} />
            ) : (
              header
            )}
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
            {hasRows && query && (
              <Caption accessibilityLiveRegion="polite" style={styles.note}>
                {t('journal.resultCount', { count: items.length })}
              </Caption>
            )}
          </>
        }
        ListEmptyComponent={renderEmptyList()}
      />
      <MonthPicker
        selectedMonth={pickerMonth}
        listMonths={() => items.map(getItemMonth)}
        onSelect={jumpToMonth}
        onClose={() => setPickerMonth(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  gutter: { paddingHorizontal: SCREEN_GUTTER },
  note: { marginHorizontal: SCREEN_GUTTER, marginTop: SPACING.sm },
});
