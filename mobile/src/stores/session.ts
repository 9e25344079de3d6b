import { z } from 'zod';

import { userSettingsSchema, type UserSettings } from '@streamside/domain/accounts/userSettings';
import { COLLECTIONS } from '@streamside/domain/collections';
import type { Group } from '@streamside/domain/groups/group';
import {
  notificationPrefsSchema,
  type NotificationPrefs,
} from '@streamside/domain/notifications/notificationPrefs';

import type { AppDependencies } from '@/platform/appDependencies';
import { createQueryClient } from '@/services/storage/queryClient';
import { createQueryPersister } from '@/services/storage/queryPersister';
import {
  createUserDocumentStore,
  type UserDocumentStore,
} from '@/stores/accounts/userDocumentStore';
import { createCommentStore, type CommentStore } from '@/stores/comments/commentStore';
import { createReactionStore, type ReactionStore } from '@/stores/comments/reactionStore';
import { createNoteStore, type NoteStore } from '@/stores/journal/noteStore';

import { createMessageStore, type MessageStore } from './conversations/messageStore';
import type { LiveValue } from './core/liveValue';
import { createRecordStore, type RecordStore } from './core/recordStore';
import type { StoreContext } from './core/storeContext';
import { createGroupStore } from './groups/groupStore';
import { createPostStore, type PostStore } from './posts/postStore';
import { createBlockStore, createFolloweeStore } from './profiles/relationshipStore';

/** Everything that belongs to one signed-in user. It is created at sign-in and never shared. */
export interface Session extends StoreContext {
  settings: UserDocumentStore<UserSettings>;
  notificationPrefs: UserDocumentStore<NotificationPrefs>;
  groups: LiveValue<Group[]>;
  followeeIds: LiveValue<string[]>;
  blockedUserIds: LiveValue<string[]>;
  posts: PostStore;
  reactions: ReactionStore;
  comments: CommentStore;
  notes: NoteStore;
  messages: MessageStore;
  /** Text typed into a comment or message input and not sent, keyed by that input. */
  unsentTexts: RecordStore<string>;
  /** Starts the session's listeners. The account must exist. */
  startListeners(): void;
  dispose(): Promise<void>;
}

export async function createSession(
  dependencies: AppDependencies,
  userId: string,
  deviceId: string,
): Promise<Session> {
  const queryClient = createQueryClient();
  const persister = await createQueryPersister(queryClient, userId, dependencies.errorReporter);
  const cleanups: (() => void)[] = [];
  let isDisposed = false;
  const context: StoreContext = {
    ...dependencies.firebaseClient,
    userId,
    deviceId,
    dependencies,
    queryClient,
    evictQueries: persister.evictQueries,
    isDisposed: () => isDisposed,
    onDispose: (cleanup) => cleanups.push(cleanup),
  };

  const unsentTexts = createRecordStore(context, 'data', 'unsent-texts', z.string());
  const [settings, notificationPrefs, groups, followeeIds, blockedUserIds] = await Promise.all([
    createUserDocumentStore(context, COLLECTIONS.userSettings, userSettingsSchema),
    createUserDocumentStore(context, COLLECTIONS.notificationPrefs, notificationPrefsSchema),
    createGroupStore(context),
    createFolloweeStore(context),
    createBlockStore(context),
  ]);
  const [posts, notes, messages] = await Promise.all([
    createPostStore(context),
    createNoteStore(context),
    createMessageStore(context, { settings, blockedUserIds, unsentTexts }),
    unsentTexts.loadPromise,
  ]);
  const liveStores = { settings, notificationPrefs, groups, followeeIds, blockedUserIds, messages };

  return {
    ...context,
    ...liveStores,
    posts,
    reactions: createReactionStore(context, posts),
    comments: await createCommentStore(context),
    notes,
    unsentTexts,
    startListeners() {
      for (const store of Object.values(liveStores)) store.startListener();
    },
    async dispose() {
      isDisposed = true;
      for (const cleanup of cleanups.splice(0)) cleanup();
      await persister.dispose();
      queryClient.clear();
    },
  };
}
