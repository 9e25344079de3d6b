import { getCalendars, getLocales } from 'expo-localization';

import { getLocalDate } from '@streamside/domain/dates/localDate';
import { localeSchema, type Locale } from '@streamside/domain/fields';

/** The first of the phone's preferred languages that the app has; else English. */
export function getDeviceLocale(): Locale {
  const locales = getLocales().map(({ languageCode }) => localeSchema.safeParse(languageCode).data);
  return locales.find((locale) => locale !== undefined) ?? 'en';
}

/** Asks the system each time: Hermes keeps the zone that the app started in. */
export function getDeviceTimezone(): string {
  return getCalendars()[0]?.timeZone ?? 'UTC';
}

export function getDeviceLocalDate(timeMs: number = Date.now()): string {
  return getLocalDate(timeMs, getDeviceTimezone());
}
