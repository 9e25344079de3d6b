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
export type ServiceType = (typeof SERVICE_TYPES)[number];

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

/** Every field that the owner's device decides. */
export const noteFieldsSchema = noteContentSchema.extend({
  /** Each day on which the note was saved with a change; attendance derives from it. */
  localDates: z.array(localDateSchema),
  createdAt: timestampSchema,
  /** When a conflict with another device made this note as a copy; null once the user clears that. */
  copiedAt: timestampSchema.nullable().default(null),
});
export type NoteFields = z.infer<typeof noteFieldsSchema>;

export const sermonNoteSchema = noteFieldsSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  status: z.literal('active'),
  ...revisionFields,
});
export type SermonNote = z.infer<typeof sermonNoteSchema>;

const noteTombstoneSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  status: z.literal('deleted'),
  ...revisionFields,
});

/** A document of the `sermonNotes` collection. */
export const noteRecordSchema = z.discriminatedUnion('status', [
  sermonNoteSchema,
  noteTombstoneSchema,
]);
export type NoteRecord = z.infer<typeof noteRecordSchema>;
