import { screen } from '@testing-library/react-native';

import { writeDocuments } from '../support/database';
import { createTestUser } from '../support/fixtures';
import { postPrivately } from '../support/lifeComposer';
import { enterText, pressButton, pressTab, renderApp } from '../support/renderApp';

async function launchPastLimit() {
  const user = await createTestUser();
  const limitEndsAt = new Date(Date.now() + 3_600_000);
  await writeDocuments({ [`accessLists/${user.userId}`]: { limitEndsAt } });
  await renderApp({ user });
}

it('says that a queued post waits for the limit to end', async () => {
  await launchPastLimit();

  await postPrivately('One too many');

  expect(await screen.findByText(/Waiting for the daily limit to end/)).toBeOnTheScreen();
});

it('says that a new note waits for the limit to end', async () => {
  await launchPastLimit();
  await pressTab('Journal');
  await pressTab('Sermon notes');

  await pressButton('New note');
  await enterText('Title', 'Immanuel');
  await pressButton('Back');

  expect(await screen.findByText('Backs up when the daily limit ends')).toBeOnTheScreen();
});
