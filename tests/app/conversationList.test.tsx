import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createChatMembers, storeMessages } from '../support/conversationFixtures';
import { pressButton, pressTab, renderApp } from '../support/renderApp';

describe('the conversation list', () => {
  it('shows a new message with its count, and the total on the tab', async () => {
    const { hannah, grace, groupChatId } = await createChatMembers();
    await renderApp({ user: hannah });
    await pressTab('Messages');
    await screen.findByText('No messages yet');

    await storeMessages(groupChatId, grace, ['Good morning', '<b>{{count}}</b>']);

    expect(await screen.findByText('Grace Kim: <b>{{count}}</b>')).toBeOnTheScreen();
    expect(await screen.findByLabelText('2 unread')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Messages' })).toHaveAccessibilityValue({
      text: '2 unread',
    });
  });

  it('leaves a muted conversation out of the total', async () => {
    const { hannah, grace, groupChatId } = await createChatMembers();
    await storeMessages(groupChatId, grace, ['Good morning']);
    await renderApp({ user: hannah });
    await pressTab('Messages');

    fireEvent(await screen.findByLabelText('1 unread'), 'longPress');
    await pressButton('Mute');

    expect(await screen.findByLabelText('Muted')).toBeOnTheScreen();
    expect(within(screen.getByRole('tab', { name: 'Messages' })).queryByText('1')).toBeNull();
  });

  it('marks a conversation as read from its menu', async () => {
    const { hannah, grace, groupChatId } = await createChatMembers();
    await storeMessages(groupChatId, grace, ['Good morning']);
    await renderApp({ user: hannah });
    await pressTab('Messages');

    fireEvent(await screen.findByLabelText('1 unread'), 'longPress');
    await pressButton('Mark as read');

    await waitFor(() => expect(screen.queryByLabelText('1 unread')).toBeNull());
  });
});
