import { DEFAULT_NOTIFICATION_PREFS } from './notificationPrefs';
import { planReminders, type ReminderConditions } from './reminders';

const BOTH_ON = { ...DEFAULT_NOTIFICATION_PREFS, dailyWord: true, meditationReminder: true };

/** By default it is 05:00 on 2027-01-10 in Seoul. */
function planTimes(conditions: Partial<ReminderConditions> = {}) {
  return planReminders({
    prefs: BOTH_ON,
    nowMs: Date.parse('2027-01-09T20:00Z'),
    timezone: 'Asia/Seoul',
    hasMeditationToday: false,
    ...conditions,
  }).map(({ triggerAt }) => new Date(triggerAt).toISOString().slice(0, 16));
}

describe('planReminders', () => {
  it('plans nothing with the default preferences', () => {
    expect(planTimes({ prefs: DEFAULT_NOTIFICATION_PREFS })).toEqual([]);
  });

  it('plans 06:00 and 21:00 in the given zone, for today and tomorrow first', () => {
    expect(planTimes().slice(0, 4)).toEqual([
      '2027-01-09T21:00',
      '2027-01-10T12:00',
      '2027-01-10T21:00',
      '2027-01-11T12:00',
    ]);
  });

  it('stays within the 64 notifications that iOS keeps pending', () => {
    expect(planTimes()).toHaveLength(60);
  });

  it('skips a time that has passed', () => {
    expect(planTimes({ nowMs: Date.parse('2027-01-09T21:00Z') })[0]).toBe('2027-01-10T12:00');
  });

  it('starts tomorrow when today has a meditation', () => {
    expect(planTimes({ hasMeditationToday: true })[0]).toBe('2027-01-10T21:00');
  });

  it('keeps the local time across a daylight saving change', () => {
    const times = planTimes({
      prefs: { ...DEFAULT_NOTIFICATION_PREFS, dailyWord: true },
      nowMs: Date.parse('2027-03-13T09:00Z'),
      timezone: 'America/Los_Angeles',
    });

    expect(times.slice(0, 3)).toEqual(['2027-03-13T14:00', '2027-03-14T13:00', '2027-03-15T13:00']);
  });

  it.each([
    ['00:00', 'Asia/Seoul', '2027-01-10T15:00'],
    ['23:59', 'Asia/Seoul', '2027-01-10T14:59'],
    ['06:00', 'Asia/Kathmandu', '2027-01-10T00:15'],
  ])('plans %s in %s for %s UTC', (dailyWordTime, timezone, expectedTime) => {
    const prefs = { ...DEFAULT_NOTIFICATION_PREFS, dailyWord: true, dailyWordTime };

    expect(planTimes({ prefs, timezone })[0]).toBe(expectedTime);
  });
});
