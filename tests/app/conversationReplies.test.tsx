import { screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getGroupConversationId } from '@streamside/domain/conversations/conversation';

import {
  createChatMembers,
  getMessagePath,
  readMessages,
  storeBlock,
  storeErasure,
  storeMessages,
  storeReadMark,
} from '../support/conversationFixtures';
import { writeDocuments } from '../support/database';
import { openTuesdayGroup } from '../support/groupActions';
import { createGroupWithPost, reportAsSpam } from '../support/moderationFixtures';
import { pressButton, pressTab, renderApp } from '../support/renderApp';
import { createBodies, openThread, pressMessageAction, sendText } from '../support/threadActions';

/** Hannah's thread, in which her last message answers Grace's first, `gapCount` messages later. */
async function openThreadWithReply(gapCount: number) {
  const chat = await createChatMembers();
  const { hannah, grace, groupChatId } = chat;
  await storeMessages(groupChatId, grace, ['Original', ...createBodies(gapCount)]);
  await storeMessages(groupChatId, hannah, ['Answer']);
  await writeDocuments({ [getMessagePath(groupChatId, 'Answer')]: { replyToId: 'Original' } });
  await storeReadMark(groupChatId, hannah);
  await openThread(hannah);
  await screen.findByRole('button', { name: 'In reply to Grace Kim: Original' });
  return chat;
}

async function openThreadWithQuestion() {
  const { hannah, grace, groupChatId } = await createChatMembers();
  await storeMessages(groupChatId, grace, ['Question']);
  const device = await openThread(hannah);
  await screen.findByTestId('message-list');
  return { device, groupChatId };
}

describe('a quote', () => {
  it.each([
    ['loaded', 0],
    ['not loaded', 40],
  ])('follows the erasure of an original that is %s', async (_state, gapCount) => {
    const { groupChatId } = await openThreadWithReply(gapCount);

    await storeErasure(groupChatId, 'Original');

    await screen.findByRole('button', { name: 'In reply to Grace Kim: Message deleted' });
    expect(screen.queryByText('Original')).toBeNull();
  });

  it('says so once a leader has removed the original from its report', async () => {
    const { leader, author, member, groupId } = await createGroupWithPost();
    const conversationId = getGroupConversationId(groupId);
    await storeMessages(conversationId, author, ['Original']);
    await storeMessages(conversationId, member, ['Answer']);
    await writeDocuments({ [getMessagePath(conversationId, 'Answer')]: { replyToId: 'Original' } });
    await reportAsSpam(member, {
      type: 'message',
      userId: author.userId,
      conversationId,
      messageId: 'Original',
    });
    await renderApp({ user: leader });
    await openTuesdayGroup(/Admin/);
    await pressButton(/Reports/);

    await pressButton('Remove');
    await screen.findByText('Remove this message?');
    await pressButton('Remove');

    await screen.findByText('Nothing to review');
    await pressButton('Back');
    await pressButton('Group chat');
    expect(
      await screen.findByRole('button', { name: 'In reply to Marcus Bell: Removed by a leader' }),
    ).toBeOnTheScreen();
  });

  it('hides the name and text of a blocked user', async () => {
    const { hannah, grace } = await openThreadWithReply(0);

    await storeBlock(hannah, grace);

    await screen.findByRole('button', { name: 'In reply to Earlier message: Hidden message' });
    expect(screen.queryByText('Original')).toBeNull();
  });

  it('leads to its original, beyond the loaded page, on a tap', async () => {
    await openThreadWithReply(40);

    await pressButton(/^In reply to/);

    expect(await screen.findByLabelText('Grace Kim: Original')).toBeOnTheScreen();
  });
});

describe('a reply', () => {
  it('starts with a swipe', async () => {
    await openThreadWithQuestion();

    fireGestureHandler(getByGestureTestId('reply-Question'), [{ translationX: -80 }]);

    expect(await screen.findByText('Replying to Grace Kim')).toBeOnTheScreen();
  });

  it('becomes an ordinary message once it is cancelled', async () => {
    const { groupChatId } = await openThreadWithQuestion();
    await pressMessageAction('Question', 'Reply');

    await pressButton('Cancel reply');
    await sendText('Unrelated');

    await waitFor(async () => expect(await readMessages(groupChatId)).toHaveLength(2));
    expect((await readMessages(groupChatId))[1].replyToId).toBeNull();
  });

  it('keeps its original over a restart', async () => {
    const { device } = await openThreadWithQuestion();
    await pressMessageAction('Question', 'Reply');
    await screen.findByText('Replying to Grace Kim');

    await device.restart();
    await pressTab('Messages');
    await pressButton(/Tuesday QT/);

    expect(await screen.findByText('Replying to Grace Kim')).toBeOnTheScreen();
  });
});
