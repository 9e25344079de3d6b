import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { userSettingsSchema, type UserSettings } from '@streamside/domain/accounts/userSettings';
import { COLLECTIONS } from '@streamside/domain/collections';
import type { Group } from '@streamside/domain/groups/group';
import {
  notificationPrefsSchema,
  type NotificationPrefs,
} from '@streamside/domain/notifications/notificationPrefs';

import type { AppDependencies } from '@/platform/appDependencies';
import { listenToBlockedUserIds } from '@/services/profiles/relationships';
import { createQueryClient } from '@/services/storage/queryClient';
import { createQueryPersister } from '@/services/storage/queryPersister';

import { createAppLockStore, type AppLockStore } from './accounts/appLockStore';
import { createUserDocumentStore, type UserDocumentStore } from './accounts/userDocumentStore';
import { createCommentStore, type CommentStore } from './comments/commentStore';
import { createReactionStore, type ReactionStore } from './comments/reactionStore';
import { createMessageStore, type MessageStore } from './conversations/messageStore';
import { createLiveQueries, type LiveQuery } from './core/liveQueries';
import { createRecordStore, type RecordStore } from './core/recordStore';
import { getSessionQuery, type StoreContext } from './core/storeContext';
import { createGroupStore } from './groups/groupStore';
import { createNoteStore, type NoteStore } from './journal/noteStore';
import { createHiddenItemStore } from './moderation/hiddenItemStore';
import { createStandingStore } from './moderation/standingStore';
import { createNewPostStore, type NewPostStore } from './posts/newPostStore';
import { createPostStore, type PostStore } from './posts/postStore';
import { createReadStateStore, type ReadStateStore } from './posts/readStateStore';
import { createPrayerStore, type PrayerStore } from './prayers/prayerStore';
import { trackProfileChanges } from './profiles/profileChanges';
import { createFolloweeStore } from './profiles/relationshipStore';
import type { ReleaseStore } from './releaseStore';
import { createScriptureStore, type ScriptureStore } from './scripture/scriptureStore';

// The first screen renders before the whole journal is read from storage.
const MIRROR_LOAD_DELAY_MS = 500;

/** Everything that belongs to one signed-in user. It is created at sign-in and never shared. */
export interface Session extends StoreContext {
  appLock: AppLockStore;
  settings: UserDocumentStore<UserSettings>;
  notificationPrefs: UserDocumentStore<NotificationPrefs>;
  groups: LiveQuery<Group[]>;
  followeeIds: LiveQuery<string[]>;
  blockedUserIds: LiveQuery<string[]>;
  hiddenItemKeys: StoreApi<string[]>;
  posts: PostStore;
  readState: ReadStateStore;
  newPosts: NewPostStore;
  prayers: PrayerStore;
  reactions: ReactionStore;
  comments: CommentStore;
  notes: NoteStore;
  scripture: ScriptureStore;
  messages: MessageStore;
  /** Text typed into a comment or message input and not sent, keyed by that input. */
  unsentTexts: RecordStore<string>;
  /** Starts the listeners and syncs, and returns their stop function. The account must exist. */
  startSync(): () => void;
  dispose(): Promise<void>;
}

export async function createSession(
  dependencies: AppDependencies,
  userId: string,
  deviceId: string,
  release: ReleaseStore,
): Promise<Session> {
  const queryClient = createQueryClient();
  const persister = await createQueryPersister(queryClient, userId, dependencies);
  const liveQueries = createLiveQueries(queryClient);
  const cleanups = [liveQueries.dispose];
  let isDisposed = false;
  const baseContext: Omit<StoreContext, 'standing'> = {
    ...dependencies.firebaseClient,
    userId,
    deviceId,
    dependencies,
    queryClient,
    release,
    getLiveQuery: liveQueries.getLiveQuery,
    evictQueries(queryKey) {
      persister.removeQueries(queryKey);
      void queryClient.resetQueries({ queryKey });
      liveQueries.restartListeners(queryKey);
    },
    evictStoredQueries: persister.removeQueriesWithRecord,
    isDisposed: () => isDisposed,
    onDispose: (cleanup) => cleanups.push(cleanup),
  };
  const standing = createStandingStore(baseContext);
  const context: StoreContext = { ...baseContext, standing };

  const groups = createGroupStore(context);
  const hiddenItemKeys = createHiddenItemStore(context, groups);
  const followeeIds = createFolloweeStore(context);
  const blockedUserIds = getSessionQuery(
    context,
    'blocks',
    z.array(z.string()),
    listenToBlockedUserIds,
  );
  const [appLock, settings, notificationPrefs, unsentTexts, posts, notes, scripture, readState] =
    await Promise.all([
      createAppLockStore(context),
      createUserDocumentStore(context, COLLECTIONS.userSettings, userSettingsSchema),
      createUserDocumentStore(context, COLLECTIONS.notificationPrefs, notificationPrefsSchema),
      createRecordStore(context, 'data', 'unsent-texts', z.string()),
      createPostStore(context),
      createNoteStore(context),
      createScriptureStore(context),
      createReadStateStore(context),
    ]);
  const reactions = createReactionStore(context, posts);
  const [comments, prayers] = await Promise.all([
    createCommentStore(context, posts),
    createPrayerStore(context, posts, readState, reactions),
  ]);
  const newPosts = createNewPostStore(context, groups, readState);
  const messages = await createMessageStore(context, {
    settings,
    blockedUserIds,
    hiddenItemKeys,
    unsentTexts,
  });
  trackProfileChanges(context, groups, messages.conversations);
  const liveStores = {
    standing,
    settings,
    notificationPrefs,
    groups,
    blockedUserIds,
    readState,
    newPosts,
    messages,
  };

  posts.mirror.state.subscribe((postsById) =>
    comments.mirror.eraseComments((postId) => postsById[postId]?.status === 'deleted'),
  );

  function syncMirrors(): void {
    if (isDisposed) return;
    void scripture.downloads.syncDownloads();
    for (const { mirror } of [scripture.highlights, posts, comments, notes])
      void mirror.startSync();
  }

  return {
    ...context,
    ...liveStores,
    followeeIds,
    hiddenItemKeys,
    appLock,
    posts,
    reactions,
    prayers,
    comments,
    notes,
    scripture,
    unsentTexts,
    startSync() {
      const unsubscribes = Object.values(liveStores).map((store) => store.start());
      // Once the list is cached, only the screens that use it listen to it.
      if (followeeIds.getData() === undefined) unsubscribes.push(followeeIds.start());
      const timer = setTimeout(syncMirrors, MIRROR_LOAD_DELAY_MS);
      return () => {
        clearTimeout(timer);
        unsubscribes.forEach((unsubscribe) => unsubscribe());
      };
    },
    async dispose() {
      isDisposed = true;
      for (const cleanup of cleanups.splice(0)) cleanup();
      await persister.dispose();
      queryClient.clear();
    },
  };
}
