import { previousSunday } from 'date-fns/previousSunday';
import { subDays } from 'date-fns/subDays';

import { COLLECTIONS } from '@streamside/domain/collections';
import { toLocalDate } from '@streamside/domain/dates/localDate';

import { getSeedUserId, type SeedStep } from './community';
import { NOTE_TEXTS } from './noteTexts';

export const seedNotes: SeedStep = async (firestore, community) => {
  const batch = firestore.batch();
  const lastSunday = previousSunday(new Date());
  NOTE_TEXTS.forEach((text, noteIndex) => {
    const [title, preacher, body] = text[community.locale];
    const createdAt = subDays(lastSunday, text.daysBeforeSunday);
    const serviceDate = toLocalDate(createdAt);
    batch.set(
      firestore.collection(COLLECTIONS.sermonNotes).doc(`${community.id}-note-${noteIndex}`),
      {
        ownerId: getSeedUserId(community, 'hannah'),
        status: 'active',
        serviceDate,
        serviceType: text.serviceType,
        title,
        preacher,
        passageRef: text.passageRef,
        passageLocale: community.locale,
        body,
        localDates: [serviceDate],
        createdAt,
        updatedAt: createdAt,
        revision: 1,
        writeId: 'seed',
        deviceId: 'seed',
      },
    );
  });
  await batch.commit();
};
