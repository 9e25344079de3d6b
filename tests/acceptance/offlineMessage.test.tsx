import { screen, waitFor } from '@testing-library/react-native';

import { getDirectConversationId } from '@streamside/domain/conversations/conversation';

import { createChatMembers, readMessageBodies } from '../support/conversationFixtures';
import { enterText, pressButton, pressTab, renderApp } from '../support/renderApp';

describe('Offline message', () => {
  it('shows a direct message as queued, keeps it over a restart and delivers it once', async () => {
    const { hannah, grace } = await createChatMembers();
    const device = await renderApp({ user: hannah });
    await pressTab('Messages');
    await pressButton('New message');
    await pressButton(/Grace Kim/);
    await screen.findByText('Say hello');

    device.goOffline();
    await enterText('Send a message', 'Praying for you');
    await pressButton('Send');
    expect(await screen.findByRole('img', { name: 'Queued' })).toBeOnTheScreen();

    await device.restart();
    await pressTab('Messages');
    await pressButton(/You: Praying for you/);
    expect(await screen.findByRole('img', { name: 'Queued' })).toBeOnTheScreen();

    device.goOnline();
    await waitFor(() => expect(screen.queryByRole('img', { name: 'Queued' })).toBeNull());
    expect(screen.getAllByText('Praying for you')).toHaveLength(1);
    const conversationId = getDirectConversationId(hannah.userId, grace.userId);
    expect(await readMessageBodies(conversationId)).toEqual(['Praying for you']);
  });
});
