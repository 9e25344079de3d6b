import { screen } from '@testing-library/react-native';

import { formatInviteCode } from '@streamside/domain/groups/inviteCode';

import { readDocument } from '../support/database';
import { createTestGroup, createTestUser } from '../support/fixtures';
import { openTuesdayGroup } from '../support/groupActions';
import { resetNativeState } from '../support/nativeState';
import { enterText, pressButton, pressTab, renderApp } from '../support/renderApp';

describe('Regenerated code', () => {
  it('refuses the old code and accepts the new one', async () => {
    const [leader, newcomer] = await Promise.all([createTestUser(), createTestUser('Joseph Oh')]);
    const { groupId, inviteCode: oldCode } = await createTestGroup(leader);
    const leaderDevice = await renderApp({ user: leader });
    await openTuesdayGroup(/Admin/);
    await pressButton('Regenerate');
    await pressButton('Replace code');
    await screen.findByText('New invite code ready');
    const { inviteCode: newCode } = await readDocument(`groupInvites/${groupId}`);
    await screen.findByText(formatInviteCode(newCode));
    await leaderDevice.terminateApp();
    await resetNativeState();

    await renderApp({ user: newcomer });
    await pressTab('Groups');
    await pressButton('Join by code');
    await enterText('Invite code', oldCode);
    await pressButton('Join');
    expect(await screen.findByText('Code not found')).toBeOnTheScreen();

    await enterText('Invite code', newCode);
    await pressButton('Join');
    expect(await screen.findByRole('heading', { name: 'Tuesday QT' })).toBeOnTheScreen();
  });
});
