import { createMessagePreview, getDirectConversationId, type Conversation } from './conversation';
import { isListed, summarizeConversation } from './conversationSummary';
import { createMessage } from '../../../tests/support/createMessage';

const storedMessage = createMessage('stored', 100);
const DIRECT_CONVERSATION: Conversation = {
  id: getDirectConversationId('hannah', 'grace'),
  kind: 'dm',
  groupId: null,
  memberIds: ['grace', 'hannah'],
  lastMessage: createMessagePreview(storedMessage),
  lastMessageAt: 100,
};

function createSummary(localState = {}, fields: Partial<Conversation> = {}) {
  return summarizeConversation(
    { ...DIRECT_CONVERSATION, ...fields },
    {
      userId: 'hannah',
      blockedUserIds: [],
      hiddenItemKeys: [],
      isMuted: false,
      unreadCount: 0,
      ownChanges: [],
      unsentMessages: [],
      ...localState,
    },
  );
}

describe('summarizeConversation', () => {
  it('previews a queued message even when the device’s clock is behind', () => {
    const unsentMessages = [{ message: createMessage('queued', 50), status: 'queued' }];

    expect(createSummary({ unsentMessages })).toMatchObject({
      lastMessage: { body: 'queued' },
      lastMessageAt: 100,
      deliveryStatus: 'queued',
    });
  });

  it.each([
    [50, 'stored', 'sent'],
    [150, 'refused', 'refused'],
  ])('with a message refused at %i, previews the %s one', (sentAt, body, deliveryStatus) => {
    const unsentMessages = [{ message: createMessage('refused', sentAt), status: 'refused' }];

    expect(createSummary({ unsentMessages })).toMatchObject({
      lastMessage: { body },
      deliveryStatus,
      refusedCount: 1,
    });
  });

  it('previews a sent message before the conversation reflects it', () => {
    const ownChanges = [createMessage('older', 50), createMessage('newer', 150)];

    expect(createSummary({ ownChanges }).lastMessage.body).toBe('newer');
  });

  it('previews an erasure before the conversation reflects it', () => {
    const ownChanges = [{ ...storedMessage, body: '', erasedAt: 200 }];

    expect(createSummary({ ownChanges }).lastMessage).toMatchObject({ body: '', isErased: true });
  });

  it('keeps the erasure that another device made', () => {
    const lastMessage = createMessagePreview({ ...storedMessage, body: '', erasedAt: 200 });

    expect(createSummary({ ownChanges: [storedMessage] }, { lastMessage }).lastMessage.body).toBe(
      '',
    );
  });

  it('hides the preview of a blocked sender', () => {
    expect(createSummary({ blockedUserIds: ['grace'] }).lastMessage).toBeNull();
  });

  it('names the partner after their account is deleted', () => {
    expect(createSummary({}, { memberIds: ['hannah'] }).partnerId).toBe('grace');
  });
});

describe('isListed', () => {
  it('lists a group chat without messages', () => {
    expect(isListed(createSummary({}, { kind: 'group', lastMessage: null }), [])).toBe(true);
  });

  it('leaves out a direct conversation without messages', () => {
    expect(isListed(createSummary({}, { lastMessage: null }), [])).toBe(false);
  });

  it('leaves out a direct conversation with a blocked user', () => {
    expect(isListed(createSummary(), ['grace'])).toBe(false);
  });
});
