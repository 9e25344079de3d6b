import { getFirestore } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { writeDailyPassages } from './writeDailyPassages';

export const refreshDailyPassages = onSchedule(
  { schedule: 'every day 09:00', timeZone: 'UTC', retryCount: 3 },
  () => writeDailyPassages(getFirestore(), Date.now()),
);
