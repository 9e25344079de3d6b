import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { createDefaultSettings } from '@streamside/domain/accounts/userSettings';

import { GROUP_ID, setUpRulesEnvironment } from '../tests/support/rulesEnvironment';

const { seedDocuments, findAllowedRoles, isAllowed } = setUpRulesEnvironment();

describe.each([
  [`readingMonths/${GROUP_ID}_2027-01`, ['owner', 'member', 'leader']],
  ['readingMonths/personal_owner_2027-01', ['owner']],
  [`sharingWeeks/${GROUP_ID}_2027-01-10`, ['owner', 'member', 'leader']],
  [`sharingSummaries/${GROUP_ID}`, ['leader']],
])('%s', (path, expectedRoles) => {
  const readDocument = (client) => getDocFromServer(doc(client, path));

  it(`is readable by ${expectedRoles}`, async () => {
    await seedDocuments({ [path]: { version: 1 } });

    expect(await findAllowedRoles(readDocument)).toEqual(expectedRoles);
  });

  it('shows only to them that it is missing', async () => {
    expect(await findAllowedRoles(readDocument)).toEqual(expectedRoles);
  });

  it('cannot be written by a client', async () => {
    expect(await findAllowedRoles((client) => setDoc(doc(client, path), {}))).toEqual([]);
  });

  it('cannot be deleted by a client', async () => {
    expect(await findAllowedRoles((client) => deleteDoc(doc(client, path)))).toEqual([]);
  });

  it('is in a collection that cannot be listed', async () => {
    const [collectionName] = path.split('/');

    expect(
      await findAllowedRoles((client) => getDocsFromServer(collection(client, collectionName))),
    ).toEqual([]);
  });
});

it('lets no client write a notice', async () => {
  const writeNotice = (client) => updateDoc(doc(client, 'groups', GROUP_ID), { notice: null });

  expect(await findAllowedRoles(writeNotice)).toEqual([]);
});

it.each([
  [GROUP_ID, true],
  ['', false],
  [1, false],
  [null, false],
])('allows the preferredScheduleId %j: %s', async (preferredScheduleId, expectedResult) => {
  await seedDocuments({ 'userSettings/owner': createDefaultSettings('en', 'UTC') });

  expect(
    await isAllowed('owner', (client) =>
      updateDoc(doc(client, 'userSettings/owner'), { preferredScheduleId }),
    ),
  ).toBe(expectedResult);
});
