import { z } from 'zod';

export const idSchema = z.string().regex(/^[\w-]{1,200}$/);

export const LOCALES = ['en', 'ko'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

/** A calendar day with no timezone, as `yyyy-MM-dd`. */
export const localDateSchema = z.iso.date();

interface FirestoreTimestamp {
  toMillis(): number;
}

function isFirestoreTimestamp(value: unknown): value is FirestoreTimestamp {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

/** Epoch milliseconds, parsed from a Firestore Timestamp or from the device's JSON copy of it. */
export const timestampSchema = z.preprocess(
  (value) => (isFirestoreTimestamp(value) ? value.toMillis() : value),
  z.number(),
);

/** The fields with which the write queue detects a replayed or conflicting write. */
export const revisionFields = {
  revision: z.number().int(),
  writeId: z.string(),
  deviceId: z.string(),
  updatedAt: timestampSchema,
};

/** A form field that is stored trimmed. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .refine((text) => findLengthError(text, minLength, maxLength) === null, {
      error: `length must be between ${minLength} and ${maxLength}`,
    });
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

export type LengthError = 'required' | 'tooShort' | 'tooLong';

/** Validates the length of `text` without its surrounding whitespace. */
export function findLengthError(
  text: string,
  minLength: number,
  maxLength: number,
): LengthError | null {
  const { length } = text.trim();
  if (length > maxLength) return 'tooLong';
  if (length >= minLength) return null;
  return length === 0 ? 'required' : 'tooShort';
}
