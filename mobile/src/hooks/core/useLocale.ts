import { useSyncExternalStore } from 'react';

import type { Locale } from '@streamside/domain/fields';

import { getCurrentLocale, i18n, translateCached } from '@/i18n/i18n';

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export function useLocale(): Locale {
  return useSyncExternalStore(subscribeToLanguage, getCurrentLocale);
}

/** `t` for a list row: `useTranslation` copies the i18n instance for each component that mounts. */
export function useRowTranslation(): typeof i18n.t {
  useLocale();
  return translateCached;
}
