import { z } from 'zod';

import { createCompositeId } from '../collections';
import type { Locale } from '../fields';
import { passageTextSchema } from './scriptureText';

const dailyTextSchema = passageTextSchema.extend({
  /** What the text was extracted for. It lags when an operator changes the day's passage. */
  passageRef: z.string(),
  keyVerseText: z.string(),
});
export type DailyText = z.infer<typeof dailyTextSchema>;

/** A document of `dailyPassages`. One that an operator wrote may hold only `passageRef`. */
export const dailyPassageSchema = z.object({
  id: z.string(),
  passageRef: z.string().catch(''),
  text: dailyTextSchema.nullable().catch(null),
});
export type DailyPassage = z.infer<typeof dailyPassageSchema>;

export function getDailyPassageId(localDate: string, locale: Locale): string {
  return createCompositeId(localDate, locale);
}
