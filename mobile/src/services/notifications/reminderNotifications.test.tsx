import { getPlanPassageRef } from '@streamside/domain/scripture/readingPlan';

import { createReminderNotification } from './reminderNotifications';

const localDate = '2027-01-10';

it.each([
  ['the stored passage', { passageRef: 'Obad.1.1-Obad.1.4' }, 'Obad.1.1-Obad.1.4'],
  ['the plan’s passage for a day with none', null, getPlanPassageRef(localDate)],
  [
    'the plan’s passage for a malformed one',
    { passageRef: 'Obadiah' },
    getPlanPassageRef(localDate),
  ],
])('opens %s', (_description, storedPassage, expectedRef) => {
  const reminder = { kind: 'dailyWord', localDate, triggerAt: 0 };

  const { subject } = createReminderNotification(reminder, { [localDate]: storedPassage });

  expect(subject).toEqual({ type: 'passage', passageRef: expectedRef });
});
