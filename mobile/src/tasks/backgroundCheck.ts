import { userSettingsSchema } from '@streamside/domain/accounts/userSettings';
import { COLLECTIONS } from '@streamside/domain/collections';
import { isAlertAllowed } from '@streamside/domain/notifications/alert';
import { notificationPrefsSchema } from '@streamside/domain/notifications/notificationPrefs';
import { getReminderId, REMINDER_KINDS } from '@streamside/domain/notifications/reminders';

import { i18n } from '@/i18n/i18n';
import type { AppDependencies } from '@/platform/appDependencies';
import { getDeviceLocalDate } from '@/platform/deviceLocale';
import { resetConnection } from '@/platform/firebaseClient';
import { isAuthenticated } from '@/services/accounts/authState';
import { fetchUserDocument } from '@/services/accounts/userDocuments';
import { fetchUnreadConversations } from '@/services/conversations/unreadCounts';
import { isNetworkError } from '@/services/firebase/errors';
import type { ServiceContext } from '@/services/firebase/serviceContext';
import { fetchMyGroups } from '@/services/groups/groupDocuments';
import { fetchBlockedUserIds } from '@/services/moderation/blocks';
import {
  createActivityCandidates,
  createMessageCandidates,
  createNewPostCandidates,
} from '@/services/notifications/alertCandidates';
import { deliverAlerts } from '@/services/notifications/deliverAlerts';
import type { AlertRecipient } from '@/services/notifications/handledAlerts';
import { fetchPostsSinceLastAlert, markPostsChecked } from '@/services/notifications/newPostAlerts';
import { fetchUnreadNotifications } from '@/services/notifications/notificationDocuments';
import { clearNotifications, enqueueNotifierTask } from '@/services/notifications/notifierQueue';
import { fetchHasMeditation } from '@/services/notifications/reminderNotifications';
import { createQueryClient } from '@/services/storage/queryClient';
import { loadDeviceStore } from '@/stores/deviceStore';

type BackgroundContext = ServiceContext & AlertRecipient;

const SETTINGS_SOURCE = { collectionName: COLLECTIONS.userSettings, schema: userSettingsSchema };
const PREFS_SOURCE = {
  collectionName: COLLECTIONS.notificationPrefs,
  schema: notificationPrefsSchema,
};

async function deliverUnreadItems(
  context: BackgroundContext,
  mutedConversationIds: string[],
): Promise<void> {
  const [blockedUserIds, groups, notifications] = await Promise.all([
    fetchBlockedUserIds(context),
    fetchMyGroups(context),
    fetchUnreadNotifications(context),
  ]);
  const unreadConversations = await fetchUnreadConversations(context, blockedUserIds);
  const conversations = unreadConversations.map(({ conversation }) => conversation);

  const { posts, newPosts } = await fetchPostsSinceLastAlert(context, groups);

  const candidateContext = { ...context, queryClient: createQueryClient() };
  const candidates = [
    ...createActivityCandidates(candidateContext, notifications, groups),
    ...createNewPostCandidates(candidateContext, newPosts, groups, blockedUserIds),
    ...createMessageCandidates(candidateContext, conversations, groups),
  ];
  await deliverAlerts(context, candidates, (candidate) =>
    isAlertAllowed(candidate, { isActivityOn: true, mutedConversationIds, blockedUserIds }),
  );
  await markPostsChecked(context, posts);
}

/** For a meditation that the user wrote on another device while this one was closed. */
async function cancelFulfilledReminders(context: BackgroundContext): Promise<void> {
  const localDate = getDeviceLocalDate();
  if (!(await fetchHasMeditation(context, localDate))) return;
  await enqueueNotifierTask(context.dependencies, async () => {
    for (const kind of REMINDER_KINDS) {
      await context.dependencies.localNotifier.cancelScheduled(getReminderId({ kind, localDate }));
    }
  });
}

async function checkAccount(dependencies: AppDependencies): Promise<void> {
  const { firebaseClient, localNotifier } = dependencies;
  const { userId, display } = (await loadDeviceStore(dependencies)).getState();
  if (userId === null) return clearNotifications(dependencies);
  if ((await localNotifier.getPermission()) !== 'granted') return;

  const isDisposed = (): boolean => firebaseClient.auth.currentUser?.uid !== userId;
  const context = { ...firebaseClient, userId, dependencies, isDisposed };
  if (!(await isAuthenticated(context))) return clearNotifications(dependencies);
  await resetConnection(firebaseClient.firestore);
  const [settings, prefs] = await Promise.all([
    fetchUserDocument(context, SETTINGS_SOURCE),
    fetchUserDocument(context, PREFS_SOURCE),
  ]);
  // The account was deleted on another device.
  if (!settings || !prefs) return clearNotifications(dependencies);

  await i18n.changeLanguage(display.locale);
  if (REMINDER_KINDS.some((kind) => prefs[kind])) await cancelFulfilledReminders(context);
  if (prefs.activity) await deliverUnreadItems(context, settings.mutedConversationIds);
}

/**
 * The background task. It opens no Session, since the app may still hold one and two would send
 * the write queue twice. Resolves to whether the check completed.
 */
export async function runBackgroundCheck(dependencies: AppDependencies): Promise<boolean> {
  try {
    await checkAccount(dependencies);
    return true;
  } catch (error) {
    if (!isNetworkError(error)) dependencies.errorReporter.reportError(error);
    return false;
  }
}
