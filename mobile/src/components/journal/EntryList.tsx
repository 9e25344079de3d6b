import { useFocusEffect } from '@react-navigation/native';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getMonth } from '@streamside/domain/dates/month';
import { createSectionRows, type SectionRow } from '@streamside/domain/journal/sections';

import { FLOATING_BUTTON_CLEARANCE, SCREEN_GUTTER, SPACING } from '@/constants/layout';
import type { Mirror } from '@/stores/core/mirror';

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
  /** Whether `items` are the results of a search. */
  isSearching?: boolean;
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
  isSearching = false,
  header,
  emptyState,
}: EntryListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { isLoaded, isComplete, syncError } = useStore(mirror.status);
  const listRef = useRef<FlashListRef<SectionRow<Item>>>(null);
  const [itemLimit, setItemLimit] = useState(PAGE_SIZE);
  const [pickerMonth, setPickerMonth] = useState<string | null>(null);
  const [scrollTarget, setScrollTarget] = useState<{ rowIndex: number } | null>(null);

  const getItemMonth = useCallback((item: Item) => getMonth(getLocalDate(item)), [getLocalDate]);
  const rows = useMemo(
    () => createSectionRows(items.slice(0, itemLimit), getItemMonth),
    [items, itemLimit, getItemMonth],
  );

  useFocusEffect(useCallback(() => void mirror.syncRecords(), [mirror]));
  useEffect(() => {
    if (scrollTarget) void listRef.current?.scrollToIndex({ index: scrollTarget.rowIndex });
  }, [scrollTarget]);

  function scrollToMonth(month: string): void {
    const itemIndex = items.findIndex((item) => getItemMonth(item) === month);
    const headingCount = new Set(items.slice(0, itemIndex).map(getItemMonth)).size;
    setPickerMonth(null);
    setItemLimit(Math.max(itemLimit, itemIndex + PAGE_SIZE));
    setScrollTarget({ rowIndex: itemIndex + headingCount });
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
    if (!isSearching) return emptyState;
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
          itemLimit < items.length ? () => setItemLimit(itemLimit + PAGE_SIZE) : undefined
        }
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
            {hasRows && isSearching && (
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
        onSelect={scrollToMonth}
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
