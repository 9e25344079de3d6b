import { screen, waitFor } from '@testing-library/react-native';

import {
  createChatMembers,
  getMessageId,
  readMessages,
  storeMessages,
} from '../support/conversationFixtures';
import { pressButton, pressTab } from '../support/renderApp';
import { openThread, pressMessageAction, sendText } from '../support/threadActions';

const QUESTION = 'Can anyone drive';
const findQuote = () => screen.findByRole('button', { name: `In reply to Grace Kim: ${QUESTION}` });

describe('Reply to a message', () => {
  it('quotes the original, offline too, and stores only its id', async () => {
    const { hannah, grace, groupChatId } = await createChatMembers();
    await storeMessages(groupChatId, grace, [QUESTION]);
    const device = await openThread(hannah);
    await screen.findByTestId('message-list');
    device.goOffline();

    await pressMessageAction(QUESTION, 'Reply');
    await screen.findByText('Replying to Grace Kim');
    await sendText('I can');

    expect(await findQuote()).toBeOnTheScreen();
    expect(screen.queryByText('Replying to Grace Kim')).toBeNull();

    await device.restart();
    device.goOnline();
    await waitFor(async () => expect(await readMessages(groupChatId)).toHaveLength(2));
    const [, reply] = await readMessages(groupChatId);
    expect(reply).toMatchObject({ body: 'I can', replyToId: getMessageId(QUESTION) });
    expect(JSON.stringify(reply)).not.toContain(QUESTION);
    await pressTab('Messages');
    await pressButton(/Tuesday QT/);
    expect(await findQuote()).toBeOnTheScreen();
  });
});
