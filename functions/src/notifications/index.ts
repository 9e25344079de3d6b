import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { joinRequestSchema, membershipSchema } from '@streamside/domain/groups/group';

import { notifyOfJoinRequest, notifyOfNewMember } from './groupNotifications';
import { recheckGroupAccess } from './notificationAccess';
import { parseSnapshot } from '../core/documents';
import { syncMemberName } from '../groups/memberNames';
import { refreshLastActiveTime } from '../schedules/sharingMarks';

// Posts, reactions and comments notify from their own triggers.

export const onJoinRequestWritten = onDocumentWritten(
  { document: `${COLLECTIONS.joinRequests}/{requestId}`, retry: true },
  async ({ data, time }) => {
    const before = parseSnapshot(data?.before, joinRequestSchema);
    const after = parseSnapshot(data?.after, joinRequestSchema);
    const request = after ?? (before?.status === 'pending' ? before : null);
    if (!request || before?.status === after?.status) return;
    await notifyOfJoinRequest(getFirestore(), request, Date.parse(time));
  },
);

export const onMembershipWritten = onDocumentWritten(
  { document: `${COLLECTIONS.memberships}/{membershipId}`, retry: true },
  async ({ data }) => {
    const before = parseSnapshot(data?.before, membershipSchema);
    const after = parseSnapshot(data?.after, membershipSchema);

    if (after && !before) await notifyOfNewMember(getFirestore(), after);
    if (before && !after) await recheckGroupAccess(getFirestore(), before.groupId, before.userId);
    const membership = after ?? before;
    if (!membership) return;
    await syncMemberName(getFirestore(), membership);
    await refreshLastActiveTime(getFirestore(), membership);
  },
);
