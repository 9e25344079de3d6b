import { z } from 'zod';

import { defineCallable, emptyOutputSchema } from '../callable';
import { localeSchema } from '../fields';

export const EMAIL_CODE_LENGTH = 8;
export const EMAIL_CODE_LIFETIME_MS = 10 * 60_000;
export const EMAIL_CODE_MAX_ATTEMPTS = 5;
export const EMAIL_CODE_RESEND_DELAY_MS = 30_000;

export const emailSchema = z
  .string()
  .max(254)
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .pipe(z.email());

/** Keeps only the digits, so that a pasted `1234 5678` is accepted. */
export function normalizeEmailCode(input: string): string {
  return input.normalize('NFKC').replace(/\D/g, '');
}

export const emailCodeInputSchema = z.strictObject({
  email: emailSchema,
  code: z.string().max(64).transform(normalizeEmailCode).pipe(z.string().length(EMAIL_CODE_LENGTH)),
});

export const requestEmailCodeContract = defineCallable(
  'requestEmailCode',
  z.strictObject({
    email: emailSchema,
    // The callable protocol sends an undefined field as null.
    locale: localeSchema.nullish().transform((locale) => locale ?? 'en'),
  }),
  emptyOutputSchema,
);

export const verifyEmailCodeContract = defineCallable(
  'verifyEmailCode',
  // The caller that used a code can repeat the call with the same random `retryKey`.
  emailCodeInputSchema.extend({ retryKey: z.uuid().optional() }),
  z.object({ customToken: z.string() }),
);
