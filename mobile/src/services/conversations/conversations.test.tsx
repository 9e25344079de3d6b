import { fetchConversations, MAX_LISTED_CONVERSATIONS } from './conversations';
import { createMemberProject } from '../../../../tests/support/memberProject';

it('lists a bounded number of conversations, with the group chat although it is the oldest', async () => {
  const { userId, writeDocuments, connectFirestore } = await createMemberProject();
  const directConversations = Array.from({ length: MAX_LISTED_CONVERSATIONS }, (_, index) => [
    `conversations/dm_${index}`,
    {
      kind: 'dm',
      groupId: null,
      memberIds: [userId, `partner-${index}`],
      lastMessage: null,
      lastMessageAt: new Date(),
    },
  ]);
  await writeDocuments(Object.fromEntries(directConversations));

  const conversations = await fetchConversations({ firestore: connectFirestore(), userId });

  expect(conversations).toHaveLength(MAX_LISTED_CONVERSATIONS);
  expect(conversations).toContainEqual(expect.objectContaining({ groupId: 'group-0' }));
});
