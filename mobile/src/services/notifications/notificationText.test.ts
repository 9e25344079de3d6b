import { i18n } from '@/i18n/i18n';

import { describeNotification } from './notificationText';

const AMEN = { type: 'reaction', reactionType: 'amen' } as const;

it.each([
  ['en', 0, 'Grace said Amen to your post'],
  ['en', 1, 'Grace and 1 other said Amen to your post'],
  ['en', 3, 'Grace and 3 others said Amen to your post'],
  ['ko', 3, 'Grace님 외 3명이 내 글에 아멘으로 화답했어요'],
])('words an Amen in %s with %i other actors', async (locale, otherCount, expectedText) => {
  await i18n.changeLanguage(locale);
  expect(describeNotification(AMEN, 'Grace', { otherCount })).toBe(expectedText);
});

it.each(['<b>A & B</b>', '{{count}}', '{{group}}', '$t(common.ok)'])(
  'shows the name %s as typed',
  async (name) => {
    await i18n.changeLanguage('en');
    expect(describeNotification(AMEN, name, { otherCount: 2 })).toBe(
      `${name} and 2 others said Amen to your post`,
    );
  },
);
