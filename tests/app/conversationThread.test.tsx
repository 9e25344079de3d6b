import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor, within } from '@testing-library/react-native';

import { leaveGroupContract } from '@streamside/domain/groups/groupCallables';

import { invokeCallable } from '@/services/firebase/requests';

import {
  createChatMembers,
  createDirectChat,
  readMessages,
  storeBlock,
  storeErasure,
  storeMessages,
  storeReadMark,
} from '../support/conversationFixtures';
import { readDocument, writeDocuments } from '../support/database';
import { signInUser } from '../support/fixtures';
import { nativeState, setAppState } from '../support/nativeState';
import { enterText, pressButton, pressTab, renderApp } from '../support/renderApp';
import { createBodies, openThread, sendText } from '../support/threadActions';
import { waitUntil } from '../support/waitUntil';

const getListProps = () => screen.UNSAFE_getAllByProps({ testID: 'message-list' })[0].props;

/** Every loaded message from top to bottom; the list mounts only the rows in view. */
function getThreadBodies(): string[] {
  return getListProps().data.map(({ message }) => message.body);
}

async function waitUntilCached(text: string) {
  await waitUntil(async () => expect(await readDeviceStorage('newestMessages')).toContain(text));
}

async function readDeviceStorage(keyPart = '') {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(keyPart));
  return JSON.stringify(await AsyncStorage.multiGet(keys));
}

describe('New message', () => {
  it('finds a member by part of their name, and says when none matches', async () => {
    const { hannah } = await createChatMembers();
    await renderApp({ user: hannah });
    await pressTab('Messages');
    await pressButton('New message');

    await enterText('Search by name', '(');
    expect(await screen.findByText('No one by that name')).toBeOnTheScreen();
    await enterText('Search by name', ' ＫＩＭ');
    expect(await screen.findByText('Grace Kim')).toBeOnTheScreen();
  });
});

describe('a thread', () => {
  it('puts the day label and the divider above the first unread message', async () => {
    const { hannah, grace, groupChatId } = await createChatMembers();

    await storeMessages(groupChatId, grace, ['Unread']);

    await openThread(hannah);

    const list = within(await screen.findByTestId('message-list'));
    await list.findByText('New messages');
    const texts = list.getAllByText(/^(Today|New messages|Unread)$/);
    expect(texts.map((text) => [text.props.children].flat().join(''))).toEqual([
      'Today',
      'New messages',
      'Unread',
    ]);
  });

  it('opens at the first of 45 unread messages', async () => {
    const { hannah, grace, groupChatId } = await createChatMembers();
    await storeMessages(groupChatId, grace, createBodies(50));
    const { sentAt } = (await readMessages(groupChatId))[4];
    await storeReadMark(groupChatId, hannah, sentAt.toDate());

    await openThread(hannah);

    await screen.findByTestId('message-list');
    const { data, initialScrollIndex } = getListProps();
    expect(data[initialScrollIndex]).toMatchObject({
      isFirstUnread: true,
      message: { body: 'Message 5' },
    });
  });

  it('keeps the initial index on the first unread message when an older page loads', async () => {
    const { hannah, grace, groupChatId } = await createChatMembers();
    await storeMessages(groupChatId, grace, createBodies(40));
    const { sentAt } = (await readMessages(groupChatId))[14];
    await storeReadMark(groupChatId, hannah, sentAt.toDate());
    await openThread(hannah);
    await screen.findByTestId('message-list');

    await act(() => getListProps().onStartReached());

    const { data, initialScrollIndex } = getListProps();
    expect(data).toHaveLength(40);
    expect(data[initialScrollIndex].message.body).toBe('Message 15');
  });

  it('marks its newest message as read', async () => {
    const { hannah, grace, groupChatId } = await createChatMembers();
    await storeMessages(groupChatId, grace, ['Unread']);
    const [{ sentAt }] = await readMessages(groupChatId);

    await openThread(hannah);

    await waitUntil(async () =>
      expect(await readDocument(`readMarks/${groupChatId}_${hannah.userId}`)).toMatchObject({
        lastReadAt: sentAt,
      }),
    );
  });

  it('skips nothing when more than a page arrives in the background', async () => {
    const { hannah, grace, groupChatId } = await createChatMembers();
    await storeMessages(groupChatId, grace, ['First']);
    const device = await openThread(hannah);
    await screen.findByText('First');

    setAppState('background');
    device.proxy.setMode('stall');
    await storeMessages(groupChatId, grace, createBodies(35));
    device.proxy.setMode('pass');
    setAppState('active');

    await waitFor(() => expect(getThreadBodies()).toEqual(['First', ...createBodies(35)]));
  });

  it('shows the erasure of a message before the newest page', async () => {
    const { hannah, grace, groupChatId } = await createChatMembers();
    await storeMessages(groupChatId, grace, createBodies(31));
    await storeReadMark(groupChatId, hannah);
    await openThread(hannah);
    await pressButton('Show earlier messages');
    await waitFor(() => expect(getThreadBodies()).toHaveLength(31));

    await storeErasure(groupChatId, 'Message 0');

    await waitFor(() => expect(getThreadBodies()[0]).toBe(''));
  });

  it('shows recent messages after an offline restart', async () => {
    const { hannah, grace, groupChatId } = await createChatMembers();
    await storeMessages(groupChatId, grace, ['See you at seven']);
    const device = await openThread(hannah);
    await waitUntilCached('See you at seven');

    device.goOffline();
    await device.restart();
    await pressTab('Messages');
    await pressButton(/Tuesday QT/);

    expect(await screen.findByText('See you at seven')).toBeOnTheScreen();
  });

  it('hides the messages of a blocked user', async () => {
    const { hannah, grace, groupChatId } = await createChatMembers();
    await storeMessages(groupChatId, grace, ['Unwelcome']);
    await openThread(hannah);
    await screen.findByText('Unwelcome');

    await storeBlock(hannah, grace);

    await waitFor(() => expect(screen.queryByText('Unwelcome')).toBeNull());
  });

  it('leaves the device with its group', async () => {
    const { hannah, grace, groupId, groupChatId } = await createChatMembers();
    await storeMessages(groupChatId, grace, ['For members only']);
    await openThread(hannah);
    await waitUntilCached('For members only');

    await invokeCallable(await signInUser(hannah), leaveGroupContract, { groupId });

    expect(await screen.findByText('This chat isn’t available')).toBeOnTheScreen();
    await waitUntil(async () =>
      expect(await readDeviceStorage()).not.toContain('For members only'),
    );
  });

  it('offers the text of a message that can no longer be sent, also after a restart', async () => {
    const { hannah, groupId } = await createChatMembers();
    const device = await openThread(hannah);
    device.goOffline();
    await sendText('Written offline');

    await invokeCallable(await signInUser(hannah), leaveGroupContract, { groupId });
    device.goOnline();

    await screen.findByText('Not sent: you’re no longer in that chat');
    await device.restart();
    await pressButton('Copy');

    await waitUntil(() => expect(nativeState.clipboardText).toBe('Written offline'));
  });

  it('has no input once the partner’s account is deleted', async () => {
    const { hannah, grace, directChatId } = await createDirectChat();
    await storeMessages(directChatId, hannah, ['Goodbye']);
    await writeDocuments({
      [`users/${grace.userId}`]: null,
      [`conversations/${directChatId}`]: { memberIds: [hannah.userId] },
    });

    await openThread(hannah, /Deleted user/);

    expect(await screen.findByText(/has deleted their account/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Send a message')).toBeNull();
  });
});
