import { z } from 'zod';

import { emailCodeInputSchema } from './emailCode';
import { defineCallable, emptyInputSchema, emptyOutputSchema } from '../callable';

export const SIGN_IN_METHODS = ['email', 'apple', 'google'] as const;
export type SignInMethod = (typeof SIGN_IN_METHODS)[number];
export type SignInProvider = Exclude<SignInMethod, 'email'>;

/** The `providerId` of each provider in Firebase Authentication. */
export const PROVIDER_IDS: Record<SignInProvider, string> = {
  apple: 'apple.com',
  google: 'google.com',
};

const signInMethodSchema = z.enum(SIGN_IN_METHODS);

const linkedMethodSchema = z.object({ method: signInMethodSchema, email: z.string().nullable() });
export type LinkedMethod = z.infer<typeof linkedMethodSchema>;

export const linkedMethodsSchema = z.object({ methods: z.array(linkedMethodSchema) });
export type LinkedMethods = z.infer<typeof linkedMethodsSchema>;

export const listSignInMethodsContract = defineCallable(
  'listSignInMethods',
  emptyInputSchema,
  linkedMethodsSchema,
);

export const linkEmailContract = defineCallable(
  'linkEmail',
  emailCodeInputSchema,
  linkedMethodsSchema,
);

export const unlinkSignInMethodContract = defineCallable(
  'unlinkSignInMethod',
  z.strictObject({ method: signInMethodSchema }),
  linkedMethodsSchema,
);

export const storeAppleTokenContract = defineCallable(
  'storeAppleToken',
  z.strictObject({ authorizationCode: z.string().min(1).max(1024) }),
  emptyOutputSchema,
);
