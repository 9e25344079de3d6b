import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { LIMITS } from '@streamside/domain/limits';

import {
  createChatMembers,
  createDirectChat,
  readMessageBodies,
  readMessages,
  storeBlock,
  storeMessages,
} from '../support/conversationFixtures';
import { readDocument } from '../support/database';
import { createImageUri, selectLibraryImages } from '../support/imageMocks';
import { nativeState } from '../support/nativeState';
import { enterText, pressButton, pressControl } from '../support/renderApp';
import { openThread, pressMessageAction, sendText } from '../support/threadActions';
import { waitUntil } from '../support/waitUntil';

describe('a message', () => {
  it('is copied from its menu', async () => {
    const { hannah, grace, groupChatId } = await createChatMembers();
    await storeMessages(groupChatId, grace, ['Psalm 23']);
    await openThread(hannah);

    await pressMessageAction('Psalm 23', 'Copy');

    await waitFor(() => expect(nativeState.clipboardText).toBe('Psalm 23'));
  });

  it('opens its web address', async () => {
    const { hannah, grace, groupChatId } = await createChatMembers();
    await storeMessages(groupChatId, grace, ['Notes at example.com/qt.']);
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openThread(hannah);

    await pressControl('link', 'example.com/qt');

    expect(openUrl).toHaveBeenCalledWith('https://example.com/qt');
  });

  it('is reported from its menu', async () => {
    const { hannah, grace, groupChatId } = await createChatMembers();
    await storeMessages(groupChatId, grace, ['Buy my vitamins']);
    await openThread(hannah);

    await pressMessageAction('Buy my vitamins', 'Report message');
    await pressControl('radio', /^Spam/);
    await pressButton('Send report');

    expect(await screen.findByText(/^Report sent/)).toBeOnTheScreen();
  });

  it('is deleted for everyone, in the preview too', async () => {
    const { hannah, groupChatId } = await createChatMembers();
    await storeMessages(groupChatId, hannah, ['Wrong chat']);
    await openThread(hannah);

    await pressMessageAction('Wrong chat', 'Delete');
    await screen.findByText('Delete this message?');
    await pressButton('Delete');

    expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
    await waitUntil(async () =>
      expect(await readDocument(`conversations/${groupChatId}`)).toMatchObject({
        lastMessage: { body: '', isErased: true },
      }),
    );
    expect(await readMessageBodies(groupChatId)).toEqual(['']);
  });

  it('is removed by a leader', async () => {
    const { hannah, grace: leader, groupChatId } = await createChatMembers();
    await storeMessages(groupChatId, hannah, ['Buy my vitamins']);
    await openThread(leader);

    await pressMessageAction('Buy my vitamins', 'Remove from chat');
    await pressButton('Remove');

    expect(await screen.findByText('Removed by a leader')).toBeOnTheScreen();
  });

  it('offers no removal to a member', async () => {
    const { hannah, grace, groupChatId } = await createChatMembers();
    await storeMessages(groupChatId, grace, ['See you at seven']);
    await openThread(hannah);

    fireEvent(await screen.findByText('See you at seven'), 'longPress');

    await screen.findByRole('button', { name: 'Report message' });
    expect(screen.queryByRole('button', { name: 'Remove from chat' })).toBeNull();
  });

  it('is marked in the list as not sent, beside the preview of a newer one', async () => {
    const { hannah, grace, directChatId } = await createDirectChat();
    await storeMessages(directChatId, hannah, ['Hello']);
    await storeBlock(grace, hannah);
    await openThread(hannah, /You: Hello/);
    await sendText('Are you there?');
    await screen.findByText('Not sent');

    await storeMessages(directChatId, grace, ['Sorry, I am back']);
    await pressButton('Back');

    const row = await screen.findByRole('button', { name: /Sorry, I am back/ });
    expect(within(row).getByText('1 not sent')).toBeOnTheScreen();
  });

  it('stays when it is refused, with Copy and no Retry', async () => {
    const { hannah, grace, directChatId } = await createDirectChat();
    await storeMessages(directChatId, hannah, ['Hello']);
    await storeBlock(grace, hannah);
    await openThread(hannah, /You: Hello/);
    await sendText('Are you there?');
    await screen.findByText('Not sent');

    await pressButton('Copy');

    await waitUntil(() => expect(nativeState.clipboardText).toBe('Are you there?'));
    expect(screen.queryByText('Retry')).toBeNull();
  });

  it('cannot be sent blank or past the limit', async () => {
    const { hannah } = await createChatMembers();
    await openThread(hannah);

    await enterText('Send a message', ' \n ');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    await enterText('Send a message', '가'.repeat(LIMITS.messageLength + 1));
    expect(await screen.findByText('Use at most 2,000 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('carries a photo that was picked offline', async () => {
    const { hannah, groupChatId } = await createChatMembers();
    const device = await openThread(hannah);
    device.goOffline();
    selectLibraryImages([createImageUri()]);
    await pressButton('Send a photo');
    await pressButton('Choose from library');
    await screen.findByRole('button', { name: 'You: Photo' });

    device.goOnline();

    const photo = await waitUntil(async () => (await readMessages(groupChatId))[0].photo);
    expect(await device.getDependencies().mediaStore.urlFor(photo.key)).toEqual(expect.any(String));
  });
});
