import { useTranslation } from 'react-i18next';

import type { Locale } from '@streamside/domain/fields';

import { getCurrentLocale } from '@/i18n/i18n';

export function useLocale(): Locale {
  // Subscribes the component to language changes.
  useTranslation();
  return getCurrentLocale();
}
