import { addLocalDays, getLocalDate } from '@streamside/domain/dates/localDate';
import { getMonth } from '@streamside/domain/dates/month';
import { setGroupReadingsContract } from '@streamside/domain/schedules/scheduleCallables';

import { writeGroupReadings } from './groupReadings';
import { getRefusalReason } from '../../../tests/support/fixtures';
import { createIsolatedGroup } from '../../../tests/support/groupFixtures';

const month = getMonth(getLocalDate(Date.now(), 'UTC'));
const createDay = (date: string, passageRefs = ['Ps.1.1']) => ({
  date,
  passageRefs,
  title: '',
  question: '',
});
const saveDays = async (caller, groupId: string, days, passageLocale = 'en') =>
  writeGroupReadings(caller, { groupId, passageLocale, days });

it('changes only the days given, and clears one without passages', async () => {
  const { leader, groupId, readData } = await createIsolatedGroup();
  const [first, second, third] = ['01', '02', '03'].map((day) => `${month}-${day}`);
  await saveDays(
    leader,
    groupId,
    [first, second, third].map((date) => createDay(date)),
  );

  await saveDays(leader, groupId, [createDay(second, ['Mark.2.1']), createDay(third, [])]);

  expect((await readData(`readingMonths/${groupId}_${month}`)).days).toEqual({
    [first]: expect.objectContaining({ passageRefs: ['Ps.1.1'] }),
    [second]: expect.objectContaining({ passageRefs: ['Mark.2.1'] }),
  });
});

it('keeps the version on the group equal to the month’s', async () => {
  const { leader, groupId, readData } = await createIsolatedGroup();

  await saveDays(leader, groupId, [createDay(`${month}-01`)]);
  await saveDays(leader, groupId, [createDay(`${month}-02`)]);

  expect((await readData(`groups/${groupId}`)).scheduleVersions).toEqual({ [month]: 2 });
  expect((await readData(`readingMonths/${groupId}_${month}`)).version).toBe(2);
});

it.each([
  ['member', 'group', 'notLeader'],
  ['outsider', 'group', 'notLeader'],
  ['member', 'personal_member', 'accepted'],
  ['leader', 'personal_member', 'personalSpace'],
])('answers the %s, for %s, with %s', async (role, target, expectedReason) => {
  const fixture = await createIsolatedGroup();
  const groupId = target === 'group' ? fixture.groupId : target;

  expect(await getRefusalReason(saveDays(fixture[role], groupId, [createDay(`${month}-01`)]))).toBe(
    expectedReason,
  );
});

it.each([
  ['a verse that does not exist', createDay(`${month}-02`, ['Mark.2.13-Mark.2.71'])],
  ['text that is not a reference', createDay(`${month}-02`, ['Mark two'])],
  ['a date over a year ahead', createDay(addLocalDays(`${month}-28`, 375))],
])('stores nothing from a request with %s', async (_description, invalidDay) => {
  const { leader, groupId, readData } = await createIsolatedGroup();

  const reason = await getRefusalReason(
    saveDays(leader, groupId, [createDay(`${month}-01`), invalidDay]),
  );

  expect(reason).toBe('invalidInput');
  expect(await readData(`readingMonths/${groupId}_${month}`)).toBeUndefined();
});

it.each([
  ['six passages on a day', [createDay('2027-01-01', Array(6).fill('Ps.1.1'))]],
  ['one date twice', [createDay('2027-01-01'), createDay('2027-01-01')]],
])('refuses input with %s', (_description, days) => {
  const input = { groupId: 'tuesday', passageLocale: 'en', days };

  expect(setGroupReadingsContract.inputSchema.safeParse(input).success).toBe(false);
});

it('lets a suspended leader edit only their personal schedule', async () => {
  const { firestore, leader, groupId } = await createIsolatedGroup();
  await firestore.doc('accessLists/leader').update({ suspensionReason: 'Advertising' });
  const days = [createDay(`${month}-01`)];

  const reasons = await Promise.all(
    [groupId, 'personal_leader'].map((id) => getRefusalReason(saveDays(leader, id, days))),
  );

  expect(reasons).toEqual(['accountSuspended', 'accepted']);
});
