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

// Separators, controls, lone marks, and the Hangul and Braille fillers. firestore.rules has a copy.
const BLANK_PATTERN = /^[\p{Z}\p{Cc}\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]*$/u;

/** True when `text` has no visible character. */
export function isBlank(text: string): boolean {
  return BLANK_PATTERN.test(text);
}

/** A stored name, without the line breaks, direction controls and stacked marks that affect a layout. */
export const nameSchema = z.string().transform((name) =>
  name
    .replace(/[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ')
    .replace(/(\p{M}{3})[\p{M}\p{Cf}]+/gu, '$1'),
);

export type LengthError = 'required' | 'tooShort' | 'tooLong';

/** Validates the length of `text` without its surrounding whitespace. */
export function findLengthError(
  text: string,
  minLength: number,
  maxLength: number,
): LengthError | null {
  const { length } = text.trim();
  if (minLength > 0 && isBlank(text)) return 'required';
  if (length > maxLength) return 'tooLong';
  return length < minLength ? 'tooShort' : null;
}
