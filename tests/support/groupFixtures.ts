import { COLLECTIONS } from '@streamside/domain/collections';

import { createIsolatedFirestore } from './adminFirestore';
import { createAccount } from '../../functions/src/accounts/createAccount';
import { createSharedGroup } from '../../functions/src/groups/createGroup';
import { joinByCode } from '../../functions/src/groups/joinByCode';

export const GROUP_DETAILS = { name: 'Tuesday QT', churchName: 'Grace Church', description: '' };

/** A group of `leader` and `member`, beside `outsider`, in a project with no triggers. */
export async function createIsolatedGroup() {
  const firestore = createIsolatedFirestore();
  const [leader, member, outsider] = await Promise.all(
    ['leader', 'member', 'outsider'].map(async (userId) => {
      await createAccount({ firestore, userId }, { locale: 'en', timezone: 'UTC' });
      return { firestore, userId };
    }),
  );
  const readData = async (path: string) => (await firestore.doc(path).get()).data();
  const { groupId } = await createSharedGroup(leader, GROUP_DETAILS);
  const { inviteCode } = await readData(`${COLLECTIONS.groupInvites}/${groupId}`);
  await joinByCode(member, { inviteCode });

  /** Whether each of the four documents that record a membership has `userId`. */
  async function readMembershipRecords(userId: string) {
    return [
      (await readData(`memberships/${groupId}_${userId}`)) !== undefined,
      (await readData(`groups/${groupId}`)).memberIds.includes(userId),
      (await readData(`accessLists/${userId}`)).groupIds.includes(groupId),
      (await readData(`conversations/group_${groupId}`)).memberIds.includes(userId),
    ];
  }

  return {
    firestore,
    leader,
    member,
    outsider,
    groupId,
    inviteCode,
    readData,
    readMembershipRecords,
  };
}

export const MEMBER_RECORDS = [true, true, true, true];
export const NON_MEMBER_RECORDS = [false, false, false, false];

export function createIds(prefix: string, count: number) {
  return Array.from({ length: count }, (_, index) => `${prefix}-${index}`);
}

/** Accounts that are in no group. */
export function createCallers(firestore, count: number, prefix = 'guest') {
  return Promise.all(
    createIds(prefix, count).map(async (userId) => {
      await createAccount({ firestore, userId }, { locale: 'en', timezone: 'UTC' });
      return { firestore, userId };
    }),
  );
}
