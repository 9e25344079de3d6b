import { updateLastMessage } from './lastMessage';
import { createIsolatedFirestore } from '../../../tests/support/adminFirestore';
import { createMessageData } from '../../../tests/support/conversationFixtures';

async function createThread() {
  const firestore = createIsolatedFirestore();
  const conversationRef = firestore.doc('conversations/chat');
  await firestore
    .batch()
    .set(conversationRef, {
      kind: 'group',
      groupId: 'tuesday',
      memberIds: ['grace'],
      lastMessage: null,
      lastMessageAt: new Date(0),
    })
    .set(firestore.doc('conversations/chat/messages/older'), createOwnMessage('Older', 1000))
    .set(firestore.doc('conversations/chat/messages/newer'), createOwnMessage('Newer', 2000))
    .commit();
  return {
    conversationRef,
    handleEvent: (createdMessage?) => updateLastMessage(firestore, 'chat', null, createdMessage),
    readMessage: (messageId: string) => conversationRef.collection('messages').doc(messageId).get(),
    eraseMessage: (messageId: string) =>
      conversationRef.collection('messages').doc(messageId).update({ body: '', erasedAt: 3000 }),
    readPreview: async () => (await conversationRef.get()).get('lastMessage'),
  };
}

function createOwnMessage(body: string, timeMs: number) {
  return createMessageData('grace', body, new Date(timeMs));
}

describe('updateLastMessage', () => {
  it('previews the newest message when several events are handled at once', async () => {
    const thread = await createThread();

    await Promise.all([thread.handleEvent(), thread.handleEvent(), thread.handleEvent()]);

    expect(await thread.readPreview()).toMatchObject({ id: 'newer', body: 'Newer' });
  });

  it('erases the preview of an erased message', async () => {
    const thread = await createThread();
    await thread.handleEvent();
    await thread.eraseMessage('newer');

    await thread.handleEvent();

    expect(await thread.readPreview()).toMatchObject({ body: '', isErased: true });
  });

  it('previews the newest message when creation events are reordered', async () => {
    const thread = await createThread();

    await thread.handleEvent(await thread.readMessage('newer'));
    await thread.handleEvent(await thread.readMessage('older'));

    expect(await thread.readPreview()).toMatchObject({ id: 'newer' });
  });

  it('keeps an erased preview when the creation event arrives late', async () => {
    const thread = await createThread();
    const createdMessage = await thread.readMessage('newer');
    await thread.eraseMessage('newer');
    await thread.handleEvent();

    await thread.handleEvent(createdMessage);

    expect(await thread.readPreview()).toMatchObject({ body: '', isErased: true });
  });

  it('keeps the preview when an older message is erased', async () => {
    const thread = await createThread();
    await thread.handleEvent();
    await thread.eraseMessage('older');

    await thread.handleEvent();

    expect(await thread.readPreview()).toMatchObject({ body: 'Newer', isErased: false });
  });

  it('does not bring back a deleted conversation', async () => {
    const thread = await createThread();
    await thread.conversationRef.delete();

    await thread.handleEvent();

    expect((await thread.conversationRef.get()).exists).toBe(false);
  });
});
