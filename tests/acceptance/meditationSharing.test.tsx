import { screen, waitFor } from '@testing-library/react-native';

import { readDocuments, where } from '../support/database';
import { createTestGroup, createTestUser } from '../support/fixtures';
import { resetNativeState } from '../support/nativeState';
import { enterText, pressButton, pressControl, renderApp } from '../support/renderApp';

describe('Meditation sharing', () => {
  it('shows a posted meditation in the feed of a second member', async () => {
    const [author, reader] = await Promise.all([createTestUser('Grace Kim'), createTestUser()]);
    await createTestGroup(author, [reader]);
    const authorDevice = await renderApp({ user: author });

    await pressButton('Write');
    await pressButton(/Reflect on a passage/);
    await pressButton('Choose a passage');
    await pressButton('John');
    await pressButton('15');
    await pressButton('4');
    await pressButton(/^Use John/);
    await enterText('Rhema', 'Remain in me');
    await pressControl('checkbox', 'Tuesday QT');
    await pressButton('Post');
    await waitFor(async () =>
      expect(await readDocuments('posts', where('authorId', '==', author.userId))).toHaveLength(1),
    );
    await authorDevice.terminateApp();
    await resetNativeState();
    await renderApp({ user: reader });

    expect(await screen.findByText('Remain in me')).toBeOnTheScreen();
    expect(await screen.findByText('Grace Kim')).toBeOnTheScreen();
  });
});
