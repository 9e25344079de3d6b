import { Timestamp } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { NOTIFICATION_LIFETIME_MS } from '@streamside/domain/notifications/activityNotification';

import type { MigrationStep } from './migrationStep';

export const NOTIFICATION_STEPS: MigrationStep[] = [
  {
    description: 'Delete the notifications of new posts, which the read state replaces',
    queryDocuments: (firestore) =>
      firestore.collection(COLLECTIONS.notifications).where('type', '==', 'groupPost'),
    isPending: () => true,
    migrateDocument: ({ ref }) => ref.delete(),
  },
  {
    description: 'Give each notification an expiry time',
    queryDocuments: (firestore) => firestore.collection(COLLECTIONS.notifications),
    // In a dry run, the documents of the step above still exist.
    isPending: (snapshot) => !snapshot.get('expiresAt') && snapshot.get('type') !== 'groupPost',
    migrateDocument(snapshot) {
      const expiryTime = snapshot.get('createdAt').toMillis() + NOTIFICATION_LIFETIME_MS;
      return snapshot.ref.update({ expiresAt: Timestamp.fromMillis(expiryTime) });
    },
  },
];
