import { initializeApp } from 'firebase-admin/app';
import { region } from 'firebase-functions/v1';
import { setGlobalOptions } from 'firebase-functions/v2/options';

import { FUNCTIONS_REGION } from '@streamside/domain/callable';

/** For each function. It caps what a flood of requests or a retry loop can cost. */
const MAX_INSTANCES = 10;

initializeApp();
setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: MAX_INSTANCES });

/** For a trigger that needs the v1 API, which ignores the global options. It retries on failure. */
export const v1Functions = region(FUNCTIONS_REGION).runWith({
  failurePolicy: true,
  maxInstances: MAX_INSTANCES,
});
