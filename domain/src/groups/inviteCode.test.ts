import {
  createInviteLink,
  INVITE_CODE_ALPHABET,
  normalizeInviteCode,
  parseInviteLink,
} from './inviteCode';

const CODE = 'K7RM4XWP';

it('has no lookalike characters in its alphabet', () => {
  expect(INVITE_CODE_ALPHABET).not.toMatch(/[0O1IL]/);
});

describe('normalizeInviteCode', () => {
  it.each(['k7rm 4xwp', 'K7RM-4XWP', ' Ｋ７ＲＭ４ＸＷＰ\n', createInviteLink(CODE)])(
    'reads %j',
    (input) => {
      expect(normalizeInviteCode(input)).toBe(CODE);
    },
  );

  it('ignores a link in the name of the group', () => {
    const invitation = `Join “${createInviteLink('AAAAAAAA')}”\n${createInviteLink(CODE)}`;
    expect(normalizeInviteCode(invitation)).toBe(CODE);
  });

  it.each(['', 'K7RM4XW', 'K7RM4XWPP', 'K7RM4XW0'])('rejects %j', (input) => {
    expect(normalizeInviteCode(input)).toBeNull();
  });
});

describe('parseInviteLink', () => {
  it.each([
    ['streamside://join/k7rm4xwp/?from=chat', CODE],
    ['streamside://join/K7RM', 'K7RM'],
    ['streamside://settings', null],
    ['https://example.com/?next=streamside://join/K7RM4XWP', null],
  ])('parses %s as %s', (url, expectedCode) => {
    expect(parseInviteLink(url)).toBe(expectedCode);
  });
});
