import { onRequest } from 'firebase-functions/v2/https';

import { servePage } from './servePage';

/** Anyone can request it, so `maxInstances` bounds its cost. It reads no database. */
export const publicPages = onRequest({ invoker: 'public', maxInstances: 5 }, servePage);
