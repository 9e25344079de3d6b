import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/v2/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import {
  cancelJoinRequestContract,
  createGroupContract,
  createJoinRequestContract,
  decideJoinRequestContract,
  deleteGroupContract,
  demoteLeaderContract,
  joinGroupByCodeContract,
  leaveGroupContract,
  previewInviteContract,
  promoteMemberContract,
  regenerateInviteCodeContract,
  removeMemberContract,
  updateGroupContract,
} from '@streamside/domain/groups/groupCallables';

import { createSharedGroup } from './createGroup';
import { cleanUpGroup, deleteSharedGroup } from './deleteGroup';
import { updateGroupDetails } from './groupDetails';
import { replaceInviteCode } from './inviteCodes';
import { findInvitedGroup, joinByCode } from './joinByCode';
import { cancelRequest, decideRequest, submitRequest } from './joinRequests';
import {
  demoteGroupLeader,
  leaveSharedGroup,
  promoteGroupMember,
  removeGroupMember,
} from './memberActions';
import { createCallable } from '../core/callable';

/** For the callables that show the caller's text or name to other people. */
const UNSUSPENDED = { requirement: 'unsuspended' } as const;

export const createGroup = createCallable(createGroupContract, createSharedGroup, UNSUSPENDED);
export const updateGroup = createCallable(updateGroupContract, updateGroupDetails, UNSUSPENDED);
export const deleteGroup = createCallable(deleteGroupContract, deleteSharedGroup);

export const previewInvite = createCallable(previewInviteContract, findInvitedGroup);
export const joinGroupByCode = createCallable(joinGroupByCodeContract, joinByCode, UNSUSPENDED);
export const regenerateInviteCode = createCallable(regenerateInviteCodeContract, replaceInviteCode);

export const createJoinRequest = createCallable(
  createJoinRequestContract,
  submitRequest,
  UNSUSPENDED,
);
export const cancelJoinRequest = createCallable(cancelJoinRequestContract, cancelRequest);
export const decideJoinRequest = createCallable(decideJoinRequestContract, decideRequest);

export const leaveGroup = createCallable(leaveGroupContract, leaveSharedGroup);
export const removeMember = createCallable(removeMemberContract, removeGroupMember);
export const promoteMember = createCallable(promoteMemberContract, promoteGroupMember);
export const demoteLeader = createCallable(demoteLeaderContract, demoteGroupLeader);

export const onGroupDeleted = onDocumentUpdated(
  { document: `${COLLECTIONS.groups}/{groupId}`, retry: true, timeoutSeconds: 540 },
  async ({ data, params }) => {
    if (!data?.after.get('deletedAt') || data.before.get('deletedAt')) return;
    await cleanUpGroup(getFirestore(), params.groupId);
  },
);
