import type { QueryClient } from '@tanstack/react-query';

import type { Conversation } from '@streamside/domain/conversations/conversation';
import type { Group } from '@streamside/domain/groups/group';
import { createItemKey } from '@streamside/domain/moderation/hiddenItems';
import type { ActivityNotification } from '@streamside/domain/notifications/activityNotification';
import { alertSubjectSchema, type Alert } from '@streamside/domain/notifications/alert';
import type { Post } from '@streamside/domain/posts/post';

import { i18n } from '@/i18n/i18n';
import { formatDisplayName } from '@/i18n/profileText';

import { describeNotification } from './notificationText';
import type { ServiceContext } from '../firebase/serviceContext';
import { getProfileQuery } from '../profiles/profileDocument';

/** An alert whose text is fetched only if it is to be shown. */
export interface AlertCandidate extends Omit<Alert, 'title' | 'body'> {
  fetchText(): Promise<Pick<Alert, 'title' | 'body'>>;
}

type CandidateContext = ServiceContext & { queryClient: QueryClient };

async function fetchDisplayName(context: CandidateContext, userId: string): Promise<string> {
  return formatDisplayName(await context.queryClient.fetchQuery(getProfileQuery(context, userId)));
}

function findGroupName(groups: Group[], groupId: string | null): string | undefined {
  return groups.find(({ id }) => id === groupId)?.name;
}

export function createActivityCandidates(
  context: CandidateContext,
  notifications: ActivityNotification[],
  groups: Group[],
): AlertCandidate[] {
  return notifications.map((notification) => ({
    id: notification.id,
    actorId: notification.actorId,
    createdAt: notification.createdAt,
    subject: alertSubjectSchema.parse({ type: 'activity', notification }),
    async fetchText() {
      const { actorId, groupId } = notification;
      const actorName = actorId === null ? '' : await fetchDisplayName(context, actorId);
      const groupName = findGroupName(groups, groupId) ?? notification.groupName;
      return {
        title: i18n.t('alerts.activityTitle'),
        body: describeNotification(notification, actorName, { groupName }),
      };
    },
  }));
}

/** One for the last message of each conversation. It omits the body, since a lock screen shows it. */
export function createMessageCandidates(
  context: CandidateContext,
  conversations: Conversation[],
  groups: Group[],
): AlertCandidate[] {
  return conversations.flatMap(({ id, groupId, lastMessage, lastMessageAt }) => {
    if (!lastMessage || lastMessage.isErased || lastMessage.senderId === context.userId) return [];
    return {
      id,
      actorId: lastMessage.senderId,
      createdAt: lastMessageAt,
      subject: { type: 'conversation', conversationId: id },
      async fetchText() {
        const name = await fetchDisplayName(context, lastMessage.senderId);
        if (groupId === null) return { title: name, body: i18n.t('alerts.directMessage') };
        return {
          title: findGroupName(groups, groupId) ?? i18n.t('alerts.channels.messages'),
          body: i18n.t('alerts.groupMessage', { name }),
        };
      },
    };
  });
}

/** Every new post has this alert id, so that a later one replaces the notification. */
export const NEW_SHARING_ALERT_ID = 'new-sharing';

/** One for the first of `newPosts`, which are newest first, that no block or report hides. */
export function createNewPostCandidates(
  context: CandidateContext,
  newPosts: Post[],
  groups: Group[],
  blockedUserIds: string[],
): AlertCandidate[] {
  const hiddenItemKeys = groups.flatMap((group) => group.hiddenItemKeys ?? []);
  const post = newPosts.find(
    ({ id, authorId }) =>
      !blockedUserIds.includes(authorId) && !hiddenItemKeys.includes(createItemKey(authorId, id)),
  );
  const group = groups.find(({ id }) => post?.targetGroupIds.includes(id));
  if (!post?.publishedAt || !group) return [];
  return [
    {
      id: NEW_SHARING_ALERT_ID,
      actorId: post.authorId,
      createdAt: post.publishedAt,
      subject: { type: 'newSharing' },
      async fetchText() {
        const name = await fetchDisplayName(context, post.authorId);
        return {
          title: i18n.t('newSharing.title'),
          body: i18n.t('newSharing.alert', { name, group: group.name }),
        };
      },
    },
  ];
}

export function createPushCandidate({ title, body, ...fields }: Alert): AlertCandidate {
  return { ...fields, fetchText: async () => ({ title, body }) };
}
