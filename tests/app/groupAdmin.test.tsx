import { fireEvent, screen } from '@testing-library/react-native';

import { promoteMemberContract } from '@streamside/domain/groups/groupCallables';
import { parseDirectoryQuery } from '@streamside/domain/groups/groupDirectory';

import { invokeCallable } from '@/services/firebase/requests';
import { searchGroups } from '@/services/groups/groupDirectory';

import { readDocument, writeDocuments } from '../support/database';
import { signInUser } from '../support/fixtures';
import { createChurchName, createTuesdayGroup, openTuesdayGroup } from '../support/groupActions';
import { nativeState } from '../support/nativeState';
import { enterText, pressButton, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const NO_GROUPS_TITLE = 'Read the Word together';

describe('a leader', () => {
  it('copies the code and shares an invitation that holds it', async () => {
    const { leader, inviteCode } = await createTuesdayGroup();
    const device = await renderApp({ user: leader });
    await openTuesdayGroup(/Admin/);

    await pressButton('Copy invite code');
    await pressButton('Share');

    expect(nativeState.clipboardText).toBe(inviteCode);
    expect(device.fakes.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`/join?code=${inviteCode}`),
    );
  });

  it('renames the group', async () => {
    await renderApp({ user: (await createTuesdayGroup()).leader });
    await openTuesdayGroup(/Admin/);

    await pressButton('Edit group');
    await enterText('Group name', 'Friday QT');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Friday QT' })).toBeOnTheScreen();
  });

  it('takes the group out of search', async () => {
    const churchName = createChurchName();
    const { leader, member } = await createTuesdayGroup({ churchName });
    const client = await signInUser(member);
    const findGroups = async () =>
      (await searchGroups(client, parseDirectoryQuery(churchName))).entries;
    expect(await findGroups()).toHaveLength(1);
    await renderApp({ user: leader });
    await openTuesdayGroup(/Admin/);

    await pressButton('Edit group');
    fireEvent(await screen.findByRole('switch', { name: 'Show in search' }), 'valueChange', false);
    await pressButton('Save');

    await screen.findByText('Group updated');
    expect(await findGroups()).toEqual([]);
  });

  it('steps down once there is another leader', async () => {
    const { leader, member, groupId } = await createTuesdayGroup();
    const target = { groupId, userId: member.userId };
    await invokeCallable(await signInUser(leader), promoteMemberContract, target);
    await renderApp({ user: leader });
    await openTuesdayGroup();

    await pressButton('More');
    await pressButton('Step down as leader');
    await screen.findByText('Step down as a leader?');
    await pressButton('Step down as leader');

    await waitUntil(() => expect(screen.queryByRole('tab', { name: /Admin/ })).toBeNull());
    expect((await readDocument(`groups/${groupId}`)).leaderIds).toEqual([member.userId]);
  });

  it('keeps a description that a co-leader saved while the form was open', async () => {
    const { leader, groupId } = await createTuesdayGroup();
    await renderApp({ user: leader });
    await openTuesdayGroup(/Admin/);
    await pressButton('Edit group');
    await enterText('Group name', 'Friday QT');
    await writeDocuments({ [`groups/${groupId}`]: { description: 'We meet at dawn' } });

    await pressButton('Save');

    await screen.findByRole('heading', { name: 'Friday QT' });
    expect(await readDocument(`groups/${groupId}`)).toMatchObject({
      description: 'We meet at dawn',
    });
  });

  it('removes a member', async () => {
    await renderApp({ user: (await createTuesdayGroup()).leader });
    await openTuesdayGroup('Members');

    await pressButton('Options for Grace Kim');
    await pressButton('Remove from group');
    await pressButton('Remove');

    expect(await screen.findByText('1 member')).toBeOnTheScreen();
  });

  it('can leave only after promoting another member', async () => {
    const { leader, member, groupId } = await createTuesdayGroup();
    await renderApp({ user: leader });
    await openTuesdayGroup();

    await pressButton('More');
    await pressButton('Leave group');
    await pressButton(/Choose another leader/);
    await pressButton('Options for Grace Kim');
    await pressButton('Make leader');
    await screen.findByText('Make Grace Kim a leader?');
    await pressButton('Make leader');
    await waitUntil(() => expect(screen.getAllByText(/Leader$/)).toHaveLength(2));
    await pressButton('More');
    await pressButton('Leave group');
    await pressButton('Leave');

    await screen.findByText(NO_GROUPS_TITLE);
    expect((await readDocument(`groups/${groupId}`)).leaderIds).toEqual([member.userId]);
  });

  it('deletes the group', async () => {
    await renderApp({ user: (await createTuesdayGroup()).leader });
    await openTuesdayGroup(/Admin/);

    await pressButton('Delete group');
    await pressButton('Delete');

    expect(await screen.findByText(NO_GROUPS_TITLE)).toBeOnTheScreen();
  });
});
