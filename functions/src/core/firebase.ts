import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/v2/options';

import { FUNCTIONS_REGION } from '@streamside/domain/callable';

initializeApp();
setGlobalOptions({ region: FUNCTIONS_REGION });
