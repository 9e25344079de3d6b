import { runMigrations } from './runMigrations';
import { createIsolatedFirestore } from '../../tests/support/adminFirestore';
import { createNotificationData } from '../../tests/support/commentDocuments';

async function migrateNotification(fields: object) {
  const firestore = createIsolatedFirestore();
  const ref = firestore.doc('notifications/stored');
  await ref.set(createNotificationData('hannah', 'grace', fields));
  await runMigrations(firestore, { isDryRun: false, printLine() {} });
  return ref.get();
}

it('deletes the notification of a new post', async () => {
  expect((await migrateNotification({ type: 'groupPost' })).exists).toBe(false);
});

it('lets another notification expire 90 days after it was created', async () => {
  const snapshot = await migrateNotification({ createdAt: new Date('2027-01-01') });
  expect(snapshot.get('expiresAt').toDate()).toEqual(new Date('2027-04-01'));
});
