import { screen } from '@testing-library/react-native';

import { createReaderProject, goToReference } from '../support/readerActions';
import { enterText, pressButton } from '../support/renderApp';

it('Read the Bible offline', async () => {
  const device = await (await createReaderProject()).launchApp();
  await pressButton('Bible');
  await pressButton('Sample Version');
  await pressButton('Download Sample Version');
  await screen.findByText(/^On this phone/);

  device.goOffline();
  await device.restart();

  await pressButton('Bible');
  await goToReference('Jude 1');
  expect(await screen.findByText('Sample Jude 1:1.')).toBeOnTheScreen();
  await pressButton('Next chapter');
  expect(await screen.findByText('Sample Rev 1:1.')).toBeOnTheScreen();

  await pressButton('Search the Bible');
  await enterText('Words or a phrase', '"SAMPLE ruth 4:2"');
  expect(await screen.findByRole('radio', { name: 'Ruth (4)' })).toBeOnTheScreen();
  await pressButton(/^Ruth 4:21/);
  expect(await screen.findByLabelText('21 Sample Ruth 4:21.')).toBeOnTheScreen();
});
