import { arrayUnion } from 'firebase/firestore/lite';

import { createDefaultSettings } from '@streamside/domain/accounts/userSettings';
import { getGroupConversationId } from '@streamside/domain/conversations/conversation';
import { getPersonalSpaceId, isPersonalSpaceId } from '@streamside/domain/groups/group';
import { createDirectoryDocument } from '@streamside/domain/groups/groupDirectory';
import { DEFAULT_NOTIFICATION_PREFS } from '@streamside/domain/notifications/notificationPrefs';

// These mirror what the functions write, so that arranging a test costs one commit.

function createMembershipDocuments(
  groupId: string,
  memberIds: string[],
  details: object,
  time: Date,
) {
  const [ownerId] = memberIds;
  const isPersonal = isPersonalSpaceId(groupId);
  const roles = { ownerId, memberIds, leaderIds: [ownerId] };
  const documents = {
    [`groups/${groupId}`]: { ...details, ...roles, isPersonal, createdAt: time, deletedAt: null },
  };
  for (const userId of memberIds) {
    const origin =
      userId === ownerId
        ? { role: 'leader', joinMethod: 'creation' }
        : { role: 'member', joinMethod: 'inviteCode' };
    documents[`memberships/${groupId}_${userId}`] = { groupId, userId, ...origin, joinedAt: time };
    documents[`accessLists/${userId}`] = { groupIds: arrayUnion(groupId) };
  }
  return documents;
}

/** An account that has finished profile setup and seen the reminder offer. */
export function createAccountDocuments(userId: string, displayName: string, settings = {}) {
  const now = new Date();
  const counts = { followerCount: 0, followingCount: 0 };
  const details = { name: '', churchName: '', description: '' };
  return {
    ...createMembershipDocuments(getPersonalSpaceId(userId), [userId], details, now),
    [`users/${userId}`]: { displayName, churchName: '', avatar: null, ...counts, createdAt: now },
    [`notificationPrefs/${userId}`]: { ...DEFAULT_NOTIFICATION_PREFS, hasSeenReminderOffer: true },
    [`userSettings/${userId}`]: {
      ...createDefaultSettings('en', 'UTC'),
      guidelinesAcceptedAt: now,
      faithRecordsConsentedAt: now,
      ...settings,
    },
  };
}

/** A group that the first of `memberIds` leads. */
export function createGroupDocuments(
  groupId: string,
  memberIds: string[],
  { inviteCode, name = 'Tuesday QT', churchName = '', description = '' },
) {
  const now = new Date();
  return {
    ...createMembershipDocuments(groupId, memberIds, { name, churchName, description }, now),
    [`groupInvites/${groupId}`]: { inviteCode, removedUserIds: [] },
    [`groupDirectory/${groupId}`]: createDirectoryDocument({ name, churchName }),
    [`conversations/${getGroupConversationId(groupId)}`]: {
      kind: 'group',
      groupId,
      memberIds,
      lastMessage: null,
      lastMessageAt: now,
    },
  };
}
