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
import { startHeadlessApp } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

const OTHER_DEVICE_EDIT = { rhema: 'From the other device', revision: 2, deviceId: 'other-device' };

async function setUpDevice(user) {
  const device = await startHeadlessApp({ user });
  const getPosts = () => device.getSession().posts;
  return {
    ...device,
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

function publishAt(device, time: string) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse(time));
  device.publishPost();
  clock.mockRestore();
}

describe('a queued post', () => {
  it('survives a restart and counts for the day on which it was written', async () => {
    const user = await createTestUser();
    const yesterday = addLocalDays(getLocalDate(Date.now(), 'UTC'), -1);
    const device = await setUpDevice(user);
    device.goOffline();
    publishAt(device, `${yesterday}T23:50Z`);

    await device.restart();
    device.goOnline();

    await waitForStoredPosts(user, [{ localDate: yesterday }]);
    await waitUntil(async () =>
      expect(await readDocuments('attendance', where('userId', '==', user.userId))).toMatchObject([
        { localDate: yesterday, source: 'meditation' },
      ]),
    );
  });

  it('takes its date from the zone that the device has moved to', async () => {
    const user = await createTestUser();
    nativeState.timezone = 'Asia/Seoul';
    const device = await setUpDevice(user);

    nativeState.timezone = 'America/Los_Angeles';
    publishAt(device, '2027-01-10T03:00Z');

    await waitForStoredPosts(user, [{ localDate: '2027-01-09' }]);
  });

  it('is stored once, with its reactions, when the acknowledgement is lost', async () => {
    const user = await createTestUser();
    const device = await setUpDevice(user);
    device.proxy.dropCommitResponses(Infinity);
    const postId = device.publishPost();
    await waitForStoredPosts(user, [{ revision: 1 }]);
    await writeDocuments({ [`posts/${postId}`]: { reactionUserIds: { amen: ['grace'] } } });

    device.proxy.dropCommitResponses(0);
    await device.waitForEmptyQueue();

    expect(await readPostsBy(user)).toMatchObject([
      { revision: 1, reactionUserIds: { amen: ['grace'] } },
    ]);
    expect(getNoticeTitles()).toEqual([]);
  });

  it('returns to drafts, with a message, when its author is not in the target group', async () => {
    const user = await createTestUser();
    const { groupId } = await createTestGroup(await createTestUser());
    const device = await setUpDevice(user);

    device.publishPost({ rhema: 'Not lost', targetGroupIds: [groupId] });

    await waitForStoredPosts(user, [{ status: 'draft', rhema: 'Not lost' }]);
    expect(getNoticeTitles()).toEqual(['Your post wasn’t shared']);
  });

  it('never reaches its group when it is made private first', async () => {
    const user = await createTestUser();
    const { groupId } = await createTestGroup(user);
    const device = await setUpDevice(user);
    device.goOffline();
    const postId = device.publishPost({ targetGroupIds: [groupId] });

    device.getPosts().makePostPrivate(await device.waitForMirroredPost(postId));

    const { fields } = device.getPosts().queue.state.getState()[postId].payload;
    expect(fields.targetGroupIds).toEqual([getPersonalSpaceId(user.userId)]);
  });

  it('is hidden from the next user, and sent when its author signs in again', async () => {
    const [author, nextUser] = await Promise.all([createTestUser(), createTestUser()]);
    const device = await setUpDevice(author);
    const signIn = async ({ userId }) => {
      await signInAs(device.getDependencies().firebaseClient, userId);
      await waitUntil(() => expect(device.getSession()?.userId).toBe(userId));
    };
    device.goOffline();
    device.publishPost();
    await device.getAppStore().signOut();
    device.goOnline();

    await signIn(nextUser);
    await device.getPosts().mirror.syncRecords();
    expect(device.getPosts().ownPosts.getState().publishedPosts).toEqual([]);
    expect(await readPostsBy(author)).toEqual([]);

    await device.getAppStore().signOut();
    await signIn(author);
    await waitForStoredPosts(author, [{ status: 'published' }]);
  });
});

describe('a post that another device changed', () => {
  async function setUpStaleCopy(otherDeviceChange: (userId: string) => object) {
    const user = await createTestUser();
    const { groupId } = await createTestGroup(user);
    const postId = await createTestPost(user, { targetGroupIds: [groupId] });
    const device = await setUpDevice(user);
    const stalePost = await device.waitForMirroredPost(postId);
    await writeDocuments({ [`posts/${postId}`]: otherDeviceChange(user.userId) });
    return { user, device, stalePost, privateTargets: [getPersonalSpaceId(user.userId)] };
  }

  it('stays as stored, and this edit becomes a draft', async () => {
    const { user, device, stalePost } = await setUpStaleCopy(() => OTHER_DEVICE_EDIT);

    device.getPosts().editPost(stalePost, { rhema: 'From this device' });

    await waitForStoredPosts(user, [
      { status: 'published', rhema: 'From the other device' },
      { status: 'draft', rhema: 'From this device' },
    ]);
    expect(getNoticeTitles()).toEqual(['This post changed on another phone']);
  });

  it('can still be made private', async () => {
    const { user, device, stalePost, privateTargets } = await setUpStaleCopy(
      () => OTHER_DEVICE_EDIT,
    );

    device.getPosts().makePostPrivate(stalePost);

    await waitForStoredPosts(user, [
      { rhema: 'From the other device', targetGroupIds: privateTargets },
    ]);
  });

  it('is not shared again by an edit that began before it became private', async () => {
    const { user, device, stalePost, privateTargets } = await setUpStaleCopy((userId) => ({
      targetGroupIds: [getPersonalSpaceId(userId)],
    }));

    device.getPosts().editPost(stalePost, { rhema: 'Edited' });

    await waitForStoredPosts(user, [{ rhema: 'Edited', targetGroupIds: privateTargets }]);
  });
});

describe('the storage of the device', () => {
  it('recovers a corrupt mirrored post from the server', async () => {
    const user = await createTestUser();
    const postId = await createTestPost(user, { rhema: 'Whole again' });
    const device = await setUpDevice(user);
    await device.getPosts().mirror.syncRecords();
    await device.terminateApp();
    const [key] = (await AsyncStorage.getAllKeys()).filter((name) => name.endsWith(postId));
    await AsyncStorage.setItem(key, '{"id":');

    await device.restart();

    expect((await device.waitForMirroredPost(postId)).rhema).toBe('Whole again');
  });

  it('holds no cached data of a user who signed out', async () => {
    const user = await createTestUser();
    const device = await setUpDevice(user);
    await device.waitForMirroredPost(await createTestPost(user).finally(device.restart));

    await device.getAppStore().signOut();

    expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache/'))).toEqual([]);
  });
});
