import AsyncStorage from '@react-native-async-storage/async-storage';

import { addLocalDays, getLocalDate } from '@streamside/domain/dates/localDate';
import { getPersonalSpaceId } from '@streamside/domain/groups/group';

import { overlayStore } from '@/stores/overlayStore';

import { readDocuments, where, writeDocuments } from '../support/database';
import {
  createPostContent,
  createTestGroup,
  createTestPost,
  createTestUser,
  signInAs,
} from '../support/fixtures';
import { nativeState } from '../support/nativeState';
import { readPostsBy, waitForStoredPosts } from '../support/postActions';
import { startHeadlessApp } from '../support/testPhone';
import { waitUntil } from '../support/waitUntil';

const OTHER_PHONE_EDIT = { rhema: 'From the other phone', revision: 2, deviceId: 'other-phone' };

async function setUpPhone(user) {
  const phone = await startHeadlessApp({ user });
  const getPosts = () => phone.getSession().posts;
  return {
    ...phone,
    getPosts,
    publishPost(fields = {}) {
      const id = crypto.randomUUID();
      getPosts().publishPost({ id, revision: 0 }, createPostContent(user.userId, fields));
      return id;
    },
    waitForMirroredPost: (postId: string) =>
      waitUntil(() => {
        const post = getPosts().ownPosts.getState().postsById[postId];
        expect(post).toBeTruthy();
        return post;
      }),
    waitForEmptyQueue: () => waitUntil(() => expect(getPosts().queue.state.getState()).toEqual({})),
  };
}

const getNoticeTitles = () => overlayStore.getState().dialogs.map(({ title }) => title);

function publishAt(phone, time: string) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse(time));
  phone.publishPost();
  clock.mockRestore();
}

describe('a queued post', () => {
  it('survives a restart and counts for the day on which it was written', async () => {
    const user = await createTestUser();
    const yesterday = addLocalDays(getLocalDate(Date.now(), 'UTC'), -1);
    const phone = await setUpPhone(user);
    phone.goOffline();
    publishAt(phone, `${yesterday}T23:50Z`);

    await phone.restart();
    phone.goOnline();

    await waitForStoredPosts(user, [{ localDate: yesterday }]);
    await waitUntil(async () =>
      expect(await readDocuments('attendance', where('userId', '==', user.userId))).toMatchObject([
        { localDate: yesterday, source: 'meditation' },
      ]),
    );
  });

  it('takes its date from the zone that the phone has moved to', async () => {
    const user = await createTestUser();
    nativeState.timezone = 'Asia/Seoul';
    const phone = await setUpPhone(user);

    nativeState.timezone = 'America/Los_Angeles';
    publishAt(phone, '2027-01-10T03:00Z');

    await waitForStoredPosts(user, [{ localDate: '2027-01-09' }]);
  });

  it('is stored once, with its reactions, when the acknowledgement is lost', async () => {
    const user = await createTestUser();
    const phone = await setUpPhone(user);
    phone.proxy.dropCommitResponses(Infinity);
    const postId = phone.publishPost();
    await waitForStoredPosts(user, [{ revision: 1 }]);
    await writeDocuments({ [`posts/${postId}`]: { reactionUserIds: { amen: ['grace'] } } });

    phone.proxy.dropCommitResponses(0);
    await phone.waitForEmptyQueue();

    expect(await readPostsBy(user)).toMatchObject([
      { revision: 1, reactionUserIds: { amen: ['grace'] } },
    ]);
    expect(getNoticeTitles()).toEqual([]);
  });

  it('returns to drafts, with a message, when its author is not in the target group', async () => {
    const user = await createTestUser();
    const { groupId } = await createTestGroup(await createTestUser());
    const phone = await setUpPhone(user);

    phone.publishPost({ rhema: 'Not lost', targetGroupIds: [groupId] });

    await waitForStoredPosts(user, [{ status: 'draft', rhema: 'Not lost' }]);
    expect(getNoticeTitles()).toEqual(['Your post wasn’t shared']);
  });

  it('never reaches its group when it is made private first', async () => {
    const user = await createTestUser();
    const { groupId } = await createTestGroup(user);
    const phone = await setUpPhone(user);
    phone.goOffline();
    const postId = phone.publishPost({ targetGroupIds: [groupId] });

    phone.getPosts().makePostPrivate(await phone.waitForMirroredPost(postId));

    const { fields } = phone.getPosts().queue.state.getState()[postId].payload;
    expect(fields.targetGroupIds).toEqual([getPersonalSpaceId(user.userId)]);
  });

  it('is hidden from the next user, and sent when its author signs in again', async () => {
    const [author, nextUser] = await Promise.all([createTestUser(), createTestUser()]);
    const phone = await setUpPhone(author);
    const signIn = async ({ userId }) => {
      await signInAs(phone.getDependencies().firebaseClient, userId);
      await waitUntil(() => expect(phone.getSession()?.userId).toBe(userId));
    };
    phone.goOffline();
    phone.publishPost();
    await phone.getAppStore().signOut();
    phone.goOnline();

    await signIn(nextUser);
    await phone.getPosts().mirror.syncRecords();
    expect(phone.getPosts().ownPosts.getState().publishedPosts).toEqual([]);
    expect(await readPostsBy(author)).toEqual([]);

    await phone.getAppStore().signOut();
    await signIn(author);
    await waitForStoredPosts(author, [{ status: 'published' }]);
  });
});

describe('a post that another phone changed', () => {
  async function setUpStaleCopy(otherPhoneChange: (userId: string) => object) {
    const user = await createTestUser();
    const { groupId } = await createTestGroup(user);
    const postId = await createTestPost(user, { targetGroupIds: [groupId] });
    const phone = await setUpPhone(user);
    const stalePost = await phone.waitForMirroredPost(postId);
    await writeDocuments({ [`posts/${postId}`]: otherPhoneChange(user.userId) });
    return { user, phone, stalePost, privateTargets: [getPersonalSpaceId(user.userId)] };
  }

  it('stays as stored, and this edit becomes a draft', async () => {
    const { user, phone, stalePost } = await setUpStaleCopy(() => OTHER_PHONE_EDIT);

    phone.getPosts().editPost(stalePost, { rhema: 'From this phone' });

    await waitForStoredPosts(user, [
      { status: 'published', rhema: 'From the other phone' },
      { status: 'draft', rhema: 'From this phone' },
    ]);
    expect(getNoticeTitles()).toEqual(['This post changed on another phone']);
  });

  it('can still be made private', async () => {
    const { user, phone, stalePost, privateTargets } = await setUpStaleCopy(() => OTHER_PHONE_EDIT);

    phone.getPosts().makePostPrivate(stalePost);

    await waitForStoredPosts(user, [
      { rhema: 'From the other phone', targetGroupIds: privateTargets },
    ]);
  });

  it('is not shared again by an edit that began before it became private', async () => {
    const { user, phone, stalePost, privateTargets } = await setUpStaleCopy((userId) => ({
      targetGroupIds: [getPersonalSpaceId(userId)],
    }));

    phone.getPosts().editPost(stalePost, { rhema: 'Edited' });

    await waitForStoredPosts(user, [{ rhema: 'Edited', targetGroupIds: privateTargets }]);
  });
});

describe('the storage of the phone', () => {
  it('recovers a corrupt mirrored post from the server', async () => {
    const user = await createTestUser();
    const postId = await createTestPost(user, { rhema: 'Whole again' });
    const phone = await setUpPhone(user);
    await phone.getPosts().mirror.syncRecords();
    await phone.quit();
    const [key] = (await AsyncStorage.getAllKeys()).filter((name) => name.endsWith(postId));
    await AsyncStorage.setItem(key, '{"id":');

    await phone.restart();

    expect((await phone.waitForMirroredPost(postId)).rhema).toBe('Whole again');
  });

  it('holds no cached data of a user who signed out', async () => {
    const user = await createTestUser();
    const phone = await setUpPhone(user);
    await phone.waitForMirroredPost(await createTestPost(user).finally(phone.restart));

    await phone.getAppStore().signOut();

    expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache/'))).toEqual([]);
  });
});
