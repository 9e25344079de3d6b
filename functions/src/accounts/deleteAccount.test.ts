import { randomUUID } from 'node:crypto';

import { signInWithCredential } from 'firebase/auth';
import { doc, serverTimestamp } from 'firebase/firestore';
import { getAuth } from 'firebase-admin/auth';

import { initializeAccountContract } from '@streamside/domain/accounts/accountCallables';
import { requestEmailCodeContract } from '@streamside/domain/accounts/emailCode';
import { COLLECTIONS } from '@streamside/domain/collections';
import { openDirectConversationContract } from '@streamside/domain/conversations/conversationCallables';
import { getLocalDate } from '@streamside/domain/dates/localDate';
import { getPersonalSpaceId } from '@streamside/domain/groups/group';
import {
  createGroupContract,
  createJoinRequestContract,
  removeMemberContract,
} from '@streamside/domain/groups/groupCallables';
import { reportContentContract } from '@streamside/domain/moderation/moderationCallables';
import {
  setGroupNoticeContract,
  setGroupReadingsContract,
} from '@streamside/domain/schedules/scheduleCallables';

import { requestAccountDeletion } from '@/services/accounts/accountDeletion';
import { commitTransaction, invokeCallable } from '@/services/firebase/requests';

import { resolveEmailUserId } from './emailIdentities';
import { getAdminFirestore } from '../../../tests/support/adminFirestore';
import {
  readDocument,
  readDocuments,
  where,
  writeDocuments,
} from '../../../tests/support/database';
import {
  createPostData,
  createSignedInUser,
  createSignedOutClient,
  createTestGroup,
  createTestPost,
  getRefusalReason,
} from '../../../tests/support/fixtures';
import { createHighlightData } from '../../../tests/support/highlightFixtures';
import {
  createProviderCredential,
  createUserWithMethods,
} from '../../../tests/support/signInMethods';
import { waitUntil } from '../../../tests/support/waitUntil';

const WHOLE_ACCOUNT_TIMEOUT_MS = 300_000;

/** The test's user must appear in every other collection, so a new one cannot escape the scan. */
const COLLECTIONS_WITHOUT_USER: string[] = [
  COLLECTIONS.accountDeletions,
  COLLECTIONS.appConfig,
  COLLECTIONS.appleTokens,
  COLLECTIONS.dailyPassages,
  COLLECTIONS.emailCodes,
  COLLECTIONS.groupDirectory,
  COLLECTIONS.rateLimits,
  COLLECTIONS.scriptureBooks,
  COLLECTIONS.scriptureChapters,
  COLLECTIONS.scriptureManifests,
];

/** Scans the whole database but the Bible for documents whose path or data holds each term. */
async function findPathsByTerm(...terms: string[]) {
  const firestore = getAdminFirestore();
  const rootNames = (await firestore.listCollections()).map(({ id }) => id);
  const names = new Set([...Object.values(COLLECTIONS), ...rootNames]);
  names.delete(COLLECTIONS.scriptureBooks);
  names.delete(COLLECTIONS.scriptureChapters);
  const pathsByTerm = Object.fromEntries(terms.map((term) => [term, [] as string[]]));
  for (const name of names) {
    const collection = firestore.collectionGroup(name);
    const query = name === COLLECTIONS.photos ? collection.select('ownerId') : collection;
    for (const snapshot of (await query.get()).docs) {
      const content = snapshot.ref.path + JSON.stringify(snapshot.data());
      for (const term of terms)
        if (content.includes(term)) pathsByTerm[term].push(snapshot.ref.path);
    }
  }
  return pathsByTerm;
}

async function listCollectionsMissingUser(userId: string) {
  const paths = (await findPathsByTerm(userId))[userId];
  const names = [...COLLECTIONS_WITHOUT_USER, ...paths.map((path) => path.split('/').at(-2))];
  return Object.values(COLLECTIONS).filter((name) => !names.includes(name));
}

function waitForAuthDeletion(userId: string) {
  getAdminFirestore();
  return waitUntil(() =>
    expect(getAuth().getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' }),
  );
}

function waitForDocument(path: string, expectedFields: object) {
  return waitUntil(async () => expect(await readDocument(path)).toMatchObject(expectedFields));
}

/** Everything that the user wrote contains `text`. */
async function createUserOfEveryFeature() {
  const [user, member, formerLeader] = await Promise.all([
    createUserWithMethods('email', 'google'),
    createSignedInUser('Grace Kim'),
    createSignedInUser('Daniel Park'),
  ]);
  const { userId } = user;
  const memberId = member.userId;
  const text = randomUUID();
  const now = new Date();
  const today = getLocalDate(now.getTime(), 'UTC');

  const { groupId } = await createTestGroup(user, [member]);
  await createTestGroup(user, [], { description: text });
  const formerGroup = await createTestGroup(formerLeader, [user]);
  await invokeCallable(formerLeader, removeMemberContract, {
    groupId: formerGroup.groupId,
    userId,
  });
  await invokeCallable(user, createJoinRequestContract, {
    groupId: formerGroup.groupId,
    introduction: text,
  });
  await invokeCallable(user, setGroupNoticeContract, { groupId, body: text });
  await invokeCallable(user, setGroupReadingsContract, {
    groupId: getPersonalSpaceId(userId),
    passageLocale: 'en',
    days: [{ date: today, passageRefs: ['Ps.1.1'], title: text, question: text }],
  });
  const { conversationId } = await invokeCallable(user, openDirectConversationContract, {
    userId: memberId,
  });

  const shared = { targetGroupIds: [groupId] };
  const postId = await createTestPost(user, { ...shared, kind: 'life', body: text });
  await createTestPost(user, { status: 'draft', rhema: text });
  const memberPost = `posts/${await createTestPost(member, shared)}`;
  const directChat = `conversations/${conversationId}`;
  const groupChat = `conversations/group_${groupId}`;

  const photo = { ownerId: userId, createdAt: now };
  const createComment = (postPath, authorId, body, parentCommentId = null) => ({
    ...{ postId: postPath.split('/')[1], authorId, body, parentCommentId },
    ...{ createdAt: now, editedAt: null, deletedAt: null },
  });
  const createPhoto = (parent) => ({
    key: `${parent}/photos/${text}`,
    width: 1,
    height: 1,
    brightness: 0,
  });
  const message = { senderId: userId, body: text, photo: null, sentAt: now, erasedAt: null };
  await writeDocuments({
    [`users/${userId}`]: { churchName: text },
    [`users/${userId}/photos/${text}`]: photo,
    [`posts/${postId}/photos/${text}`]: photo,
    [`posts/${postId}/comments/kind`]: createComment(`posts/${postId}`, memberId, 'Amen'),
    [`${memberPost}/comments/own`]: createComment(memberPost, userId, text),
    [`${memberPost}/comments/reply`]: {
      ...createComment(memberPost, memberId, 'Thank you', 'own'),
      addresseeId: userId,
    },
    [`${memberPost}/reactions/${userId}_amen`]: { userId, type: 'amen', createdAt: now },
    [`${memberPost}/reactions/${memberId}_amen`]: {
      userId: memberId,
      type: 'amen',
      createdAt: now,
    },
    [`${groupChat}/messages/own`]: message,
    [`${directChat}/messages/own`]: { ...message, photo: createPhoto(directChat) },
    [`${directChat}/photos/${text}`]: photo,
    [`readMarks/${conversationId}_${userId}`]: { conversationId, userId, lastReadAt: now },
    [`readStates/${userId}`]: { readKeys: ['1_post'], prayedKeys: [] },
    [`follows/${userId}_${memberId}`]: { followerId: userId, followeeId: memberId, createdAt: now },
    [`follows/${memberId}_${userId}`]: { followerId: memberId, followeeId: userId, createdAt: now },
    [`blocks/${userId}_${formerLeader.userId}`]: {
      blockerId: userId,
      blockedId: formerLeader.userId,
      createdAt: now,
    },
    [`blocks/${formerLeader.userId}_${userId}`]: {
      blockerId: formerLeader.userId,
      blockedId: userId,
      createdAt: now,
    },
    [`highlights/${randomUUID()}`]: createHighlightData(userId),
    [`sermonNotes/${randomUUID()}`]: {
      ...{ ownerId: userId, status: 'active', title: text, preacher: '', body: text },
      ...{ serviceDate: '2027-01-03', serviceType: 'dawn', passageRef: null, passageLocale: null },
      ...{ localDates: [today], createdAt: now, updatedAt: now },
      ...{ revision: 1, writeId: 'write', deviceId: 'device' },
    },
  });
  await invokeCallable(member, reportContentContract, {
    target: { type: 'post', userId, postId },
    reason: 'spam',
    details: '',
  });

  await invokeCallable(user, reportContentContract, {
    target: { type: 'user', userId: memberId },
    reason: 'other',
    details: text,
  });

  // What the triggers derive must exist first, or its absence afterwards would prove nothing.
  await waitForDocument(memberPost, {
    commentCount: 2,
    reactionUserIds: { amen: expect.arrayContaining([userId, memberId]) },
  });
  await waitForDocument(`users/${memberId}`, { followerCount: 1, followingCount: 1 });
  await waitForDocument(`activitySummaries/${userId}`, { longestStreak: 1 });
  await waitForDocument(directChat, { lastMessage: { body: text } });
  await waitUntil(async () =>
    expect(await readDocuments('notifications', where('actorId', '==', userId))).not.toEqual([]),
  );
  await waitUntil(async () => expect(await listCollectionsMissingUser(userId)).toEqual([]));
  return { user, memberId, text, memberPost, directChat, groupChat };
}

describe('deleteAccount', () => {
  it(
    'leaves only erased placeholders of a user of every feature, and keeps what others wrote',
    async () => {
      const { user, memberId, text, memberPost, directChat, groupChat } =
        await createUserOfEveryFeature();

      await requestAccountDeletion(user);
      await waitForAuthDeletion(user.userId);

      await waitForDocument(memberPost, { commentCount: 1, reactionUserIds: { amen: [memberId] } });
      await waitForDocument(`${memberPost}/comments/reply`, { body: 'Thank you' });
      await waitForDocument(`users/${memberId}`, { followerCount: 0, followingCount: 0 });
      await waitForDocument(directChat, { memberIds: [memberId], lastMessage: { isErased: true } });
      await waitUntil(async () => {
        const paths = await findPathsByTerm(text, user.email, user.userId);
        expect([...paths[text], ...paths[user.email]]).toEqual([]);
        expect(paths[user.userId].sort()).toEqual([
          `accountDeletions/${user.userId}`,
          directChat,
          `${directChat}/messages/own`,
          groupChat,
          `${groupChat}/messages/own`,
          `${memberPost}/comments/own`,
        ]);
      });
    },
    WHOLE_ACCOUNT_TIMEOUT_MS,
  );

  it('lets the old token write nothing', async () => {
    const user = await createSignedInUser();
    const draft = {
      ...createPostData(user.userId, { status: 'draft', publishedAt: null }),
      updatedAt: serverTimestamp(),
    };
    const saveDraft = () =>
      commitTransaction(user.firestore, (transaction) => {
        transaction.set(doc(user.firestore, 'posts', randomUUID()), draft);
      });
    await saveDraft();

    await requestAccountDeletion(user);

    const reasons = await Promise.all(
      [
        saveDraft(),
        invokeCallable(user, createGroupContract, {
          name: 'Tuesday QT',
          churchName: '',
          description: '',
        }),
        invokeCallable(user, initializeAccountContract, { locale: 'en', timezone: 'UTC' }),
      ].map(getRefusalReason),
    );
    expect(reasons).toEqual(['permission-denied', 'accountMissing', 'accountDeleted']);
  });

  it('lets the same email address sign up again at once', async () => {
    const user = await createUserWithMethods('email');
    await invokeCallable(user, requestEmailCodeContract, { email: user.email, locale: 'en' });

    await requestAccountDeletion(user);

    await invokeCallable(createSignedOutClient(), requestEmailCodeContract, {
      email: user.email,
      locale: 'en',
    });
    expect(await resolveEmailUserId(getAdminFirestore(), user.email)).not.toBe(user.userId);
  });

  it('lets the same Google account sign up again at once', async () => {
    const user = await createUserWithMethods('google');

    await requestAccountDeletion(user);

    const credential = createProviderCredential('google', user.email);
    const signIn = await signInWithCredential(createSignedOutClient().auth, credential);
    expect(signIn.user.uid).not.toBe(user.userId);
  });

  it('succeeds when repeated after a lost response', async () => {
    const user = await createSignedInUser();
    await requestAccountDeletion(user);

    await expect(requestAccountDeletion(user)).resolves.toBeUndefined();
  });
});

describe('deleting the Auth user', () => {
  it('erases their content too', async () => {
    const user = await createSignedInUser();
    const postId = await createTestPost(user);
    getAdminFirestore();

    await getAuth().deleteUser(user.userId);

    await waitUntil(async () => expect(await readDocument(`posts/${postId}`)).toBeUndefined());
  });
});
