import { FieldPath } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { isPersonalSpaceId } from '@streamside/domain/groups/group';

import type { MigrationStep } from './migrationStep';
import { syncMemberName } from '../../functions/src/groups/memberNames';

export const MEMBER_NAME_STEP: MigrationStep = {
  description: 'List the names of each group’s members',
  queryDocuments: (firestore) => firestore.collection(COLLECTIONS.memberships),
  async isPending(membership, firestore) {
    const { groupId, userId } = membership.data();
    if (isPersonalSpaceId(groupId)) return false;
    const names = await firestore.collection(COLLECTIONS.memberNames).doc(groupId).get();
    return names.get(new FieldPath('namesByUserId', userId)) === undefined;
  },
  migrateDocument: (membership, firestore) =>
    syncMemberName(firestore, {
      groupId: membership.get('groupId'),
      userId: membership.get('userId'),
    }),
};
