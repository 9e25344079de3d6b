import { subDays } from 'date-fns/subDays';

import { COLLECTIONS } from '@streamside/domain/collections';

import { getSeedUserId, type SeedStep } from './community';

/** Newest first. */
const HIGHLIGHTS = [
  { bookId: 'John', chapter: 15, verses: [2], color: 'green' },
  { bookId: 'Ps', chapter: 23, verses: [1, 2], color: 'yellow' },
  { bookId: 'Phil', chapter: 4, verses: [6, 7], color: 'purple' },
  { bookId: 'Isa', chapter: 41, verses: [10], color: 'red' },
];

export const seedHighlights: SeedStep = async (firestore, community) => {
  const batch = firestore.batch();
  HIGHLIGHTS.forEach(({ verses, ...fields }, index) => {
    const createdAt = subDays(new Date(), 1 + 3 * index);
    for (const verse of verses) {
      const highlightId = `${community.id}-highlight-${index}-${verse}`;
      batch.set(firestore.collection(COLLECTIONS.highlights).doc(highlightId), {
        ...fields,
        verse,
        ownerId: getSeedUserId(community, 'hannah'),
        status: 'active',
        passageLocale: community.locale,
        createdAt,
        updatedAt: createdAt,
        revision: 1,
        writeId: 'seed',
        deviceId: 'seed',
      });
    }
  });
  await batch.commit();
};
