import { focusManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { RELEASE_DOCUMENT_PATH } from '@streamside/domain/release';

import { fetchMinimumAppVersion } from '@/services/accounts/account';
import { runBackgroundCheck } from '@/tasks/backgroundCheck';

import { renderAppWithAlerts } from '../support/alertFixtures';
import { registerCleanup } from '../support/cleanup';
import { createDirectChat, storeMessages } from '../support/conversationFixtures';
import { createPostContent, createTestUser } from '../support/fixtures';
import { createMemberProject } from '../support/memberProject';
import { setAppState } from '../support/nativeState';
import { pressTab } from '../support/renderApp';
import { startHeadlessApp } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

const getSyncError = (device) => device.getSession().notes.mirror.status.getState().syncError;

describe('the connection', () => {
  it.each([
    ['reconnect', (device) => device.goOffline(), (device) => device.goOnline()],
    ['foreground', () => setAppState('background'), () => setAppState('active')],
  ])(
    'serves the first read after a %s, without waiting for the backoff',
    async (_name, suspendApp, resumeApp) => {
      const device = await startHeadlessApp({ user: await createTestUser() });
      await device.getSession().notes.mirror.syncRecords();
      suspendApp(device);
      device.proxy.setMode('refuse');
      await expect(fetchMinimumAppVersion(device.getSession())).rejects.toMatchObject({
        code: 'unavailable',
      });
      device.proxy.setMode('pass');

      resumeApp(device);

      await expect(fetchMinimumAppVersion(device.getSession())).resolves.toBeNull();
    },
  );

  it('retries a sync that timed out, with no network event', async () => {
    const device = await startHeadlessApp({ user: await createTestUser(), requestTimeoutMs: 2000 });
    device.proxy.setMode('stall');
    await device.getSession().notes.mirror.syncRecords();
    expect(getSyncError(device)).not.toBeNull();

    device.proxy.setMode('pass');

    await waitUntil(() => expect(getSyncError(device)).toBeNull());
  });
});

describe('the foreground state', () => {
  it('is read at startup', async () => {
    focusManager.setFocused(false);

    await startHeadlessApp({ user: await createTestUser() });

    expect(focusManager.isFocused()).toBe(true);
  });

  it('does not change for a system prompt', async () => {
    await startHeadlessApp({ user: await createTestUser() });
    const handleChange = jest.fn();
    registerCleanup(focusManager.subscribe(handleChange));

    setAppState('inactive');
    setAppState('active');

    expect(handleChange).not.toHaveBeenCalled();
  });
});

it('leaves waiting alerts to the background task after a launch in the background', async () => {
  const { hannah, grace, directChatId } = await createDirectChat();
  await storeMessages(directChatId, grace, ['Waiting']);
  setAppState('background');
  const device = await renderAppWithAlerts(hannah);
  await pressTab(/^Messages/);
  await screen.findByText('Waiting');

  await runBackgroundCheck(device.getDependencies());

  expect(device.notifier.state.shown).toMatchObject([{ title: 'Grace Kim' }]);
});

describe('an app below the minimum version', () => {
  it('asks for an update, also after an offline restart', async () => {
    const project = await createMemberProject();
    const device = await project.launchApp();
    await project.writeDocuments({ [RELEASE_DOCUMENT_PATH]: { minimumAppVersion: '99.0.0' } });
    await device.restart();
    await screen.findByText('Update Streamside');

    device.goOffline();
    await device.restart();

    expect(await screen.findByText('Update Streamside')).toBeOnTheScreen();
  });

  it('keeps a write that newer rules deny', async () => {
    const project = await createMemberProject();
    const device = await startHeadlessApp(project.deviceOptions);
    const { posts, release } = device.getSession();
    await release.checkSupport();
    await project.writeDocuments({ [RELEASE_DOCUMENT_PATH]: { minimumAppVersion: '99.0.0' } });

    posts.publishPost(
      { id: 'post', revision: 0 },
      createPostContent(project.userId, { targetGroupIds: ['denied'] }),
    );

    await waitUntil(() => expect(posts.queue.failureCounts.getState().post).toBe(1));
    expect(posts.queue.state.getState().post).toMatchObject({
      isRefused: false,
      payload: { fields: { status: 'published' } },
    });
  });
});
