import { doc } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { groupInviteSchema } from '@streamside/domain/groups/group';
import {
  previewInviteContract,
  regenerateInviteCodeContract,
} from '@streamside/domain/groups/groupCallables';
import type { DirectoryEntry } from '@streamside/domain/groups/groupDirectory';

import { listenToDocument, type Observer, type Unsubscribe } from '../firebase/listeners';
import { invokeCallable } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

/** A listener, since another leader can replace the code at any time. */
export function listenToInviteCode(
  { firestore }: ServiceContext,
  groupId: string,
  observer: Observer<string | null>,
): Unsubscribe {
  return listenToDocument(
    doc(firestore, COLLECTIONS.groupInvites, groupId),
    groupInviteSchema.transform((invite) => invite.inviteCode),
    observer,
  );
}

export async function regenerateInviteCode(
  context: ServiceContext,
  groupId: string,
): Promise<string> {
  return (await invokeCallable(context, regenerateInviteCodeContract, { groupId })).inviteCode;
}

export function fetchInvitedGroup(
  context: ServiceContext,
  inviteCode: string,
): Promise<DirectoryEntry> {
  return invokeCallable(context, previewInviteContract, { inviteCode });
}
