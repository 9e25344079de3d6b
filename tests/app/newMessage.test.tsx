import { screen } from '@testing-library/react-native';

import { RecipientList } from '@/components/conversations/RecipientList';
import { List } from '@/components/ui/List';

import { createTestGroup, createTestUser } from '../support/fixtures';
import { createMemberProject } from '../support/memberProject';
import { enterText, pressButton, pressTab, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const NAME_PATTERN = /^(Zoe|abel|Mina)$/;

const listNames = () => screen.queryAllByText(NAME_PATTERN).map(({ props }) => props.children);

async function openNewMessage() {
  const [user, ...members] = await Promise.all(
    ['Hannah Lee', 'Zoe', 'abel', 'Mina'].map((name) => createTestUser(name)),
  );
  await createTestGroup(user, members);
  await renderApp({ user });
  await pressTab('Messages');
  await pressButton('New message');
}

it('lists the recipients by name', async () => {
  await openNewMessage();

  await waitUntil(() =>
    expect(
      screen
        .UNSAFE_getByType(RecipientList)
        .findByType(List)
        .props.data.map(({ name }) => name),
    ).toEqual(['abel', 'Mina', 'Zoe']),
  );
});

it('finds a recipient by part of their name', async () => {
  await openNewMessage();

  await enterText(/^Search/, 'min');

  await waitUntil(() => expect(listNames()).toEqual(['Mina']));
});

it('offers Retry when the members’ names cannot be read', async () => {
  const project = await createMemberProject();
  await project.writeDocuments({
    [`memberNames/${project.groupIds[0]}`]: { namesByUserId: 'unknown format' },
  });
  await project.launchApp();
  await pressTab('Messages');

  await pressButton('New message');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
