import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  where,
} from 'firebase/firestore';

import { setUpRulesEnvironment } from '../tests/support/rulesEnvironment';

const { seedDocuments, findAllowedRoles } = setUpRulesEnvironment();

const DOCUMENTS = {
  'attendance/owner_2027-01-10': { userId: 'owner', localDate: '2027-01-10', source: 'life' },
  'activitySummaries/owner': { attendanceDates: ['2027-01-10'], longestStreak: 1 },
};

describe.each(Object.entries(DOCUMENTS))('%s', (path, data) => {
  it('is readable only by its owner', async () => {
    await seedDocuments({ [path]: data });
    const allowedRoles = await findAllowedRoles((firestore) =>
      getDocFromServer(doc(firestore, path)),
    );
    expect(allowedRoles).toEqual(['owner']);
  });

  it('is writable by no client', async () => {
    expect(await findAllowedRoles((firestore) => setDoc(doc(firestore, path), data))).toEqual([]);
  });
});

it('limits a query of attendance to its owner', async () => {
  const allowedRoles = await findAllowedRoles((firestore) =>
    getDocsFromServer(query(collection(firestore, 'attendance'), where('userId', '==', 'owner'))),
  );
  expect(allowedRoles).toEqual(['owner']);
});
