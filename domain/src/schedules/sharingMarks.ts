import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { z } from 'zod';

import { localDateSchema } from '../fields';
import type { Group } from '../groups/group';

/** The current week and the four before it. */
export const SHARING_WEEK_COUNT = 5;

const INACTIVE_DAY_COUNT = 7;

/** A document of `sharingWeeks`. */
export const sharingWeekSchema = z.object({
  /** By user id, then by date: the last post that the user shared with the group on that day. */
  postIds: z.record(z.string(), z.record(localDateSchema, z.string())),
});
export type SharingWeek = z.infer<typeof sharingWeekSchema>;

/** A document of `sharingSummaries`. */
export const sharingSummarySchema = z.object({
  /** By user id: when the member last shared a post with the group, or joined it if that is later. */
  lastActiveTimes: z.record(z.string(), z.number()).default({}),
});
export type SharingSummary = z.infer<typeof sharingSummarySchema>;

export interface InactiveMember {
  userId: string;
  dayCount: number;
}

/** The members who have shared nothing for INACTIVE_DAY_COUNT days or more, in order of joining. */
export function listInactiveMembers(
  { memberIds }: Pick<Group, 'memberIds'>,
  { lastActiveTimes }: SharingSummary,
  today: Date,
): InactiveMember[] {
  return memberIds
    .map((userId) => ({
      userId,
      dayCount: differenceInCalendarDays(today, lastActiveTimes[userId] ?? today),
    }))
    .filter(({ dayCount }) => dayCount >= INACTIVE_DAY_COUNT);
}
