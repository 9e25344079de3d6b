import { randomInt, randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';

import { getLocalDate } from '@streamside/domain/dates/localDate';
import { getPersonalSpaceId } from '@streamside/domain/groups/group';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@streamside/domain/groups/inviteCode';
import type { PostContent } from '@streamside/domain/posts/post';
import { createEmptyContent } from '@streamside/domain/posts/postContent';

import type { ServiceContext } from '@/services/firebase/serviceContext';

import { createAccountDocuments, createGroupDocuments } from './accountDocuments';
import { registerCleanup } from './cleanup';
import { writeDocuments } from './database';
import { createEmulatorClient } from '../../dev/emulatorClient';
import { LOOPBACK_HOST, TEST_ENVIRONMENT } from '../../dev/emulators';

export interface TestUser {
  userId: string;
  displayName: string;
}

/** It can be passed to any service as its context. */
export type SignedInUser = TestUser & ServiceContext;

export function createTestEmail() {
  return `${randomUUID()}@example.com`;
}

export function createSignedOutClient() {
  const client = createEmulatorClient({
    ...TEST_ENVIRONMENT,
    host: LOOPBACK_HOST,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  registerCleanup(() => deleteApp(client.auth.app));
  return client;
}

/** The Auth emulator accepts unsigned JSON as a custom token. */
export async function signInAs({ auth }: Pick<ServiceContext, 'auth'>, userId: string) {
  await signInWithCustomToken(auth, JSON.stringify({ uid: userId }));
}

/** Signed in, with no account yet. */
export async function createSignedInClient(userId: string = randomUUID()): Promise<ServiceContext> {
  const client = createSignedOutClient();
  await signInAs(client, userId);
  return { ...client, userId };
}

/** A member who has finished profile setup. It only writes the account, and signs in nowhere. */
export async function createTestUser(displayName = 'Hannah Lee', settings = {}): Promise<TestUser> {
  const userId = randomUUID();
  await writeDocuments(createAccountDocuments(userId, displayName, settings));
  return { userId, displayName };
}

/** For a test that calls a service or a function as `user`. */
export async function signInUser(user: TestUser): Promise<SignedInUser> {
  return { ...user, ...(await createSignedInClient(user.userId)) };
}

export async function createSignedInUser(displayName?: string, settings = {}) {
  return signInUser(await createTestUser(displayName, settings));
}

export async function createTestGroup(leader: TestUser, members: TestUser[] = [], details = {}) {
  const groupId = randomUUID().replaceAll('-', '');
  const inviteCode = Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
  const memberIds = [leader, ...members].map(({ userId }) => userId);
  await writeDocuments(createGroupDocuments(groupId, memberIds, { ...details, inviteCode }));
  return { groupId, inviteCode };
}

/** A valid meditation unless `fields.kind` is `life`. It is private unless targets are given. */
export function createPostContent(
  authorId: string,
  fields: Partial<PostContent> = {},
): PostContent {
  const kind = fields.kind ?? 'meditation';
  return {
    ...createEmptyContent(kind, [getPersonalSpaceId(authorId)]),
    ...(kind === 'meditation'
      ? { passageRef: 'Ps.1.1-Ps.1.6', passageLocale: 'en', rhema: 'Planted by the water' }
      : { body: 'Thankful for today' }),
    ...fields,
  };
}

/** The stored form of a published post. `fields` may override any field. */
export function createPostData(authorId: string, fields = {}, time = new Date()) {
  return {
    authorId,
    status: 'published',
    createdAt: time,
    publishedAt: time,
    updatedAt: time,
    localDate: getLocalDate(time.getTime(), 'UTC'),
    revision: 1,
    writeId: randomUUID(),
    deviceId: 'test-device',
    ...createPostContent(authorId, fields),
  };
}

export async function createTestPost(author: { userId: string }, fields = {}, time = new Date()) {
  const postId = randomUUID();
  await writeDocuments({ [`posts/${postId}`]: createPostData(author.userId, fields, time) });
  return postId;
}

/** Resolves to the `details.reason` with which a callable refused. */
export function getRefusalReason(call: Promise<unknown>) {
  return call.then(
    () => 'accepted',
    (error) => error.details?.reason ?? error.code,
  );
}
