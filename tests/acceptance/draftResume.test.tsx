import { screen } from '@testing-library/react-native';

import { createTestUser } from '../support/fixtures';
import { openMeditationComposer } from '../support/postActions';
import { enterText, pressButton, renderApp } from '../support/renderApp';

const TEXT = ' Fruit comes “in its season”,\nnot all year ㅎ';

describe('Draft resume', () => {
  it('offers the draft with its text intact after the app is killed', async () => {
    const device = await renderApp({ user: await createTestUser() });
    device.goOffline();
    await openMeditationComposer();
    await enterText('Observation', TEXT);
    await screen.findByText('Draft saved');

    await device.restart();
    await pressButton('Write');
    await pressButton(/Reflect on a passage/);
    await pressButton(/Fruit comes/);

    expect((await screen.findByLabelText('Observation')).props.value).toBe(TEXT);
  });
});
