import {
  createInviteLink,
  createSchemeLink,
  INVITE_CODE_ALPHABET,
  normalizeInviteCode,
  parseInviteLink,
} from './inviteCode';

const CODE = 'K7RM4XWP';
const PAGES_URL = 'https://example.com';

it('has no lookalike characters in its alphabet', () => {
  expect(INVITE_CODE_ALPHABET).not.toMatch(/[0O1IL]/);
});

describe('normalizeInviteCode', () => {
  it.each([
    'k7rm 4xwp',
    'K7RM-4XWP',
    ' Ｋ７ＲＭ４ＸＷＰ\n',
    createSchemeLink(CODE),
    createInviteLink(PAGES_URL, CODE),
    `${createInviteLink(PAGES_URL, CODE)}로 들어오세요`,
    '초대 코드: K7RM 4XWP',
    '초대코드 k7rm4xwp 입니다',
    'Invite code: k7rm-4xwp. See you there',
    'WEST TEAM” on Streamside. K7RM 4XWP',
    'K7RM 4XWP\n\nOpen this link to join: https://example.com/join?code=K7R',
    'k7rm4xwp예요',
  ])('reads %j', (input) => {
    expect(normalizeInviteCode(input)).toBe(CODE);
  });

  it('ignores a link in the name of the group', () => {
    const invitation = `Join “${createSchemeLink('AAAAAAAA')}”\n${createInviteLink(PAGES_URL, CODE)}`;
    expect(normalizeInviteCode(invitation)).toBe(CODE);
  });

  it.each(['', 'K7RM4XW', 'K7RM4XWPP', 'K7RM4XW0', 'Enter the code when they ask'])(
    'rejects %j',
    (input) => {
      expect(normalizeInviteCode(input)).toBeNull();
    },
  );
});

describe('parseInviteLink', () => {
  it.each([
    ['streamside://join/k7rm4xwp/?from=chat', CODE],
    ['streamside://join/K7RM', 'K7RM'],
    ['https://example.com/join?code=K7RM4XWP', CODE],
    ['https://example.com/pages/join?lang=ko&code=k7rm4xwp&fbclid=1', CODE],
    ['https://example.com/privacy?code=K7RM4XWP', null],
    ['streamside://settings', null],
    ['https://example.com/?next=streamside://join/K7RM4XWP', null],
  ])('parses %s as %s', (url, expectedCode) => {
    expect(parseInviteLink(url)).toBe(expectedCode);
  });
});
