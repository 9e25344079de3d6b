import { buildThreadRows } from './threadRows';
import { createMessage } from '../../../tests/support/createMessage';

const OPTIONS = { userId: 'hannah', timezone: 'Asia/Seoul', unreadRange: null };
const NOON = Date.parse('2027-01-09T03:00Z');
const MINUTE_MS = 60_000;

const createAtMinute = (minute: number, senderId = 'grace') =>
  createMessage(`${senderId}-${minute}`, NOON + minute * MINUTE_MS, { senderId });

describe('buildThreadRows', () => {
  it('labels the first message of each day in the reader’s timezone', () => {
    const messages = ['14:58', '14:59', '15:00'].map((time) =>
      createMessage(time, Date.parse(`2027-01-09T${time}Z`)),
    );

    const rows = buildThreadRows(messages, [], OPTIONS);

    expect(rows.map(({ dayLabel }) => dayLabel)).toEqual(['2027-01-09', null, '2027-01-10']);
  });

  it('starts a group at another sender and after five minutes', () => {
    const messages = [0, 1, 6].map((minute) => createAtMinute(minute));

    const rows = buildThreadRows([...messages, createAtMinute(7, 'daniel')], [], OPTIONS);

    expect(rows.map(({ isGroupStart }) => isGroupStart)).toEqual([true, false, true, true]);
  });

  it('shows one time for a sender’s messages of one minute', () => {
    const messages = [0, 0.5, 1].map((minute) => createAtMinute(minute));

    const rows = buildThreadRows(messages, [], OPTIONS);

    expect(rows.map(({ hasTime }) => hasTime)).toEqual([false, true, true]);
  });

  it('puts the divider at the first unread message from someone else', () => {
    const messages = [createAtMinute(0), createAtMinute(1, 'hannah'), createAtMinute(2)];
    const unreadRange = { start: NOON, end: NOON + 2 * MINUTE_MS };

    const rows = buildThreadRows(messages, [], { ...OPTIONS, unreadRange });

    expect(rows.map(({ isFirstUnread }) => isFirstUnread)).toEqual([false, false, true]);
  });

  it('puts no divider at a message that arrived while the thread was open', () => {
    const messages = [createAtMinute(1, 'hannah'), createAtMinute(2)];
    const unreadRange = { start: NOON, end: NOON + MINUTE_MS };

    const rows = buildThreadRows(messages, [], { ...OPTIONS, unreadRange });

    expect(rows.some(({ isFirstUnread }) => isFirstUnread)).toBe(false);
  });

  it('shows a queued message once when the server already holds it', () => {
    const message = createAtMinute(0, 'hannah');

    const rows = buildThreadRows([message], [{ message, status: 'queued' }], OPTIONS);

    expect(rows.map(({ status }) => status)).toEqual(['sent']);
  });

  it('gives no earlier day label to a refused message from yesterday', () => {
    const message = createAtMinute(-24 * 60, 'hannah');

    const rows = buildThreadRows([createAtMinute(0)], [{ message, status: 'refused' }], OPTIONS);

    expect(rows.map(({ dayLabel }) => dayLabel)).toEqual(['2027-01-09', null]);
  });
});
