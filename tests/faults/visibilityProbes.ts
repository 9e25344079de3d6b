import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
} from 'firebase/firestore';

import { getWeekStart } from '@streamside/domain/dates/week';

import { isPermissionDenied } from '@/services/firebase/errors';

import type { SignedInUser } from '../support/fixtures';
import { getTestDate } from '../support/scheduleFixtures';

/** Reads what belongs to the group or the user `id`, as `viewer`. */
type Probe = (viewer: SignedInUser, id: string) => Promise<unknown>;

export function ignoreDenial(error: unknown) {
  if (!isPermissionDenied(error)) throw error;
}

function createDocumentProbe(getPath: (id: string) => string): Probe {
  return ({ firestore }, id) => getDocFromServer(doc(firestore, getPath(id)));
}

function createQueryProbe(collectionName: string, fieldName: string): Probe {
  return ({ firestore }, id) =>
    getDocsFromServer(query(collection(firestore, collectionName), where(fieldName, '==', id)));
}

export const MEMBER_PROBES: Record<string, Probe> = {
  groups: createDocumentProbe((id) => `groups/${id}`),
  memberNames: createDocumentProbe((id) => `memberNames/${id}`),
  messages: ({ firestore }, id) =>
    getDocsFromServer(collection(firestore, `conversations/group_${id}/messages`)),
  readingMonths: createDocumentProbe((id) => `readingMonths/${id}_${getTestDate().slice(0, 7)}`),
  sharingWeeks: createDocumentProbe((id) => `sharingWeeks/${id}_${getWeekStart(getTestDate())}`),
};

export const LEADER_PROBES: Record<string, Probe> = {
  groupInvites: createDocumentProbe((id) => `groupInvites/${id}`),
  joinRequests: createQueryProbe('joinRequests', 'groupId'),
  reports: ({ firestore, userId }, id) =>
    getDocsFromServer(
      query(
        collection(firestore, 'reports'),
        where('groupId', '==', id),
        where('target.userId', '!=', userId),
      ),
    ),
  sharingSummaries: createDocumentProbe((id) => `sharingSummaries/${id}`),
};

export const OWNER_PROBES: Record<string, Probe> = {
  accessLists: createDocumentProbe((id) => `accessLists/${id}`),
  highlights: createQueryProbe('highlights', 'ownerId'),
  readStates: createDocumentProbe((id) => `readStates/${id}`),
  readingMonths: (viewer, id) => MEMBER_PROBES.readingMonths(viewer, `personal_${id}`),
};

export const SERVER_PROBES: Record<string, Probe> = {
  dailyUsage: createQueryProbe('dailyUsage', 'userId'),
  reportSubmissions: createQueryProbe('reportSubmissions', 'reporterId'),
};

/** For each of `probes`, those of `ids` for which the rules let `viewer` read. */
export async function listReadableIds(
  viewer: SignedInUser,
  probes: Record<string, Probe>,
  ids: string[],
) {
  const entries = Object.entries(probes).map(async ([name, probe]) => {
    const results = await Promise.all(ids.map((id) => probe(viewer, id).catch(ignoreDenial)));
    return [name, ids.filter((_id, index) => results[index])];
  });
  return Object.fromEntries(await Promise.all(entries));
}
