import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type RefObject } from 'react';

// FlashList would hold the old first row in view, which hides new rows and search results above it.
const NO_SCROLL_ANCHORING = { disabled: true };

/** A virtualized list, which a tap on the active tab scrolls to the top. */
export function List<Item>({
  ref,
  ...props
}: FlashListProps<Item> & { ref?: RefObject<FlashListRef<Item> | null> }): ReactElement {
  const ownRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(ref ?? ownRef);
  return (
    <FlashList
      ref={ref ?? ownRef}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
