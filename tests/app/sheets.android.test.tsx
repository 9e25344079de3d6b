import { screen } from '@testing-library/react-native';

import { createMemberProject } from '../support/memberProject';
import { pressButton } from '../support/renderApp';

async function openWriteMenu() {
  await (await createMemberProject()).launchApp();
  await pressButton('Write');
  await screen.findByRole('button', { name: /Reflect on a passage/ });
}

it('hides the screen behind a sheet from TalkBack', async () => {
  await openWriteMenu();

  expect(screen.queryAllByRole('tab')).toHaveLength(0);
});

it('exposes the next screen to TalkBack once the sheet closes', async () => {
  await openWriteMenu();

  await pressButton(/Reflect on a passage/);

  expect(await screen.findByLabelText('Observation')).toBeOnTheScreen();
});
