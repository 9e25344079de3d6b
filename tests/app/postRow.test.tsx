import { screen } from '@testing-library/react-native';

import { createTestGroup, createTestPost, createTestUser } from '../support/fixtures';
import { pressButton, renderApp } from '../support/renderApp';

async function renderPost(fields: object, { time = new Date(), locale = 'en' } = {}) {
  const user = await createTestUser('Hannah Lee', { locale });
  const { groupId } = await createTestGroup(user);
  await createTestPost(user, { targetGroupIds: [groupId], ...fields }, time);
  await renderApp({ user });
}

it.each([
  ['a life post', { kind: 'life', body: 'First\n \n\nSecond' }],
  ['a meditation', { application: 'First\n\nSecond' }],
])('spends no line of the preview of %s on a blank line', async (_name, fields) => {
  await renderPost(fields);

  expect((await screen.findByText('First Second')).props.children).toBe('First\nSecond');
});

it('dates a post by the day on which its author wrote it', async () => {
  await renderPost({ localDate: '2025-12-21' }, { time: new Date(2025, 11, 20, 14) });

  expect(await screen.findByText(/Dec 21, 2025/)).toBeOnTheScreen();
});

it('words a shared prayer request in Korean', async () => {
  await renderPost({ kind: 'life', category: 'prayer' }, { locale: 'ko' });
  expect(await screen.findByText('기도 제목')).toBeOnTheScreen();
  expect(await screen.findByRole('checkbox', { name: '좋아요' })).toBeOnTheScreen();

  await pressButton(/Thankful for today/);
  await pressButton('더 보기');

  expect(await screen.findByRole('button', { name: /다른 그룹에도 나누기/ })).toBeOnTheScreen();
});

it.each([
  ['thanks', '감사'],
  ['grace', '은혜'],
])('gives a life post of %s the Korean badge %s', async (category, expectedBadge) => {
  await renderPost({ kind: 'life', category }, { locale: 'ko' });

  expect(await screen.findByText(expectedBadge)).toBeOnTheScreen();
});
