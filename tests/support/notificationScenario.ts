import type { Firestore } from 'firebase-admin/firestore';

import { commentSchema } from '@streamside/domain/comments/comment';
import { postRecordSchema } from '@streamside/domain/posts/post';

import { createIsolatedFirestore } from './adminFirestore';
import { createCommentData } from './commentDocuments';
import { createPostData } from './fixtures';
import { runPostTask } from '../../functions/src/comments/postTask';
import { getReactionRef } from '../../functions/src/comments/projectReaction';
import { parseSnapshot } from '../../functions/src/core/documents';
import {
  notifyOfComment,
  notifyOfReaction,
} from '../../functions/src/notifications/commentNotifications';
import { queryVisibleNotifications } from '../../functions/src/notifications/notificationAccess';
import { notifyOfPostChange } from '../../functions/src/notifications/postNotifications';

/** The current test's project, once `createGroups` has run. */
export let firestore: Firestore;

export const getPostRef = () => firestore.doc('posts/post');

export function setGroupIds(userId: string, groupIds: string[]) {
  return firestore.doc(`accessLists/${userId}`).set({ groupIds });
}

function createGroup(groupId: string, memberIds: string[]) {
  return firestore.doc(`groups/${groupId}`).set({
    name: groupId,
    churchName: '',
    description: '',
    isPersonal: false,
    ownerId: memberIds[0],
    memberIds,
    leaderIds: memberIds.slice(0, 1),
    createdAt: new Date(),
    deletedAt: null,
  });
}

/** Each as "recipientId type", sorted. */
export async function listVisible(type?: string) {
  const { docs } = await queryVisibleNotifications(firestore).get();
  return docs
    .filter((snapshot) => !type || snapshot.get('type') === type)
    .map((snapshot) => `${snapshot.get('recipientId')} ${snapshot.get('type')}`)
    .sort();
}

export async function markAllRead() {
  const { docs } = await firestore.collection('notifications').get();
  await Promise.all(docs.map(({ ref }) => ref.update({ readAt: new Date() })));
}

export async function countUnread() {
  return (await queryVisibleNotifications(firestore).where('readAt', '==', null).get()).size;
}

/** Merges `fields` into Grace's post, and handles the change as its trigger does. */
export async function changePost(fields) {
  const ref = getPostRef();
  const before = parseSnapshot(await ref.get(), postRecordSchema);
  await ref.set({ updatedAt: new Date(), ...fields }, { merge: true });
  await notifyOfPostChange(firestore, before, parseSnapshot(await ref.get(), postRecordSchema));
}

export function publishPost(fields = {}, time = new Date()) {
  return changePost(createPostData('grace', { targetGroupIds: ['tuesday'], ...fields }, time));
}

export async function setReaction(userId: string, isSelected = true, type = 'amen') {
  const reaction = { userId, type, createdAt: Date.now() };
  const ref = getReactionRef(firestore, 'post', reaction);
  await (isSelected ? ref.set(reaction) : ref.delete());
  await runPostTask(getPostRef(), (post) => notifyOfReaction(post, reaction));
}

export async function addComment(
  id: string,
  authorId: string,
  parentCommentId: string | null = null,
  fields = {},
) {
  const ref = firestore.doc(`posts/post/comments/${id}`);
  await ref.set(createCommentData('post', authorId, { parentCommentId, ...fields }));
  const comment = parseSnapshot(await ref.get(), commentSchema);
  await runPostTask(getPostRef(), (post) => notifyOfComment(post, comment));
  return comment;
}

/** Hannah leads Tuesday (Grace, Daniel) and Dawn (Grace). Esther is in neither. */
export async function createGroups() {
  firestore = createIsolatedFirestore();
  await Promise.all([
    createGroup('tuesday', ['hannah', 'grace', 'daniel']),
    createGroup('dawn', ['hannah', 'grace']),
    setGroupIds('hannah', ['tuesday', 'dawn']),
    setGroupIds('grace', ['tuesday', 'dawn']),
    setGroupIds('daniel', ['tuesday']),
    setGroupIds('esther', []),
  ]);
}
