import { findLengthError, nameSchema } from './fields';

it.each(['\u200B', '\u3164', '\u3000', '\u202E'])('requires a name that holds only %j', (name) => {
  expect(findLengthError(name, 1, 30)).toBe('required');
});

it.each([
  ['a direction override', '\u202EGrace', 'Grace'],
  ['a line break', 'Grace\nKim', 'Grace Kim'],
  ['stacked marks', `G${'\u0301'.repeat(20)}`, 'G\u0301\u0301\u0301'],
  ['nothing from an emoji sequence', '은혜 👩‍❤️‍👨', '은혜 👩‍❤️‍👨'],
])('removes %s in a stored name', (_description, name, expectedName) => {
  expect(nameSchema.parse(name)).toBe(expectedName);
});
