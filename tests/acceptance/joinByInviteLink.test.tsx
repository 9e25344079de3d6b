import { screen } from '@testing-library/react-native';

import { getPagesUrl, TEST_ENVIRONMENT } from '../../dev/emulators';
import { createTestEmail } from '../support/fixtures';
import { createTuesdayGroup, openTuesdayGroup } from '../support/groupActions';
import { nativeState, openSystemLink, resetNativeState } from '../support/nativeState';
import { decodeQrCode } from '../support/qrCode';
import { pressButton, renderApp } from '../support/renderApp';
import { completeProfileSetup, signInWithEmail } from '../support/signUpActions';

describe('Join by invite link', () => {
  it('takes a new user from the leader’s QR code to the group’s Home', async () => {
    const { leader, inviteCode } = await createTuesdayGroup();
    const leaderDevice = await renderApp({ user: leader });
    await openTuesdayGroup();
    await pressButton('Invite people');
    const link = decodeQrCode(await screen.findByRole('img', { name: /QR code/ }));
    await pressButton('Copy link');
    expect(link).toBe(`${getPagesUrl(TEST_ENVIRONMENT)}/join?code=${inviteCode}`);
    expect(nativeState.clipboardText).toBe(link);
    await leaderDevice.terminateApp();
    await resetNativeState();

    openSystemLink(link);
    const device = await renderApp();
    await screen.findByText('Sign in, and we’ll take you to your group.');
    await device.restart();
    await signInWithEmail(createTestEmail());
    await completeProfileSetup();
    await pressButton('Join group');

    expect(await screen.findByText('3 members')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
