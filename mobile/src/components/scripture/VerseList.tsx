import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';

import { getVerseKey, type HighlightColor } from '@streamside/domain/scripture/highlight';
import { toPassageRef } from '@streamside/domain/scripture/passage';
import type { PassageEntry } from '@streamside/domain/scripture/passageEntries';
import {
  formatCredit,
  includesVerse,
  type PassageText,
  type PassageVerse,
} from '@streamside/domain/scripture/scriptureText';
import {
  createSelection,
  listVerseAddresses,
  toggleVerse,
} from '@streamside/domain/scripture/verseSelection';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useSession } from '@/hooks/core/appContexts';
import type { Reader } from '@/hooks/scripture/useReader';

import { VerseRow } from './VerseRow';
import { Caption } from '../ui/AppText';
import { List } from '../ui/List';

// A verse counts as on screen once most of it is, or a reopened chapter would start one verse earlier each time.
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, waitForInteraction: true };

// Keeps the scroll position while the verses above it are measured for the first time.
const SCROLL_ANCHORING = { disabled: false };

interface VerseListProps {
  reader: Reader;
  text: PassageText;
  entries: PassageEntry[];
  header: ReactElement;
}

/** The index of the verse with this number, or of the next one where the translation omits it. */
function findVerseIndex(verses: PassageVerse[], number: number): number {
  const index = verses.findIndex(({ lastVerse }) => lastVerse >= number);
  return index === -1 ? verses.length - 1 : index;
}

/** One chapter, opened at the reader's position. It stores the position as the user scrolls. */
export function VerseList({ reader, text, entries, header }: VerseListProps): ReactElement {
  const { position, passage, selection } = reader;
  const { bookId, chapter } = position;
  const { verses, translation } = text;
  const { highlights, lastPosition } = useSession().scripture;
  const highlightsByVerse = useStore(highlights.highlightsByVerse);
  const listRef = useRef<FlashListRef<PassageVerse>>(null);

  // Index 0 would scroll the chapter's title away.
  const initialIndex = findVerseIndex(verses, position.verse) || undefined;
  const entryIndexes = entries
    .filter((entry) => entry.passage.start.chapter === chapter)
    .map((entry) => findVerseIndex(verses, entry.passage.start.verse));

  const storePosition = useCallback(
    (verse: number) => {
      const start = { chapter, verse };
      const passageRef = toPassageRef({ bookId, start, end: start });
      if (passageRef !== lastPosition.getRecord('value'))
        void lastPosition.putRecords({ value: passageRef });
    },
    [bookId, chapter, lastPosition],
  );
  useEffect(() => storePosition(position.verse), [position.verse, storePosition]);

  const handleViewableItemsChanged = useCallback(
    ({ viewableItems: [first] }: { viewableItems: ViewToken<PassageVerse>[] }) => {
      if (first) storePosition(first.item.verse);
    },
    [storePosition],
  );

  const handlePressVerse = useCallback(
    (verse: PassageVerse) => {
      const selectedVerses = toggleVerse(verses, selection.getState()?.verses ?? [], verse);
      selection.setState(createSelection(bookId, { translation, verses: selectedVerses }), true);
    },
    [bookId, selection, translation, verses],
  );

  /** `initialScrollIndex` estimates the heights of the verses above; this measures them. */
  function alignInitialVerse(): void {
    if (initialIndex) void listRef.current?.scrollToIndex({ index: initialIndex, animated: false });
  }

  /** The selection panel takes space from the list, and would hide a verse at its bottom. */
  function revealSelectedVerse({ nativeEvent }: LayoutChangeEvent): void {
    const list = listRef.current;
    const [verse, secondVerse] = selection.getState()?.verses ?? [];
    if (!list || !verse || secondVerse) return;
    const layout = list.getLayout(findVerseIndex(verses, verse.verse));
    if (!layout) return;
    const top = list.getFirstItemOffset() + layout.y;
    const offset = Math.min(top, top + layout.height - nativeEvent.layout.height);
    if (offset > list.getAbsoluteLastScrollOffset())
      list.scrollToOffset({ offset, animated: true });
  }

  function findHighlightColor(verse: PassageVerse): HighlightColor | undefined {
    return listVerseAddresses(bookId, { translation, verses: [verse] })
      .map((address) => highlightsByVerse.get(getVerseKey(address))?.color)
      .find(Boolean);
  }

  return (
    <View onLayout={revealSelectedVerse} style={styles.list}>
      <List
        ref={listRef}
        data={verses}
        initialScrollIndex={initialIndex}
        onLoad={alignInitialVerse}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyExtractor={({ verse }) => String(verse)}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
        ListHeaderComponent={header}
        ListFooterComponent={
          <Caption isCentered style={styles.credit}>
            {formatCredit(translation)}
          </Caption>
        }
        renderItem={({ item: verse, index }) => (
          <VerseRow
            verse={verse}
            highlightColor={findHighlightColor(verse)}
            hasEntry={entryIndexes.includes(index)}
            isInPassage={passage?.bookId === bookId && includesVerse(passage, verse)}
            selection={selection}
            onPress={handlePressVerse}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  credit: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.xxl },
});
