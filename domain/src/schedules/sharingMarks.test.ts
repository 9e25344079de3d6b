import { listInactiveMembers } from './sharingMarks';

it('lists only present members whose last activity is 7 days old or more', () => {
  const getTime = (day: number) => new Date(2027, 0, day, 20).getTime();
  const lastActiveTimes = { recent: getTime(4), inactive: getTime(3), former: getTime(1) };
  const group = { memberIds: ['recent', 'inactive', 'unrecorded'] };

  expect(listInactiveMembers(group, { lastActiveTimes }, new Date(2027, 0, 10, 12))).toEqual([
    { userId: 'inactive', dayCount: 7 },
  ]);
});
