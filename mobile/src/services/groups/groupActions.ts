import type { GroupInput } from '@streamside/domain/groups/group';
import {
  createGroupContract,
  deleteGroupContract,
  joinGroupByCodeContract,
  leaveGroupContract,
  promoteMemberContract,
  removeMemberContract,
  updateGroupContract,
  type JoinResult,
  type MemberTarget,
} from '@streamside/domain/groups/groupCallables';
import { LONG_REQUEST_TIMEOUT_MS } from '@streamside/domain/limits';

import { invokeCallable } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

/** A retry with the same `requestId` returns the same group. */
export async function createGroup(
  context: ServiceContext,
  input: GroupInput & { requestId?: string },
): Promise<string> {
  return (await invokeCallable(context, createGroupContract, input)).groupId;
}

export async function updateGroup(
  context: ServiceContext,
  groupId: string,
  input: GroupInput,
): Promise<void> {
  await invokeCallable(context, updateGroupContract, { ...input, groupId });
}

export async function deleteGroup(context: ServiceContext, groupId: string): Promise<void> {
  await invokeCallable(context, deleteGroupContract, { groupId }, LONG_REQUEST_TIMEOUT_MS);
}

export function joinGroupByCode(context: ServiceContext, inviteCode: string): Promise<JoinResult> {
  return invokeCallable(context, joinGroupByCodeContract, { inviteCode });
}

export async function leaveGroup(context: ServiceContext, groupId: string): Promise<void> {
  await invokeCallable(context, leaveGroupContract, { groupId });
}

export async function promoteMember(context: ServiceContext, target: MemberTarget): Promise<void> {
  await invokeCallable(context, promoteMemberContract, target);
}

export async function removeMember(context: ServiceContext, target: MemberTarget): Promise<void> {
  await invokeCallable(context, removeMemberContract, target);
}
