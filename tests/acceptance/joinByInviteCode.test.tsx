import { screen, waitFor } from '@testing-library/react-native';

import { getGroupConversationId } from '@streamside/domain/conversations/conversation';

import { readMessageBodies } from '../support/conversationFixtures';
import { readDocument, readDocuments, where } from '../support/database';
import { createTestPost, createTestUser } from '../support/fixtures';
import { resetNativeState } from '../support/nativeState';
import { enterText, pressButton, pressTab, renderApp } from '../support/renderApp';

describe('Join by invite code', () => {
  it('makes the user a member who sees the group’s feed and chat', async () => {
    const [leader, newMember] = await Promise.all([createTestUser('Grace Kim'), createTestUser()]);
    const leaderDevice = await renderApp({ user: leader });
    await pressTab('Groups');
    await pressButton('Create');
    await enterText('Group name', 'Tuesday QT');
    await pressButton('Create group');
    await pressButton('Close');
    await pressButton('Group chat');
    await enterText('Send a message', 'Welcome, everyone');
    await pressButton('Send');
    const [{ id: groupId }] = await readDocuments(
      'groups',
      where('ownerId', '==', leader.userId),
      where('isPersonal', '==', false),
    );
    await waitFor(async () =>
      expect(await readMessageBodies(getGroupConversationId(groupId))).toHaveLength(1),
    );
    await createTestPost(leader, { targetGroupIds: [groupId], rhema: 'Remain in me' });
    const { inviteCode } = await readDocument(`groupInvites/${groupId}`);
    await leaderDevice.terminateApp();
    await resetNativeState();

    await renderApp({ user: newMember });
    await pressTab('Groups');
    await pressButton('Join by code');
    await enterText('Invite code', inviteCode);
    await pressButton('Join');

    await screen.findByRole('button', { name: 'Group chat' });
    expect(await screen.findByText('Remain in me')).toBeOnTheScreen();
    expect(await readDocument(`memberships/${groupId}_${newMember.userId}`)).toMatchObject({
      role: 'member',
    });
    await pressButton('Group chat');
    expect(await screen.findByText('Welcome, everyone')).toBeOnTheScreen();
  });
});
