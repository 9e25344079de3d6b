import { z } from 'zod';

import { localDateSchema, localeSchema, revisionFields, timestampSchema } from '../fields';

export const SERVICE_TYPES = [
  'sundayMorning',
  'sundayAfternoon',
  'wednesday',
  'fridayPrayer',
  'dawn',
  'other',
] as const;

export const noteContentSchema = z.object({
  serviceDate: localDateSchema,
  serviceType: z.enum(SERVICE_TYPES),
  title: z.string(),
  preacher: z.string(),
  passageRef: z.string().nullable(),
  passageLocale: localeSchema.nullable(),
  body: z.string(),
});
export type NoteContent = z.infer<typeof noteContentSchema>;

export const sermonNoteSchema = noteContentSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  status: z.literal('active'),
  /** Each day on which the note was saved with a change; attendance derives from it. */
  localDates: z.array(localDateSchema),
  createdAt: timestampSchema,
  ...revisionFields,
});
export type SermonNote = z.infer<typeof sermonNoteSchema>;
