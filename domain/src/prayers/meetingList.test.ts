import { createUniqueNames, formatMeetingList, parseMeetingList } from './meetingList';

const title = 'Tuesday QT, Jan 12';

describe('formatMeetingList', () => {
  it('writes one line for each entry with text', () => {
    const entries = [
      { name: 'Grace', text: ' A new team\nand its lead ' },
      { name: 'Daniel', text: ' ' },
      { name: '', text: 'The retreat' },
    ];
    expect(formatMeetingList({ title, entries })).toBe(
      `${title}\nGrace: A new team and its lead\nThe retreat`,
    );
  });

  it('is empty when no entry has text', () => {
    expect(formatMeetingList({ title, entries: [{ name: 'Grace', text: '' }] })).toBe('');
  });
});

describe('parseMeetingList', () => {
  it('restores the entries of a formatted list', () => {
    const entries = [
      { name: '김은혜', text: '시험: 2월 3일 10:30' },
      { name: '', text: 'The retreat' },
    ];
    expect(parseMeetingList(formatMeetingList({ title, entries }))).toEqual({ title, entries });
  });

  it('keeps a name with a colon apart from its text', () => {
    const body = formatMeetingList({ title, entries: [{ name: 'Guest: Mina', text: 'Rest' }] });
    expect(parseMeetingList(body).entries).toEqual([{ name: 'Guest:Mina', text: 'Rest' }]);
  });
});

it('numbers repeated names', () => {
  expect(createUniqueNames(['민준', 'Grace', '민준'])).toEqual(['민준', 'Grace', '민준 (2)']);
});
