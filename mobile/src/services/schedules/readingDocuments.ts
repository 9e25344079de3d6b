import { doc } from 'firebase/firestore';

import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';
import { readingMonthSchema, type ReadingMonth } from '@streamside/domain/schedules/reading';

import { fetchDocument } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

export function fetchReadingMonth(
  { firestore }: ServiceContext,
  groupId: string,
  month: string,
): Promise<ReadingMonth | null> {
  const ref = doc(firestore, COLLECTIONS.readingMonths, createCompositeId(groupId, month));
  return fetchDocument(ref, readingMonthSchema);
}
