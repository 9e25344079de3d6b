import { getVariantKeys } from '@streamside/domain/photos/photoKeys';

import { deleteMessagePhoto } from './messagePhoto';
import { createIsolatedFirestore } from '../../../tests/support/adminFirestore';
import { createChatMembers, createMessageData } from '../../../tests/support/conversationFixtures';
import { createMessage } from '../../../tests/support/createMessage';
import { readDocuments, writeDocuments } from '../../../tests/support/database';
import { waitUntil } from '../../../tests/support/waitUntil';

const createPhoto = (key: string) => ({ key, width: 4, height: 3, brightness: 0 });

describe('the photo of an erased message', () => {
  it('is deleted with its thumbnail', async () => {
    const { grace, groupChatId } = await createChatMembers();
    const photosPath = `conversations/${groupChatId}/photos`;
    const messagePath = `conversations/${groupChatId}/messages/message`;
    const photo = createPhoto(`${photosPath}/photo`);
    await writeDocuments({
      ...Object.fromEntries(
        getVariantKeys(photo.key).map((key) => [key, { ownerId: grace.userId }]),
      ),
      [messagePath]: { ...createMessageData(grace.userId, ''), photo },
    });

    await writeDocuments({ [messagePath]: { photo: null, erasedAt: new Date() } });

    await waitUntil(async () => expect(await readDocuments(photosPath)).toEqual([]));
  });

  it('stays when it belongs to another member', async () => {
    const firestore = createIsolatedFirestore();
    const photoRef = firestore.doc('conversations/chat/photos/photo');
    await photoRef.set({ ownerId: 'hannah' });
    const message = createMessage('m', 1, { senderId: 'grace', photo: createPhoto(photoRef.path) });

    await deleteMessagePhoto(firestore, message);

    expect((await photoRef.get()).exists).toBe(true);
  });
});
