import { screen } from '@testing-library/react-native';

import { overlayStore } from '@/stores/overlayStore';

import { createTestUser } from '../support/fixtures';
import { attachPhotos, openLifeComposer } from '../support/lifeComposer';
import { pressButton, renderApp } from '../support/renderApp';

describe('Photo limit', () => {
  it('blocks a sixth photo with a message', async () => {
    await renderApp({ user: await createTestUser() });
    await openLifeComposer();
    await attachPhotos(5);

    await pressButton('Add photos');

    expect(await screen.findByText(/A post can have up to 5 photos/)).toBeOnTheScreen();
    expect(overlayStore.getState().dialogs).toEqual([]);
    expect(screen.getAllByRole('button', { name: /^Edit photo/ })).toHaveLength(5);
  });
});
