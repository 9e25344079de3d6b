import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { use, useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { INITIAL_LIST_STATE, ListStateContext } from '@/hooks/core/listState';

// FlashList would hold the old first row in view, which hides new rows and search results above it.
const NO_SCROLL_ANCHORING = { disabled: true };

const SCROLLED_OFFSET = 24;

const BUFFER_DELAY_MS = 150;
const DRAW_DISTANCE = 250;

/** A virtualized list, which a tap on the active tab scrolls to the top. */
export function List<Item>({
  ref,
  onScroll,
  ...props
}: FlashListProps<Item> & { ref?: RefObject<FlashListRef<Item> | null> }): ReactElement {
  const ownRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(ref ?? ownRef);

  // The rows in view mount first, and those beyond the edge once they are on screen.
  const hasRows = Boolean(props.data?.length);
  const [isBuffered, setIsBuffered] = useState(false);
  useEffect(() => {
    if (!hasRows) return;
    const timer = setTimeout(() => setIsBuffered(true), BUFFER_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsBuffered(false);
    };
  }, [hasRows]);

  const listState = use(ListStateContext);
  const isEmpty = !props.data?.length;
  useEffect(() => listState.setState({ isEmpty }), [isEmpty, listState]);
  useEffect(() => () => listState.setState(INITIAL_LIST_STATE), [listState]);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    listState.setState({ isScrolled: event.nativeEvent.contentOffset.y > SCROLLED_OFFSET });
    onScroll?.(event);
  }

  return (
    <FlashList
      ref={ref ?? ownRef}
      drawDistance={isBuffered ? DRAW_DISTANCE : 0}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onScroll={handleScroll}
      {...props}
    />
  );
}
