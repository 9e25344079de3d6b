import { randomUUID } from 'node:crypto';

import { createDefaultSettings } from '@streamside/domain/accounts/userSettings';
import { getGroupConversationId } from '@streamside/domain/conversations/conversation';
import { getPersonalSpaceId } from '@streamside/domain/groups/group';
import { DEFAULT_NOTIFICATION_PREFS } from '@streamside/domain/notifications/notificationPrefs';

import { createIsolatedProject } from './isolatedProject';
import { nativeState } from './nativeState';
import { renderApp } from './renderApp';

const createdAt = new Date('2015-01-01');

function createGroupData(name: string, memberIds: string[], isPersonal = false) {
  const [ownerId] = memberIds;
  const details = { name, churchName: '', description: '', isPersonal, createdAt, deletedAt: null };
  return { ...details, ownerId, memberIds, leaderIds: [ownerId] };
}

/**
 * A Firestore project with the real rules and no triggers, so that bulk data loads quickly. It
 * holds one user, who leads `groupCount` groups ("Group 0", …) of the same `memberCount` members.
 */
export async function createMemberProject({ groupCount = 1, memberCount = 8 } = {}) {
  const userId = randomUUID();
  const otherUserIds = Array.from({ length: memberCount - 1 }, (_, index) => `member-${index}`);
  const memberIds = [userId, ...otherUserIds];
  const groupIds = Array.from({ length: groupCount }, (_, index) => `group-${index}`);
  const personalSpaceId = getPersonalSpaceId(userId);
  const project = createIsolatedProject(userId);

  const documents = {
    [`accessLists/${userId}`]: { groupIds: [personalSpaceId, ...groupIds] },
    [`groups/${personalSpaceId}`]: createGroupData('', [userId], true),
    [`notificationPrefs/${userId}`]: { ...DEFAULT_NOTIFICATION_PREFS, hasSeenReminderOffer: true },
    [`userSettings/${userId}`]: {
      ...createDefaultSettings('en', 'UTC'),
      guidelinesAcceptedAt: createdAt,
      faithRecordsConsentedAt: createdAt,
    },
  };
  memberIds.forEach((id, index) => {
    const counts = { followerCount: 0, followingCount: 0 };
    const profile = { displayName: `Member ${index}`, churchName: '', avatar: null, createdAt };
    documents[`users/${id}`] = { ...profile, ...counts };
  });
  const namesByUserId = Object.fromEntries(memberIds.map((id, index) => [id, `Member ${index}`]));
  groupIds.forEach((groupId, index) => {
    documents[`groups/${groupId}`] = createGroupData(`Group ${index}`, memberIds);
    documents[`memberNames/${groupId}`] = { namesByUserId };
    documents[`conversations/${getGroupConversationId(groupId)}`] = {
      kind: 'group',
      groupId,
      memberIds,
      lastMessage: null,
      lastMessageAt: createdAt,
    };
  });
  await project.writeDocuments(documents);

  return {
    ...project,
    userId,
    otherUserIds,
    groupIds,
    /** Renders the app on this project, with list rows of `rowHeight` points. */
    launchApp({ rowHeight = 180 } = {}) {
      nativeState.listRowHeight = rowHeight;
      return renderApp(project.deviceOptions);
    },
  };
}
