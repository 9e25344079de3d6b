import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/v2/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { followSchema } from '@streamside/domain/profiles/follow';

import { recountFollows } from './followCounts';
import { announceProfileChange } from './profileChanges';
import { parseSnapshot } from '../core/documents';
import { syncNameInAllGroups } from '../groups/memberNames';

export const onFollowWritten = onDocumentWritten(
  { document: `${COLLECTIONS.follows}/{followId}`, retry: true },
  async ({ data }) => {
    const follow =
      parseSnapshot(data?.after, followSchema) ?? parseSnapshot(data?.before, followSchema);
    if (follow) await recountFollows(getFirestore(), follow);
  },
);

export const onProfileUpdated = onDocumentUpdated(
  { document: `${COLLECTIONS.users}/{userId}`, retry: true },
  async ({ data, params }) => {
    if (!data) return;
    await announceProfileChange(getFirestore(), data.before, data.after);
    if (data.before.get('displayName') === data.after.get('displayName')) return;
    await syncNameInAllGroups(getFirestore(), params.userId);
  },
);
