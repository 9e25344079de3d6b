import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { COLLECTIONS } from '@streamside/domain/collections';

import { writeDailyPassages } from './writeDailyPassages';
import { recordUsage } from '../moderation/dailyUsage';

export const refreshDailyPassages = onSchedule(
  { schedule: 'every day 09:00', timeZone: 'UTC', retryCount: 3 },
  () => writeDailyPassages(getFirestore(), Date.now()),
);

export const onHighlightCreated = onDocumentCreated(
  { document: `${COLLECTIONS.highlights}/{highlightId}`, retry: true },
  async ({ data }) => {
    if (data) await recordUsage(data, data.get('ownerId'), 'highlights');
  },
);
