import { focusManager } from '@tanstack/react-query';

import type { Group } from '@streamside/domain/groups/group';
import { isAlertAllowed } from '@streamside/domain/notifications/alert';
import { isNewPost } from '@streamside/domain/posts/readState';

import { subscribeToForeground } from '@/platform/appActivity';
import { isNetworkError, isPermissionDenied } from '@/services/firebase/errors';
import {
  createActivityCandidates,
  createMessageCandidates,
  createNewPostCandidates,
  createPushCandidate,
  type AlertCandidate,
} from '@/services/notifications/alertCandidates';
import { deliverAlerts } from '@/services/notifications/deliverAlerts';
import { getUnreadNotificationsSource } from '@/services/notifications/notificationDocuments';
import { isSubjectVisible, type OpenRoute } from '@/services/notifications/notificationRoutes';
import type { Session } from '@/stores/session';

/** Shows alerts for activity, new posts, messages and pushes while the app runs. Returns the stop function. */
export function startLiveAlerts(
  session: Session,
  getOpenRoute: () => OpenRoute | undefined,
): () => void {
  const { pushGateway, errorReporter } = session.dependencies;
  const { conversations } = session.messages;
  const unreadNotifications = session.getLiveQuery(getUnreadNotificationsSource(session));
  const getGroups = (): Group[] => session.groups.getData() ?? [];
  // What arrived before the app was opened is announced by its badges.
  let foregroundTime = focusManager.isFocused() ? Date.now() : Infinity;

  function shouldShow(candidate: AlertCandidate): boolean {
    const openRoute = focusManager.isFocused() ? getOpenRoute() : undefined;
    return (
      candidate.createdAt >= foregroundTime &&
      !isSubjectVisible(candidate.subject, openRoute) &&
      isAlertAllowed(candidate, {
        isActivityOn: session.notificationPrefs.state.getState()?.activity ?? false,
        mutedConversationIds: session.settings.state.getState()?.mutedConversationIds ?? [],
        blockedUserIds: session.blockedUserIds.getData() ?? [],
      })
    );
  }

  // An item that fails stays unhandled, so the next snapshot or the background task retries it.
  function handleError(error: unknown): void {
    if (session.isDisposed() || isNetworkError(error) || isPermissionDenied(error)) return;
    errorReporter.reportError(error);
  }

  function handleCandidates(candidates: AlertCandidate[]): void {
    // After a launch in the background, waiting items belong to the background task.
    if (foregroundTime === Infinity) return;
    deliverAlerts(session, candidates, shouldShow).catch(handleError);
  }

  function handleConversations(): void {
    handleCandidates(createMessageCandidates(session, conversations.getData() ?? [], getGroups()));
  }

  function handleNotifications(): void {
    handleCandidates(
      createActivityCandidates(session, unreadNotifications.getData() ?? [], getGroups()),
    );
  }

  function handleLatestPosts(): void {
    const reader = session.newPosts.reader.getState();
    const { data: posts = [] } = session.newPosts.latestPosts.getState();
    const newPosts = posts.filter((post) => reader && isNewPost(post, reader));
    const blockedUserIds = session.blockedUserIds.getData() ?? [];
    handleCandidates(createNewPostCandidates(session, newPosts, getGroups(), blockedUserIds));
  }

  handleConversations();
  handleNotifications();
  handleLatestPosts();
  const unsubscribes = [
    subscribeToForeground(() => (foregroundTime = Date.now())),
    conversations.state.subscribe(handleConversations),
    session.newPosts.latestPosts.subscribe(handleLatestPosts),
    unreadNotifications.start(),
    unreadNotifications.state.subscribe(handleNotifications),
    pushGateway.onReceive((alert) => handleCandidates([createPushCandidate(alert)])),
  ];
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
