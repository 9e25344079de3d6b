import { RELEASE_DOCUMENT_PATH } from '@streamside/domain/release';

import { runMigrations } from './runMigrations';
import { createIsolatedFirestore } from '../../tests/support/adminFirestore';

const MALFORMED_DOCUMENTS = [
  [
    'userSettings/hannah',
    { lastTargetGroupIds: [1, 'tuesday'] },
    { lastTargetGroupIds: ['tuesday'] },
  ],
  [
    'posts/draft',
    { status: 'draft', targetGroupIds: ['tuesday', 1] },
    { targetGroupIds: ['tuesday'] },
  ],
  [
    'sermonNotes/note',
    { localDates: ['2027-13-45', '2027-01-03'] },
    { localDates: ['2027-01-03'] },
  ],
  ['posts/post/comments/reply', { parentCommentId: 1 }, { parentCommentId: '1' }],
  ['users/hannah', { displayName: '\u3164' }, { displayName: '?' }],
];

const migrateData = (firestore, isDryRun = false) =>
  runMigrations(firestore, { isDryRun, printLine() {} });
const readData = async (firestore, path: string) => (await firestore.doc(path).get()).data();

async function createMalformedProject() {
  const firestore = createIsolatedFirestore();
  await Promise.all(MALFORMED_DOCUMENTS.map(([path, data]) => firestore.doc(path).set(data)));
  return firestore;
}

it.each(MALFORMED_DOCUMENTS)('repairs %s', async (path, _data, expectedFields) => {
  const firestore = await createMalformedProject();

  await migrateData(firestore);

  expect(await readData(firestore, path)).toMatchObject(expectedFields);
});

it('changes nothing when it runs again', async () => {
  const firestore = await createMalformedProject();
  await migrateData(firestore);

  expect(await migrateData(firestore)).toBe(0);
});

it('counts in a dry run the changes that a real run then makes', async () => {
  const firestore = await createMalformedProject();

  const pendingCount = await migrateData(firestore, true);

  expect(pendingCount).toBeGreaterThan(MALFORMED_DOCUMENTS.length);
  expect(await migrateData(firestore)).toBe(pendingCount);
});

it.each([
  ['1.0.0', '1.1.0'],
  ['1.10.0', '1.10.0'],
])('takes the minimum app version from %s to %s', async (minimumAppVersion, expectedVersion) => {
  const firestore = createIsolatedFirestore();
  await firestore.doc(RELEASE_DOCUMENT_PATH).set({ minimumAppVersion });

  await migrateData(firestore);

  expect(await readData(firestore, RELEASE_DOCUMENT_PATH)).toEqual({
    minimumAppVersion: expectedVersion,
  });
});
