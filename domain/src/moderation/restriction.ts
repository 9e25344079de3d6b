import { z } from 'zod';

import { timestampSchema } from '../fields';

export const DAY_MS = 86_400_000;

/** What one account may add in a UTC day. `posts` includes drafts and sermon notes. */
export const DAILY_ALLOWANCES = {
  posts: 300,
  commentsAndMessages: 2000,
  photoBytes: 300_000_000,
  highlights: 3000,
} as const;
export type Allowance = keyof typeof DAILY_ALLOWANCES;

/** The server's verdict. It is stored in the access list, which the rules read for every write. */
const restrictionSchema = z.object({
  /** The rules refuse new content before this time. */
  limitEndsAt: timestampSchema.nullable().default(null),
  /** The operator's explanation. While it is set, the rules refuse whatever others would see. */
  suspensionReason: z.string().nullable().default(null),
});
export type Restriction = z.infer<typeof restrictionSchema>;

export function getUtcDayEndMs(timeMs: number): number {
  return (Math.floor(timeMs / DAY_MS) + 1) * DAY_MS;
}

export function isDailyLimitActive(restriction: Restriction | undefined, nowMs: number): boolean {
  return nowMs < (restriction?.limitEndsAt ?? 0);
}

/** The part of the access list that its owner's app follows. */
export const accountStandingSchema = restrictionSchema.extend({
  /** The items that the user reported, oldest first. They are hidden for this user. */
  reportedItemKeys: z.array(z.string()).default([]),
});
export type AccountStanding = z.infer<typeof accountStandingSchema>;
