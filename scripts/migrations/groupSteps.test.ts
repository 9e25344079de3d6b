import { runMigrations } from './runMigrations';
import { createIsolatedFirestore } from '../../tests/support/adminFirestore';

const migrateData = (firestore) => runMigrations(firestore, { isDryRun: false, printLine() {} });

it.each([
  ['no read mark', null, 2000],
  ['a read mark from an earlier membership', 1000, 2000],
  ['a later read mark', 3000, 3000],
])('migrates a member with %s', async (_description, lastReadAt, expectedTime) => {
  const firestore = createIsolatedFirestore();
  const readMarkRef = firestore.doc('readMarks/group_tuesday_hannah');
  await firestore
    .doc('memberships/tuesday_hannah')
    .set({ groupId: 'tuesday', userId: 'hannah', joinedAt: new Date(2000) });
  if (lastReadAt) await readMarkRef.set({ lastReadAt: new Date(lastReadAt) });

  await migrateData(firestore);

  expect((await readMarkRef.get()).get('lastReadAt').toMillis()).toBe(expectedTime);
});

it.each([
  [{}, true],
  [{ isListed: false }, false],
])('migrates the directory entry %j to isListed: %s', async (fields, expectedIsListed) => {
  const firestore = createIsolatedFirestore();
  const entryRef = firestore.doc('groupDirectory/tuesday');
  await entryRef.set({ name: 'Tuesday QT', ...fields });

  await migrateData(firestore);

  expect((await entryRef.get()).get('isListed')).toBe(expectedIsListed);
});
