import { createChatMembers, readMessages } from '../../../../tests/support/conversationFixtures';
import { createImageUri, UNREADABLE_IMAGE_URI } from '../../../../tests/support/imageMocks';
import { startHeadlessApp } from '../../../../tests/support/testDevice';
import { waitUntil } from '../../../../tests/support/waitUntil';
import { overlayStore } from '../overlayStore';

async function setUpChat() {
  const { hannah, groupChatId } = await createChatMembers();
  const device = await startHeadlessApp({ user: hannah });
  const expectMessages = (expectedMessages: object[]) =>
    waitUntil(async () => expect(await readMessages(groupChatId)).toMatchObject(expectedMessages));
  return { device, groupChatId, expectMessages, messages: device.getSession().messages };
}

it('sends photos ahead of a text that was written while they were being encoded', async () => {
  const { messages, groupChatId, expectMessages } = await setUpChat();

  void messages.sendPhoto(groupChatId, createImageUri({ width: 800, height: 600 }));
  void messages.sendPhoto(groupChatId, createImageUri({ width: 300, height: 400 }));
  void messages.sendMessage(groupChatId, 'From the retreat');

  await expectMessages([
    { photo: { width: 800 } },
    { photo: { width: 300 } },
    { body: 'From the retreat' },
  ]);
});

it('encodes a photo again when the app was killed during its encoding', async () => {
  let finishFirstRun = () => {};
  const { device, messages, groupChatId, expectMessages } = await setUpChat();
  const { fileStore } = device.fakes;
  const writeBytes = jest
    .spyOn(fileStore, 'writeBytes')
    .mockReturnValueOnce(new Promise((_resolve, reject) => (finishFirstRun = reject)));
  await messages.sendPhoto(groupChatId, createImageUri());
  await waitUntil(() => expect(writeBytes).toHaveBeenCalled());

  await device.terminateApp();
  finishFirstRun();
  await device.restart();

  await expectMessages([{ photo: { width: 800 } }]);
});

it('reports an unreadable image, and sends the messages behind it', async () => {
  const { messages, groupChatId, expectMessages } = await setUpChat();

  void messages.sendPhoto(groupChatId, UNREADABLE_IMAGE_URI);
  void messages.sendMessage(groupChatId, 'Still here');

  await expectMessages([{ body: 'Still here' }]);
  expect(overlayStore.getState().toast.message).toMatch(/couldn’t be opened/);
});
