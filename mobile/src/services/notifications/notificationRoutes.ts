import { getGroupConversationId } from '@streamside/domain/conversations/conversation';
import {
  isKeptWithoutMembership,
  type ActivityNotification,
} from '@streamside/domain/notifications/activityNotification';
import type { AlertSubject } from '@streamside/domain/notifications/alert';

import type { RootStackParamList } from '@/types/routes';

/** The arguments of `navigate`. */
export type NotificationRoute =
  | ['PostDetail', RootStackParamList['PostDetail']]
  | ['GroupDetail', RootStackParamList['GroupDetail']]
  | ['GroupReports', RootStackParamList['GroupReports']]
  | ['Thread', RootStackParamList['Thread']]
  | ['Notifications', undefined];

export function getNotificationRoute({
  type,
  postId,
  commentId,
  groupId,
}: Pick<ActivityNotification, 'type' | 'postId' | 'commentId' | 'groupId'>): NotificationRoute {
  if (postId !== null) return ['PostDetail', { postId, commentId: commentId ?? undefined }];
  if (groupId === null || isKeptWithoutMembership(type)) return ['Notifications', undefined];
  switch (type) {
    case 'contentReported':
      return ['GroupReports', { groupId }];
    case 'messageRemoved':
      return ['Thread', { conversationId: getGroupConversationId(groupId) }];
    case 'joinRequest':
      return ['GroupDetail', { groupId, tab: 'admin' }];
    case 'memberJoined':
      return ['GroupDetail', { groupId, tab: 'members' }];
    default:
      return ['GroupDetail', { groupId }];
  }
}

type AlertRoute =
  | NotificationRoute
  | ['NewSharing', undefined]
  | ['PassageReader' | 'MeditationComposer', { passageRef: string }];

export interface OpenRoute {
  name: string;
  params?: object;
}

/** The parameters that say what a screen shows, as opposed to where it is scrolled. */
const SUBJECT_PARAMS = ['postId', 'groupId', 'conversationId', 'passageRef'];

/** The screens that list every item of a type as it arrives. */
const LIST_SCREEN_NAMES: Partial<Record<AlertSubject['type'], string>> = {
  activity: 'Notifications',
  conversation: 'Messages',
};

export function getAlertRoute(subject: AlertSubject): AlertRoute {
  switch (subject.type) {
    case 'activity':
      return getNotificationRoute(subject.notification);
    case 'conversation':
      return ['Thread', { conversationId: subject.conversationId }];
    case 'newSharing':
      return ['NewSharing', undefined];
    case 'passage':
      return ['PassageReader', { passageRef: subject.passageRef }];
    case 'meditation':
      return ['MeditationComposer', { passageRef: subject.passageRef }];
  }
}

export function isSubjectOpen(subject: AlertSubject, openRoute: OpenRoute | undefined): boolean {
  const [name, params] = getAlertRoute(subject);
  const subjectParams: Record<string, unknown> = { ...params };
  const openParams: Record<string, unknown> = { ...openRoute?.params };
  return (
    openRoute?.name === name &&
    SUBJECT_PARAMS.every((key) => subjectParams[key] === openParams[key])
  );
}

/** True when the open screen already shows what the alert would announce. */
export function isSubjectVisible(subject: AlertSubject, openRoute: OpenRoute | undefined): boolean {
  const isListOpen = openRoute !== undefined && openRoute.name === LIST_SCREEN_NAMES[subject.type];
  return isListOpen || isSubjectOpen(subject, openRoute);
}
