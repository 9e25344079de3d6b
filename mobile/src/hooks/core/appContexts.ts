import { createContext, use } from 'react';

import type { Theme } from '@/constants/theme';
import type { AppStore } from '@/stores/appStore';
import type { Session } from '@/stores/session';

export const AppStoreContext = createContext<AppStore | null>(null);
export const SessionContext = createContext<Session | null>(null);
export const ThemeContext = createContext<Theme | null>(null);

function requireValue<Value>(value: Value | null, contextName: string): Value {
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}

export function useAppStore(): AppStore {
  return requireValue(use(AppStoreContext), 'AppStoreContext');
}

/** Stable for the life of the sign-in; subscribe to its stores with zustand's `useStore`. */
export function useSession(): Session {
  return requireValue(use(SessionContext), 'SessionContext');
}

export function useTheme(): Theme {
  return requireValue(use(ThemeContext), 'ThemeContext');
}
