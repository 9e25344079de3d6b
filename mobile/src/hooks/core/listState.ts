import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** What a screen's list tells the floating button above it. */
export interface ListState {
  isEmpty: boolean;
  isScrolled: boolean;
}

export const INITIAL_LIST_STATE: ListState = { isEmpty: false, isScrolled: false };

export function createListStateStore(): StoreApi<ListState> {
  return createStore(() => INITIAL_LIST_STATE);
}

/** Each `Screen` provides its own. */
export const ListStateContext = createContext(createListStateStore());
