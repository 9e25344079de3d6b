import { z } from 'zod';

import { defineCallable, emptyInputSchema, emptyOutputSchema } from '../callable';
import { isValidTimezone } from '../dates/localDate';
import { localeSchema } from '../fields';
import { LONG_REQUEST_TIMEOUT_MS } from '../limits';

export const initializeAccountContract = defineCallable(
  'initializeAccount',
  z.strictObject({
    locale: localeSchema,
    timezone: z.string().max(64).refine(isValidTimezone, { error: 'must be an IANA timezone' }),
  }),
  emptyOutputSchema,
);

export const deleteAccountContract = defineCallable(
  'deleteAccount',
  emptyInputSchema,
  emptyOutputSchema,
  LONG_REQUEST_TIMEOUT_MS,
);
