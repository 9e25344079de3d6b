import { Timestamp, type Firestore } from 'firebase-admin/firestore';

import type { DisplaySettings } from '@streamside/domain/accounts/userSettings';
import type { Locale } from '@streamside/domain/fields';

import type { GroupKey, MemberKey } from './members';

/** One church's worth of seed data. Its id prefixes every document id. */
export interface Community {
  id: string;
  locale: Locale;
  textSize: DisplaySettings['textSize'];
}

export const DEFAULT_COMMUNITIES: Community[] = [
  { id: 'en', locale: 'en', textSize: 'default' },
  { id: 'ko', locale: 'ko', textSize: 'default' },
];

export type SeedStep = (firestore: Firestore, community: Community) => Promise<void>;

export const SEED_TIMEZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

export const MINUTES_PER_DAY = 24 * 60;

export function getSeedUserId({ id }: Community, member: MemberKey): string {
  return `${id}-${member}`;
}

export function getSeedGroupId({ id }: Community, group: GroupKey): string {
  return `${id}-${group}`;
}

/** The latest posts are numbered from the newest, which is 0. */
export function getSeedPostId({ id }: Community, postIndex: number): string {
  return `${id}-post-${postIndex}`;
}

export function getTimestampMinutesAgo(minuteCount: number): Timestamp {
  return Timestamp.fromMillis(Date.now() - minuteCount * 60_000);
}
