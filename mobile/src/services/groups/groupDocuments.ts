import { collection, doc, query, where, type Query } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { groupInviteSchema, groupSchema, type Group } from '@streamside/domain/groups/group';

import {
  listenToDocument,
  listenToQuery,
  type Observer,
  type Unsubscribe,
} from '../firebase/listeners';
import { fetchDocuments, fetchReadableDocument } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

/** The prefix of every cached query that only a member of the group may see. */
export function getGroupQueryKey(groupId: string): string[] {
  return ['group', groupId];
}

/** `memberIds` changes in the same transaction as the access list that the rules read. */
function createMyGroupsQuery({ firestore, userId }: ServiceContext): Query {
  const groups = collection(firestore, COLLECTIONS.groups);
  return query(groups, where('memberIds', 'array-contains', userId));
}

export function listenToMyGroups(
  context: ServiceContext,
  observer: Observer<Group[]>,
): Unsubscribe {
  return listenToQuery(createMyGroupsQuery(context), groupSchema, observer);
}

export function fetchMyGroups(context: ServiceContext): Promise<Group[]> {
  return fetchDocuments(createMyGroupsQuery(context), groupSchema);
}

/** Null unless the user is a member. */
export function fetchMyGroup(
  { firestore }: ServiceContext,
  groupId: string,
): Promise<Group | null> {
  return fetchReadableDocument(doc(firestore, COLLECTIONS.groups, groupId), groupSchema);
}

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
