import { getCalendars, getLocales } from 'expo-localization';

import { getLocalDate } from '@streamside/domain/dates/localDate';
import { localeSchema, type Locale } from '@streamside/domain/fields';

/** The first of the device's preferred languages that the app has; else English. */
export function getDeviceLocale(): Locale {
  const locales = getLocales().map(({ languageCode }) => localeSchema.safeParse(languageCode).data);
  return locales.find((locale) => locale !== undefined) ?? 'en';
}

/** Asks the system each time: Hermes keeps the zone that the app started in. */
export function getDeviceTimezone(): string {
  const timezone = getCalendars()[0]?.timeZone ?? 'UTC';
  // A device can report an offset such as `GMT+9` or `GMT+09:00`, which Intl rejects.
  const [, sign, hours] = /^GMT([+-])(\d\d?)/.exec(timezone) ?? [];
  // An `Etc/GMT` zone has an inverted sign and whole hours, so the minutes are dropped.
  return sign ? `Etc/GMT${sign === '+' ? '-' : '+'}${Number(hours)}` : timezone;
}

export function getDeviceLocalDate(timeMs: number = Date.now()): string {
  return getLocalDate(timeMs, getDeviceTimezone());
}
