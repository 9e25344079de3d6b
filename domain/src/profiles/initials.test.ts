import { getInitials } from './initials';

describe('getInitials', () => {
  it.each([
    ['Hannah Lee', 'HL'],
    ['mary jane watson', 'MW'],
    ['이한나', '한나'],
    ['박다니엘', '박'],
    ['이한나'.normalize('NFD'), '한나'],
    ['👨‍👩‍👧‍👦 Park family', 'PF'],
    ['👨‍👩‍👧‍👦', ''],
  ])('abbreviates %s as "%s"', (displayName, expectedInitials) => {
    expect(getInitials(displayName)).toBe(expectedInitials);
  });
});
