import { getConversationPath } from '@streamside/domain/conversations/conversation';

import { createMessage as deliverMessage } from '@/services/conversations/messages';
import { overlayStore } from '@/stores/overlayStore';

import { createDirectChat, readMessageBodies, readMessages } from '../support/conversationFixtures';
import { createMessage } from '../support/createMessage';
import { readDocuments } from '../support/database';
import { signInUser } from '../support/fixtures';
import { createImageUri } from '../support/imageMocks';
import { startHeadlessApp } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

const BATCH_COUNT = 10;
const BATCH_SIZE = 10;
const FAULT_TEST_TIMEOUT_MS = 480_000;

async function startSender() {
  const { hannah, directChatId } = await createDirectChat();
  const device = await startHeadlessApp({ user: hannah });
  const getMessages = () => device.getSession().messages;
  const getQueuedWrites = () => Object.values(getMessages().queue.state.getState());
  const waitUntilSent = () => waitUntil(() => expect(getQueuedWrites()).toEqual([]));
  return { device, directChatId, getMessages, getQueuedWrites, waitUntilSent };
}

describe('message delivery', () => {
  it(
    'stores 100 messages once and in order across disconnects, lost acknowledgements and restarts',
    async () => {
      const { device, directChatId, getMessages, getQueuedWrites, waitUntilSent } =
        await startSender();
      const expectedBodies: string[] = [];

      async function sendBatch() {
        for (let index = 0; index < BATCH_SIZE; index++) {
          const body = `Message ${expectedBodies.length}`;
          expectedBodies.push(body);
          await getMessages().sendMessage(directChatId, body);
        }
      }
      const waitForProgress = () =>
        waitUntil(() => expect(getQueuedWrites().length).toBeLessThan(BATCH_SIZE));

      const faults = [
        async function restartWhileOffline() {
          device.goOffline();
          await sendBatch();
          await device.restart();
          device.goOnline();
        },
        async function loseAcknowledgements() {
          device.proxy.dropCommitResponses(3);
          await sendBatch();
        },
        async function disconnectWhileSending() {
          await sendBatch();
          await waitForProgress();
          device.goOffline();
          device.goOnline();
        },
        async function restartWhileSending() {
          await sendBatch();
          await waitForProgress();
          await device.restart();
        },
        async function restartAfterLostAcknowledgement() {
          const storedCount = expectedBodies.length;
          device.proxy.dropCommitResponses(Infinity);
          await sendBatch();
          await waitUntil(async () =>
            expect(await readMessages(directChatId)).toHaveLength(storedCount + 1),
          );
          await device.terminateApp();
          device.proxy.dropCommitResponses(0);
          await device.restart();
        },
      ];
      for (let batchIndex = 0; batchIndex < BATCH_COUNT; batchIndex++) {
        await faults[batchIndex % faults.length]();
        await waitUntilSent();
      }

      expect(expectedBodies).toHaveLength(100);
      expect(await readMessageBodies(directChatId)).toEqual(expectedBodies);
    },
    FAULT_TEST_TIMEOUT_MS,
  );

  it('reports success to two attempts that race to store one message', async () => {
    const { hannah, directChatId } = await createDirectChat();
    const sender = await signInUser(hannah);
    const message = createMessage('raced', 0, { senderId: hannah.userId });

    const [first, second] = await Promise.all([
      deliverMessage(sender, directChatId, message),
      deliverMessage(sender, directChatId, message),
    ]);

    expect(second).toEqual(first);
  });

  it('erases a deleted queued message that the server had already stored', async () => {
    const { device, directChatId, getMessages, getQueuedWrites, waitUntilSent } =
      await startSender();
    device.proxy.dropCommitResponses(Infinity);
    await getMessages().sendMessage(directChatId, 'Sent by mistake');
    await waitUntil(async () => expect(await readMessages(directChatId)).toHaveLength(1));

    getMessages().deleteMessage(directChatId, getQueuedWrites()[0].payload.message);
    device.proxy.dropCommitResponses(0);
    await waitUntilSent();

    expect(await readMessageBodies(directChatId)).toEqual(['']);
  });

  it('deletes the uploaded photo of a message that is cancelled before it arrives', async () => {
    const { hannah, directChatId } = await createDirectChat();
    const conversationPath = getConversationPath(directChatId);
    const device = await startHeadlessApp({
      user: hannah,
      overrides: ({ mediaStore }) => ({
        mediaStore: {
          ...mediaStore,
          put: (...args) => mediaStore.put(...args).then(cancelMessage),
        },
      }),
    });
    const { messages } = device.getSession();
    const cancelMessage = jest.fn(() => {
      const [{ payload }] = Object.values(messages.queue.state.getState());
      messages.deleteMessage(directChatId, payload.message);
    });

    await messages.sendPhoto(directChatId, createImageUri());
    await waitUntil(() => expect(messages.queue.state.getState()).toEqual({}));

    expect(cancelMessage).toHaveBeenCalled();
    expect(await readDocuments(`${conversationPath}/photos`)).toEqual([]);
    expect(overlayStore.getState().toast).toBeNull();
  });

  it('never sends a message that was deleted offline', async () => {
    const { device, directChatId, getMessages, getQueuedWrites, waitUntilSent } =
      await startSender();
    device.goOffline();
    await getMessages().sendMessage(directChatId, 'Sent by mistake');

    getMessages().deleteMessage(directChatId, getQueuedWrites()[0].payload.message);
    device.goOnline();
    await waitUntilSent();

    expect(await readMessages(directChatId)).toEqual([]);
  });
});
