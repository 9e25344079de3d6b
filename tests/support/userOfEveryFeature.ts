import { randomUUID } from 'node:crypto';

import { COLLECTIONS } from '@streamside/domain/collections';
import { openDirectConversationContract } from '@streamside/domain/conversations/conversationCallables';
import { getLocalDate } from '@streamside/domain/dates/localDate';
import { getPersonalSpaceId } from '@streamside/domain/groups/group';
import {
  createJoinRequestContract,
  removeMemberContract,
} from '@streamside/domain/groups/groupCallables';
import { reportContentContract } from '@streamside/domain/moderation/moderationCallables';
import {
  setGroupNoticeContract,
  setGroupReadingsContract,
} from '@streamside/domain/schedules/scheduleCallables';

import { invokeCallable } from '@/services/firebase/requests';

import { getAdminFirestore } from './adminFirestore';
import { readDocument, readDocuments, where, writeDocuments } from './database';
import { createSignedInUser, createTestGroup, createTestPost } from './fixtures';
import { createHighlightData } from './highlightFixtures';
import { createUserWithMethods } from './signInMethods';
import { waitUntil } from './waitUntil';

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
export async function findPathsByTerm(...terms: string[]) {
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

export function waitForDocument(path: string, expectedFields: object) {
  return waitUntil(async () => expect(await readDocument(path)).toMatchObject(expectedFields));
}

/** Everything that the user wrote contains `text`. */
export async function createUserOfEveryFeature() {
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
  for (const parentPath of [`users/${userId}`, `posts/${postId}`, directChat]) {
    await getAdminFirestore()
      .doc(`${parentPath}/photos/${text}`)
      .set({ ownerId: userId, bytes: Buffer.alloc(1), createdAt: now });
  }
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
  await waitUntil(async () => {
    const { amounts } = await readDocument(
      `dailyUsage/${userId}_${getLocalDate(Date.now(), 'UTC')}`,
    );
    expect(Object.keys(amounts.photoBytes)).toHaveLength(3);
  });
  await waitForDocument(directChat, { lastMessage: { body: text } });
  await waitUntil(async () =>
    expect(await readDocuments('notifications', where('actorId', '==', userId))).not.toEqual([]),
  );
  await waitUntil(async () => expect(await listCollectionsMissingUser(userId)).toEqual([]));
  return { user, memberId, text, memberPost, directChat, groupChat };
}
