import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { use, useEffect, useRef, type ReactElement, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { INITIAL_LIST_STATE, ListStateContext } from '@/hooks/core/listState';

// FlashList would hold the old first row in view, which hides new rows and search results above it.
const NO_SCROLL_ANCHORING = { disabled: true };

const SCROLLED_OFFSET = 24;

/** A virtualized list, which a tap on the active tab scrolls to the top. */
export function List<Item>({
  ref,
  onScroll,
  ...props
}: FlashListProps<Item> & { ref?: RefObject<FlashListRef<Item> | null> }): ReactElement {
  const ownRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(ref ?? ownRef);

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
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onScroll={handleScroll}
      {...props}
    />
  );
}
