import { FieldValue } from 'firebase-admin/firestore';

import { createDefaultSettings } from '@streamside/domain/accounts/userSettings';
import { COLLECTIONS, type CollectionName } from '@streamside/domain/collections';
import type { Locale } from '@streamside/domain/fields';
import { getPersonalSpaceId } from '@streamside/domain/groups/group';
import { DEFAULT_NOTIFICATION_PREFS } from '@streamside/domain/notifications/notificationPrefs';

import type { Caller } from '../core/callable';
import { getDocumentRef } from '../core/documents';
import { createFailure } from '../core/failure';
import { writeNewGroup } from '../groups/membershipWrites';

/** Creates the user and the personal space in one transaction; does nothing if they exist. */
export function createAccount(
  { firestore, userId }: Caller,
  { locale, timezone }: { locale: Locale; timezone: string },
): Promise<void> {
  const getUserRef = (collectionName: CollectionName) =>
    getDocumentRef(firestore, collectionName, userId);

  return firestore.runTransaction(async (transaction) => {
    const [accessList, deletionMarker] = await transaction.getAll(
      getUserRef(COLLECTIONS.accessLists),
      getUserRef(COLLECTIONS.accountDeletions),
    );
    if (deletionMarker?.exists) {
      throw createFailure('accountDeleted', `userId (${userId}) has a deletion marker`);
    }
    if (accessList?.exists) return;

    transaction.create(getUserRef(COLLECTIONS.users), {
      displayName: '',
      churchName: '',
      avatar: null,
      followerCount: 0,
      followingCount: 0,
      createdAt: FieldValue.serverTimestamp(),
    });
    transaction.create(
      getUserRef(COLLECTIONS.userSettings),
      createDefaultSettings(locale, timezone),
    );
    transaction.create(getUserRef(COLLECTIONS.notificationPrefs), DEFAULT_NOTIFICATION_PREFS);
    transaction.create(getUserRef(COLLECTIONS.accessLists), { groupIds: [] });
    writeNewGroup(firestore, transaction, {
      id: getPersonalSpaceId(userId),
      name: '',
      churchName: '',
      description: '',
      ownerId: userId,
    });
  });
}
