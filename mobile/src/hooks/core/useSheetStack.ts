import { useEffect, useId } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

/** The ids of the open sheets, bottom first. */
const openSheetIds = createStore<string[]>(() => []);

export function useHasOpenSheet(): boolean {
  return useStore(openSheetIds, (ids) => ids.length > 0);
}

/** Registers a sheet while `isOpen`, and returns whether a later sheet covers it. */
export function useSheetStack(isOpen: boolean): { isCovered: boolean } {
  const sheetId = useId();
  useEffect(() => {
    if (!isOpen) return;
    openSheetIds.setState((ids) => [...ids, sheetId], true);
    return () => openSheetIds.setState((ids) => ids.filter((id) => id !== sheetId), true);
  }, [isOpen, sheetId]);
  return { isCovered: useStore(openSheetIds, (ids) => ids.slice(0, -1).includes(sheetId)) };
}
