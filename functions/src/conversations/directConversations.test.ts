import { openDirectConversationContract } from '@streamside/domain/conversations/conversationCallables';

import { invokeCallable } from '@/services/firebase/requests';

import {
  createChatMembers,
  createDirectChat,
  storeBlock,
} from '../../../tests/support/conversationFixtures';
import { readDocument, writeDocuments } from '../../../tests/support/database';
import { createSignedInUser, getRefusalReason, signInUser } from '../../../tests/support/fixtures';

const openConversationAs = async (user, partnerId: string) =>
  (
    await invokeCallable(await signInUser(user), openDirectConversationContract, {
      userId: partnerId,
    })
  ).conversationId;

describe('openDirectConversation', () => {
  it('gives two users who start at once the same conversation', async () => {
    const { hannah, grace } = await createChatMembers();

    const [firstId, secondId] = await Promise.all([
      openConversationAs(hannah, grace.userId),
      openConversationAs(grace, hannah.userId),
    ]);

    expect(secondId).toBe(firstId);
    expect(await readDocument(`conversations/${firstId}`)).toMatchObject({
      kind: 'dm',
      memberIds: [hannah.userId, grace.userId].sort(),
    });
  });

  it('refuses a user who shares no group', async () => {
    const [user, stranger] = await Promise.all([createSignedInUser(), createSignedInUser()]);

    expect(
      await getRefusalReason(
        invokeCallable(user, openDirectConversationContract, { userId: stranger.userId }),
      ),
    ).toBe('noSharedGroup');
  });

  it('opens an existing conversation after the shared group is gone', async () => {
    const { hannah, grace, directChatId } = await createDirectChat();
    await writeDocuments({ [`accessLists/${grace.userId}`]: { groupIds: [] } });

    expect(await openConversationAs(hannah, grace.userId)).toBe(directChatId);
  });

  it('refuses both users when one blocks the other', async () => {
    const { hannah, grace } = await createChatMembers();
    await storeBlock(grace, hannah);

    const reasons = await Promise.all([
      getRefusalReason(openConversationAs(hannah, grace.userId)),
      getRefusalReason(openConversationAs(grace, hannah.userId)),
    ]);

    expect(reasons).toEqual(['userUnavailable', 'userUnavailable']);
  });

  it.each([
    ['the caller', (userId: string) => userId, 'invalidInput'],
    ['a path', () => 'users/other', 'invalidInput'],
    ['a user without an account', () => 'deleted-user', 'userUnavailable'],
  ])('refuses %s as the partner', async (_name, getPartnerId, expectedReason) => {
    const user = await createSignedInUser();

    const call = invokeCallable(user, openDirectConversationContract, {
      userId: getPartnerId(user.userId),
    });

    expect(await getRefusalReason(call)).toBe(expectedReason);
  });
});
