import { useShallow } from 'zustand/react/shallow';

/** Returns the previous array for as long as `items` holds the same values. */
export function useStableArray<Item>(items: Item[]): Item[] {
  return useShallow((nextItems: Item[]) => nextItems)(items);
}
