// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type ParseKeys, type TOptions } from 'i18next';

import { localeSchema, type Locale } from '@streamside/domain/fields';

import { en, ko } from './resources';

// i18next would read `{{name}}` or `$t(key)` inside an inserted value as a placeholder. Values
// therefore carry this private-use character after each `{` and `$` until the text is complete.
const SEPARATOR = '\uF8FE';

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Also isolates right-to-left text, which would otherwise reorder the sentence around it. */
function escapeValue(value: string): string {
  const escapedValue = value.replace(/[{$]/g, `$&${SEPARATOR}`);
  return RIGHT_TO_LEFT_PATTERN.test(value) ? `\u2068${escapedValue}\u2069` : escapedValue;
}

export const i18n = createInstance().use({
  type: 'postProcessor',
  name: 'removeSeparators',
  process: (text: string) => text.replaceAll(SEPARATOR, ''),
});

void i18n.init({
  resources: { en: { translation: en }, ko: { translation: ko } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  postProcess: 'removeSeparators',
  interpolation: { escape: escapeValue },
});

export function getCurrentLocale(): Locale {
  return localeSchema.parse(i18n.language);
}

const cachedTexts = new Map<string, string>();

/** `i18n.t` that looks up a text without `values` once, since each list row repeats its labels. */
export const translateCached = ((key: ParseKeys, values?: TOptions): string => {
  if (values) return i18n.t(key, values);
  const cacheKey = `${i18n.language}:${key}`;
  const text = cachedTexts.get(cacheKey) ?? i18n.t(key);
  cachedTexts.set(cacheKey, text);
  return text;
}) as typeof i18n.t;
