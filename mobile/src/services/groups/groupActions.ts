import { doc } from 'firebase/firestore';
import type { z } from 'zod';

import { COLLECTIONS } from '@streamside/domain/collections';
import { groupInviteSchema, type GroupInput } from '@streamside/domain/groups/group';
import {
  createGroupContract,
  joinGroupByCodeContract,
} from '@streamside/domain/groups/groupCallables';

import { fetchDocument, invokeCallable } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

export async function createGroup(context: ServiceContext, input: GroupInput): Promise<string> {
  return (await invokeCallable(context, createGroupContract, input)).groupId;
}

export function joinGroupByCode(
  context: ServiceContext,
  inviteCode: string,
): Promise<z.infer<typeof joinGroupByCodeContract.outputSchema>> {
  return invokeCallable(context, joinGroupByCodeContract, { inviteCode });
}

export async function fetchInviteCode(
  { firestore }: ServiceContext,
  groupId: string,
): Promise<string | null> {
  const ref = doc(firestore, COLLECTIONS.groupInvites, groupId);
  return (await fetchDocument(ref, groupInviteSchema))?.inviteCode ?? null;
}
