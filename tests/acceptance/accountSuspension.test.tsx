import { screen, waitFor } from '@testing-library/react-native';

import { DEVELOPMENT_SUPPORT_EMAIL } from '../../dev/emulators';
import { createChatMembers } from '../support/conversationFixtures';
import { LIFE_BODY_LABEL, openLifeComposer } from '../support/lifeComposer';
import { runOperator } from '../support/operator';
import { waitForStoredPosts } from '../support/postActions';
import { enterText, pressButton, pressControl, pressTab, renderApp } from '../support/renderApp';

async function openSuspendedApp() {
  const { hannah } = await createChatMembers();
  await renderApp({ user: hannah });
  await runOperator(['suspend', hannah.userId, '--reason', 'Repeated advertising']);
  await screen.findByText(/^Your account is suspended/);
  return hannah;
}

describe('Suspend an account', () => {
  it('tells the user why and whom to write to, until the operator ends it', async () => {
    const hannah = await openSuspendedApp();

    await pressButton('See why');

    expect(await screen.findByText(/Repeated advertising/)).toHaveTextContent(
      DEVELOPMENT_SUPPORT_EMAIL,
      { exact: false },
    );
    await pressButton('Close');
    await pressTab(/^Messages/);
    await pressButton(/Tuesday QT/);
    await screen.findByText('You can’t send messages while your account is suspended.');
    await runOperator(['unsuspend', hannah.userId]);
    await screen.findByLabelText('Send a message');
    await waitFor(() => expect(screen.queryByText(/suspended/)).toBeNull());
  });

  it('refuses a post to a group, and stores it in the private journal', async () => {
    const hannah = await openSuspendedApp();
    await openLifeComposer();
    await enterText(LIFE_BODY_LABEL, 'Thankful for today');

    await pressControl('checkbox', 'Tuesday QT');
    await pressButton(/^Post/);
    await screen.findByText(/you can only post to Only me/);
    await pressButton('OK');
    await pressControl('checkbox', 'Only me');
    await pressButton('Post privately');

    await waitForStoredPosts(hannah, [
      { status: 'published', targetGroupIds: [`personal_${hannah.userId}`] },
    ]);
  });
});
