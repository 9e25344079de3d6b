import { randomUUID } from 'node:crypto';

import { test } from './support/appFixture';
import { SEED_GROUPS } from '../../dev/seed/members';
import { notifyOfGroupChange } from '../../functions/src/notifications/notificationWrites';

const TYPES = [
  'groupNotice',
  'memberRemoved',
  'groupInherited',
  'contentReported',
  'promoted',
  'joinDeclined',
] as const;

test('group changes @main', async ({ app }) => {
  const { t, firestore, community } = app;
  const userId = await app.createUser();
  const name = SEED_GROUPS.youngAdults.name[community.locale];
  const group = { id: randomUUID(), name };
  await firestore.runTransaction(async (transaction) => {
    for (const type of TYPES)
      notifyOfGroupChange(firestore, transaction, { type, group, recipientIds: [userId] });
    transaction.set(firestore.doc(`groupDirectory/${group.id}`), {
      name,
      churchName: '',
      searchTokens: [],
      isListed: false,
    });
    transaction.set(firestore.doc(`joinRequests/${group.id}_${userId}`), {
      groupId: group.id,
      userId,
      status: 'rejected',
      createdAt: new Date(),
      decidedBy: null,
    });
  });
  await app.open(userId);

  await app.pressButton(t('notifications.bellUnread'));
  await app.waitForText(t('notifications.sentences.promoted', { group: name }));
  await app.capture('notifications-group-changes');
  await app.pressButton(t('common.back'));
  await app.pressTab(t('common.tabs.Groups'));
  await app.waitForText(t('groups.requests.mine'));
  await app.capture('groups-request-rejected');
});
