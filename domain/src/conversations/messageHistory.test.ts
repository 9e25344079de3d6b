import { MESSAGE_PAGE_SIZE } from './message';
import { addNewestPage, addOlderPage, applyMessageChanges, EMPTY_HISTORY } from './messageHistory';
import { createMessage } from '../../../tests/support/createMessage';

/** Messages `start` to `end`, newest first, as the server returns a page. */
function createPage(start: number, end: number) {
  return Array.from({ length: end - start + 1 }, (_, index) =>
    createMessage(`m${end - index}`, end - index),
  );
}

const getTimes = (messages) => messages.map(({ sentAt }) => sentAt);
const getExpectedTimes = (start: number, end: number) => getTimes(createPage(start, end)).reverse();

describe('addNewestPage', () => {
  it('treats a short first page as the whole thread', () => {
    expect(addNewestPage(EMPTY_HISTORY, createPage(1, MESSAGE_PAGE_SIZE - 1)).hasOlder).toBe(false);
  });

  it('keeps the messages that have left the newest page', () => {
    const history = addNewestPage(EMPTY_HISTORY, createPage(11, 40));

    const { messages } = addNewestPage(history, createPage(40, 69));

    expect(getTimes(messages)).toEqual(getExpectedTimes(11, 69));
  });

  it('starts again from a page that may follow a gap', () => {
    const history = addNewestPage(EMPTY_HISTORY, createPage(1, 5));

    const { messages, hasOlder } = addNewestPage(history, createPage(21, 50));

    expect([getTimes(messages), hasOlder]).toEqual([getExpectedTimes(21, 50), true]);
  });

  it('keeps the identity of an unchanged message', () => {
    const history = addNewestPage(EMPTY_HISTORY, createPage(1, 2));

    expect(addNewestPage(history, createPage(1, 3)).messages[0]).toBe(history.messages[0]);
  });

  it('orders messages of one time by id', () => {
    const page = [createMessage('b', 1), createMessage('a', 1)];

    expect(addNewestPage(EMPTY_HISTORY, page).messages.map(({ id }) => id)).toEqual(['a', 'b']);
  });
});

describe('addOlderPage', () => {
  const history = addNewestPage(EMPTY_HISTORY, createPage(11, 40));

  it('ends the history at a short page', () => {
    const { messages, hasOlder } = addOlderPage(history, history.messages[0], createPage(1, 10));

    expect([getTimes(messages), hasOlder]).toEqual([getExpectedTimes(1, 40), false]);
  });

  it('ignores a page that was requested before the history started again', () => {
    const laterHistory = addNewestPage(history, createPage(101, 130));

    expect(addOlderPage(laterHistory, history.messages[0], createPage(1, 10))).toBe(laterHistory);
  });
});

describe('applyMessageChanges', () => {
  const message = createMessage('held', 10);
  const erasedMessage = { ...message, body: '', erasedAt: 20 };

  it('erases a held message', () => {
    expect(applyMessageChanges([message], [erasedMessage])).toEqual([erasedMessage]);
  });

  it('never restores an erased message', () => {
    expect(applyMessageChanges([erasedMessage], [message])).toEqual([erasedMessage]);
  });

  it('adds only the messages that follow the held ones', () => {
    const changes = [createMessage('older', 5), createMessage('newer', 15)];

    expect(getTimes(applyMessageChanges([message], changes))).toEqual([10, 15]);
  });
});
