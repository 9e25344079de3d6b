import { addLocalDays, getLocalDate } from '@streamside/domain/dates/localDate';

import { recordAttendance } from './recordAttendance';
import { createIsolatedFirestore } from '../../../tests/support/adminFirestore';
import { createAccount } from '../accounts/createAccount';

const USER_ID = 'hannah';
const ACCOUNT_AGE_DAYS = 30;

const getDate = (dayOffset: number) => addLocalDays(getLocalDate(Date.now(), 'UTC'), dayOffset);

async function setUpAccount() {
  const firestore = createIsolatedFirestore();
  await createAccount({ firestore, userId: USER_ID }, { locale: 'en', timezone: 'UTC' });
  await firestore
    .doc(`users/${USER_ID}`)
    .update({ createdAt: new Date(getDate(-ACCOUNT_AGE_DAYS)) });
  return {
    firestore,
    recordDay: (dayOffset: number, source = 'meditation') =>
      recordAttendance(firestore, USER_ID, [getDate(dayOffset)], source),
    readRows: async () =>
      (await firestore.collection('attendance').get()).docs.map((row) => row.data()),
    readSummary: async () => (await firestore.doc(`activitySummaries/${USER_ID}`).get()).data(),
  };
}

describe('recordAttendance', () => {
  it('keeps the source of the first record of a day', async () => {
    const { recordDay, readRows } = await setUpAccount();
    await recordDay(0, 'life');
    await recordDay(0, 'sermon');
    expect(await readRows()).toEqual([{ userId: USER_ID, localDate: getDate(0), source: 'life' }]);
  });

  it('writes one row a day for concurrent records', async () => {
    const { recordDay, readRows, readSummary } = await setUpAccount();
    await Promise.all([0, -1, 0, -1].map((dayOffset) => recordDay(dayOffset)));
    expect(await readRows()).toHaveLength(2);
    expect(await readSummary()).toEqual({
      attendanceDates: [getDate(-1), getDate(0)],
      longestStreak: 2,
    });
  });

  it('joins two runs when the day between them arrives late', async () => {
    const { recordDay, readSummary } = await setUpAccount();
    for (const dayOffset of [-9, -8, -6, -5, 0, -7]) await recordDay(dayOffset);
    expect((await readSummary()).longestStreak).toBe(5);
  });

  it.each([
    [1, 1],
    [2, 0],
    [-ACCOUNT_AGE_DAYS - 1, 1],
    [-ACCOUNT_AGE_DAYS - 2, 0],
  ])('for a date %i days from today writes %i rows', async (dayOffset, expectedCount) => {
    const { recordDay, readRows } = await setUpAccount();
    await recordDay(dayOffset);
    expect(await readRows()).toHaveLength(expectedCount);
  });

  it('writes nothing for a deleted account', async () => {
    const { firestore, recordDay, readSummary } = await setUpAccount();
    await firestore.doc(`accessLists/${USER_ID}`).delete();
    await recordDay(0);
    expect(await readSummary()).toBeUndefined();
  });
});
