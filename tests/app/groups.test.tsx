import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import {
  demoteLeaderContract,
  promoteMemberContract,
  removeMemberContract,
} from '@streamside/domain/groups/groupCallables';
import { formatInviteCode } from '@streamside/domain/groups/inviteCode';

import { invokeCallable } from '@/services/firebase/requests';

import { readDocument, readDocuments, where } from '../support/database';
import { createTestGroup, createTestPost, createTestUser, signInUser } from '../support/fixtures';
import { createChurchName, createTuesdayGroup, openTuesdayGroup } from '../support/groupActions';
import { enterText, pressButton, pressTab, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function submitInviteCode(text: string) {
  await pressTab('Groups');
  await pressButton('Join by code');
  await enterText('Invite code', text);
  await pressButton('Join');
}

describe('creating a group', () => {
  it('opens the new group at its invite code', async () => {
    const user = await createTestUser();
    await renderApp({ user });

    await pressButton('Create one');
    await enterText('Group name', ' 화요 큐티 ');
    await pressButton('Create group');

    await screen.findByRole('heading', { name: '화요 큐티' });
    const groups = await readDocuments('groups', where('ownerId', '==', user.userId));
    const { inviteCode } = await readDocument(
      `groupInvites/${groups.find((group) => !group.isPersonal).id}`,
    );
    expect(await screen.findByText(formatInviteCode(inviteCode))).toBeOnTheScreen();
  });

  it('keeps the typed name offline, and says why it cannot be saved', async () => {
    const device = await renderApp({ user: await createTestUser() });
    await pressButton('Create one');
    await enterText('Group name', 'Tuesday QT');

    device.goOffline();
    await pressButton('Create group');

    expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Tuesday QT');
  });
});

describe('joining', () => {
  it('opens the group for a member who enters its code', async () => {
    const { member, inviteCode } = await createTuesdayGroup();
    await renderApp({ user: member });

    await submitInviteCode(formatInviteCode(inviteCode).toLowerCase());

    expect(await screen.findByRole('heading', { name: 'Tuesday QT' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: /Admin/ })).toBeNull();
  });

  it('shows a removed member their request after they enter the code', async () => {
    const { leader, member, groupId, inviteCode } = await createTuesdayGroup();
    await invokeCallable(await signInUser(leader), removeMemberContract, {
      groupId,
      userId: member.userId,
    });
    await renderApp({ user: member });

    await submitInviteCode(inviteCode);
    await screen.findByText('A leader needs to approve you');
    await pressButton('OK');

    expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
  });

  it('offers Request again after the user cancels a request', async () => {
    const [leader, user] = await Promise.all([createTestUser(), createTestUser()]);
    const churchName = createChurchName();
    const { groupId } = await createTestGroup(leader, [], { churchName });
    await renderApp({ user });
    await pressTab('Groups');
    await pressButton('Search');
    await enterText('Church or group name', churchName);
    await pressButton('Request to join Tuesday QT');
    await pressButton('Send request');
    await screen.findByText(`Requested · ${churchName}`);

    await pressButton('Cancel request to join Tuesday QT');

    await screen.findByRole('button', { name: 'Request to join Tuesday QT' });
    expect((await readDocument(`joinRequests/${groupId}_${user.userId}`)).status).toBe('cancelled');
  });
});

describe('losing access', () => {
  const RHEMA = 'For members only';

  async function openGroupWithCachedPost() {
    const group = await createTuesdayGroup();
    await createTestPost(group.leader, { rhema: RHEMA, targetGroupIds: [group.groupId] });
    const device = await renderApp({ user: group.member });
    await openTuesdayGroup();
    await waitUntil(async () => expect(await readStoredText()).toContain(RHEMA));
    return { ...group, device };
  }

  async function waitUntilPostIsGone() {
    await waitUntil(async () => {
      expect(screen.queryByText(RHEMA, { includeHiddenElements: true })).toBeNull();
      expect(await readStoredText()).not.toContain(RHEMA);
    });
  }

  it('takes the posts off the device of a member who leaves', async () => {
    await openGroupWithCachedPost();

    await pressButton('More');
    await pressButton('Leave group');
    await pressButton('Leave');

    await waitUntilPostIsGone();
  });

  it('closes the open group of a member who is removed', async () => {
    const { leader, member, groupId } = await openGroupWithCachedPost();

    await invokeCallable(await signInUser(leader), removeMemberContract, {
      groupId,
      userId: member.userId,
    });

    expect(await screen.findByText('This group isn’t available')).toBeOnTheScreen();
    await waitUntilPostIsGone();
  });

  it('takes the posts off the device of a member who was removed while the app was closed', async () => {
    const { leader, member, groupId, device } = await openGroupWithCachedPost();
    await device.terminateApp();

    await invokeCallable(await signInUser(leader), removeMemberContract, {
      groupId,
      userId: member.userId,
    });
    await device.restart();

    await screen.findByText('Join or create a group to see posts');
    await waitUntilPostIsGone();
  });

  it.each([
    ['removed', removeMemberContract],
    ['demoted', demoteLeaderContract],
  ])('takes the invite code off the device of a leader who is %s', async (_change, contract) => {
    const { leader, member, groupId, inviteCode } = await createTuesdayGroup();
    await invokeCallable(await signInUser(leader), promoteMemberContract, {
      groupId,
      userId: member.userId,
    });
    await renderApp({ user: member });
    await openTuesdayGroup(/Admin/);
    await waitUntil(async () => expect(await readStoredText()).toContain(inviteCode));

    await invokeCallable(await signInUser(leader), contract, {
      groupId,
      userId: member.userId,
    });

    await waitUntil(async () => expect(await readStoredText()).not.toContain(inviteCode));
  });
});
