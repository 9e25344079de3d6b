import { screen, waitFor } from '@testing-library/react-native';

import { getDirectConversationId } from '@streamside/domain/conversations/conversation';

import { createChatMembers, readMessageBodies } from '../support/conversationFixtures';
import { enterText, pressButton, pressTab, renderApp } from '../support/renderApp';

const findQueuedIcon = () => screen.findByRole('img', { name: 'Queued' });

async function sendMessageOffline() {
  const { hannah, grace } = await createChatMembers();
  const device = await renderApp({ user: hannah });
  await pressTab('Messages');
  await pressButton('New message');
  await pressButton(/Grace Kim/);
  await screen.findByText('Say hello');
  device.goOffline();
  await enterText('Send a message', 'Praying for you');
  await pressButton('Send');
  return { device, conversationId: getDirectConversationId(hannah.userId, grace.userId) };
}

describe('Offline message', () => {
  it('shows as queued, and is delivered once on reconnect', async () => {
    const { device, conversationId } = await sendMessageOffline();
    expect(await findQueuedIcon()).toBeOnTheScreen();

    device.goOnline();

    await waitFor(() => expect(screen.queryByRole('img', { name: 'Queued' })).toBeNull());
    expect(screen.getAllByText('Praying for you')).toHaveLength(1);
    expect(await readMessageBodies(conversationId)).toEqual(['Praying for you']);
  });

  it('stays queued over a restart', async () => {
    const { device } = await sendMessageOffline();
    await findQueuedIcon();

    await device.restart();

    await pressTab('Messages');
    await pressButton(/You: Praying for you/);
    expect(await findQueuedIcon()).toBeOnTheScreen();
  });
});
