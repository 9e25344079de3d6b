import { screen } from '@testing-library/react-native';

import {
  createJoinRequestContract,
  decideJoinRequestContract,
} from '@streamside/domain/groups/groupCallables';

import { GroupTile } from '@/components/groups/GroupTile';
import { invokeCallable } from '@/services/firebase/requests';

import { createSignedInUser, createTestGroup, createTestUser } from '../support/fixtures';
import { createReportedPost } from '../support/moderationFixtures';
import { pressButton, pressTab, renderApp } from '../support/renderApp';

it('shows a rejected join request in the bell and in the list', async () => {
  const [leader, requester] = await Promise.all([createSignedInUser(), createSignedInUser()]);
  const { groupId } = await createTestGroup(leader);
  await invokeCallable(requester, createJoinRequestContract, { groupId });
  await invokeCallable(leader, decideJoinRequestContract, {
    groupId,
    userId: requester.userId,
    decision: 'rejected',
  });
  await renderApp({ user: requester });

  await pressButton('Notifications, unread');
  await screen.findByText('Your request to join Tuesday QT was not approved');
  await pressButton('Back');
  await pressTab('Groups');

  expect(await screen.findByText(/^Not approved/)).toBeOnTheScreen();
});

it('leads a leader from the bell to a report', async () => {
  const { leader } = await createReportedPost();
  await renderApp({ user: leader });

  await pressButton('Notifications, unread');
  await pressButton(/Something in Tuesday QT was reported/);

  expect(await screen.findByText('Spam, selling or asking for money')).toBeOnTheScreen();
});

it('gives a group one color in Groups and in Messages', async () => {
  const user = await createTestUser();
  const { groupId } = await createTestGroup(user);
  await renderApp({ user });

  for (const tabName of ['Groups', 'Messages']) {
    await pressTab(tabName);
    const [row] = await screen.findAllByRole('button', { name: /Tuesday QT/ });
    expect(row.findByType(GroupTile).props.groupId).toBe(groupId);
  }
});
