import { doc } from 'firebase/firestore';

import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';
import {
  sharingSummarySchema,
  sharingWeekSchema,
  type SharingSummary,
  type SharingWeek,
} from '@streamside/domain/schedules/sharingMarks';

import { listenToDocument, type Observer, type Unsubscribe } from '../firebase/listeners';
import type { ServiceContext } from '../firebase/serviceContext';

export function listenToSharingWeek(
  { firestore }: ServiceContext,
  groupId: string,
  weekStart: string,
  observer: Observer<SharingWeek | null>,
): Unsubscribe {
  const ref = doc(firestore, COLLECTIONS.sharingWeeks, createCompositeId(groupId, weekStart));
  return listenToDocument(ref, sharingWeekSchema, observer);
}

export function listenToSharingSummary(
  { firestore }: ServiceContext,
  groupId: string,
  observer: Observer<SharingSummary | null>,
): Unsubscribe {
  return listenToDocument(
    doc(firestore, COLLECTIONS.sharingSummaries, groupId),
    sharingSummarySchema,
    observer,
  );
}
