import { z } from 'zod';

import { MAX_NOTICE_LENGTH } from './groupNotice';
import { MAX_PASSAGES_PER_DAY } from './parseReadingSchedule';
import { READING_LIMITS } from './reading';
import { defineCallable, emptyOutputSchema } from '../callable';
import { createTextSchema, idSchema, localDateSchema, localeSchema } from '../fields';
import { LONG_REQUEST_TIMEOUT_MS } from '../limits';

const readingDaySchema = z.strictObject({
  date: localDateSchema,
  passageRefs: z.array(z.string().max(40)).max(MAX_PASSAGES_PER_DAY),
  title: createTextSchema(0, READING_LIMITS.titleLength).default(''),
  question: createTextSchema(0, READING_LIMITS.questionLength).default(''),
});

const groupReadingsSchema = z.strictObject({
  groupId: idSchema,
  /** The locale in whose verse numbering `passageRefs` are written. */
  passageLocale: localeSchema,
  days: z
    .array(readingDaySchema)
    .max(2 * READING_LIMITS.dayOffset + 1)
    .refine((days) => new Set(days.map(({ date }) => date)).size === days.length, {
      error: 'a date occurs more than once',
    }),
});
export type GroupReadings = z.infer<typeof groupReadingsSchema>;

/** Changes only the days given. An empty `passageRefs` clears a day. */
export const setGroupReadingsContract = defineCallable(
  'setGroupReadings',
  groupReadingsSchema,
  emptyOutputSchema,
);

/** An empty `body` removes the notice. */
export const setGroupNoticeContract = defineCallable(
  'setGroupNotice',
  z.strictObject({ groupId: idSchema, body: createTextSchema(0, MAX_NOTICE_LENGTH) }),
  emptyOutputSchema,
  LONG_REQUEST_TIMEOUT_MS,
);
export type NoticeInput = z.infer<typeof setGroupNoticeContract.inputSchema>;
