import { randomUUID } from 'node:crypto';

import { signInWithCredential } from 'firebase/auth';
import { doc, serverTimestamp } from 'firebase/firestore';
import { getAuth } from 'firebase-admin/auth';

import { initializeAccountContract } from '@streamside/domain/accounts/accountCallables';
import { requestEmailCodeContract } from '@streamside/domain/accounts/emailCode';
import { createGroupContract } from '@streamside/domain/groups/groupCallables';

import { requestAccountDeletion } from '@/services/accounts/accountDeletion';
import { commitTransaction, invokeCallable } from '@/services/firebase/requests';

import { resolveEmailUserId } from './emailIdentities';
import { getAdminFirestore } from '../../../tests/support/adminFirestore';
import { readDocument } from '../../../tests/support/database';
import {
  createPostData,
  createSignedInUser,
  createSignedOutClient,
  createTestPost,
  getRefusalReason,
} from '../../../tests/support/fixtures';
import {
  createProviderCredential,
  createUserWithMethods,
} from '../../../tests/support/signInMethods';
import {
  createUserOfEveryFeature,
  findPathsByTerm,
  waitForDocument,
} from '../../../tests/support/userOfEveryFeature';
import { waitUntil } from '../../../tests/support/waitUntil';

const WHOLE_ACCOUNT_TIMEOUT_MS = 300_000;

function waitForAuthDeletion(userId: string) {
  getAdminFirestore();
  return waitUntil(() =>
    expect(getAuth().getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' }),
  );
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
