import { act, fireEvent, screen } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';

import { addLocalDays, getLocalDate } from '@streamside/domain/dates/localDate';
import { formatPassageRef } from '@streamside/domain/scripture/passage';
import { getPlanPassageRef } from '@streamside/domain/scripture/readingPlan';

import { runBackgroundCheck } from '@/tasks/backgroundCheck';

import type { FakeNotifier } from '../../dev/fakes/fakeNotifier';
import { FAKE_PUSH_TOKEN } from '../../dev/fakes/fakePushGateway';
import { openSettings, renderAppWithAlerts, writePrefs } from '../support/alertFixtures';
import { readDocument, writeDocuments } from '../support/database';
import { createTestPost, createTestUser, type TestUser } from '../support/fixtures';
import { nativeState, setAppState } from '../support/nativeState';
import { choosePassage, openMeditationComposer } from '../support/postActions';
import { enterText, pressButton, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const OFFER_TITLE = 'Meet the Word again tomorrow?';

const getToday = () => getLocalDate(Date.now(), nativeState.timezone);
const getTomorrow = () => addLocalDays(getToday(), 1);

function findScheduled({ state }: FakeNotifier, id: string) {
  return state.scheduled.find((notification) => notification.id === id);
}

function waitForScheduled(notifier: FakeNotifier, id: string, expectedFields = {}) {
  return waitUntil(() => {
    expect(findScheduled(notifier, id)).toMatchObject(expectedFields);
    return findScheduled(notifier, id);
  });
}

function waitForPrefs({ userId }: TestUser, expectedPrefs: object) {
  return waitUntil(async () =>
    expect(await readDocument(`notificationPrefs/${userId}`)).toMatchObject(expectedPrefs),
  );
}

/** Puts the device in a zone where it is now about noon, so that today's 21:00 is still to come. */
async function launchAtNoon() {
  const offsetHours = new Date().getUTCHours() - 12;
  nativeState.timezone = `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`;
  const user = await createTestUser();
  await writePrefs(user, { dailyWord: true, meditationReminder: true });
  const device = await renderAppWithAlerts(user);
  await waitForScheduled(device.notifier, `meditationReminder-${getToday()}`);
  return { ...device, user };
}

async function postMeditation() {
  await openMeditationComposer();
  await choosePassage('John 15:4');
  await enterText('Rhema', 'Remain in me');
  await pressButton('Post privately');
}

function setToggle(name: string, isOn: boolean) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', isOn);
}

function returnToApp() {
  setAppState('background');
  setAppState('active');
}

it('does not offer the draft of an open composer in the one that a reminder opens', async () => {
  const { notifier } = await launchAtNoon();
  await openMeditationComposer();
  await enterText('Rhema', 'Still being written');
  returnToApp();

  act(() => notifier.tapNotification(findScheduled(notifier, `meditationReminder-${getToday()}`)));

  await waitUntil(() => expect(screen.getByLabelText('Rhema')).toHaveDisplayValue(''));
  expect(screen.queryByText('Still being written')).toBeNull();
});

describe('the schedule', () => {
  it('gives each day’s word that day’s reference', async () => {
    const { notifier } = await launchAtNoon();

    const { body } = findScheduled(notifier, `dailyWord-${getTomorrow()}`);

    expect(body).toContain(formatPassageRef(getPlanPassageRef(getTomorrow()), 'en'));
  });

  it('follows a change of language', async () => {
    const { notifier, user } = await launchAtNoon();

    await writeDocuments({ [`userSettings/${user.userId}`]: { locale: 'ko' } });

    await waitForScheduled(notifier, `dailyWord-${getTomorrow()}`, { title: '오늘의 말씀' });
  });

  it('follows the device to another zone on the next foreground', async () => {
    const { notifier } = await launchAtNoon();

    nativeState.timezone = 'Asia/Kathmandu';
    returnToApp();

    const triggerAt = Date.parse(`${getTomorrow()}T06:00+05:45`);
    await waitForScheduled(notifier, `dailyWord-${getTomorrow()}`, { triggerAt });
  });

  it('drops today’s reminder once a meditation is posted, offline too', async () => {
    const { notifier, goOffline } = await launchAtNoon();
    goOffline();

    await postMeditation();

    await waitUntil(() =>
      expect(notifier.state.scheduled[0].id).toBe(`dailyWord-${getTomorrow()}`),
    );
  });

  it('drops today’s reminder in the background after a meditation on another device', async () => {
    const { notifier, user, getDependencies } = await launchAtNoon();
    await createTestPost(user, { localDate: getToday() });

    await runBackgroundCheck(getDependencies());

    expect(notifier.state.scheduled[0].id).toBe(`dailyWord-${getTomorrow()}`);
  });

  it('keeps today’s reminder in the background after a copy of an earlier meditation', async () => {
    const { notifier, user, getDependencies } = await launchAtNoon();
    await createTestPost(user, { localDate: getToday(), sourcePostId: 'earlier-post' });

    await runBackgroundCheck(getDependencies());

    expect(notifier.state.scheduled[0].id).toBe(`meditationReminder-${getToday()}`);
  });

  it('stays when the app is closed', async () => {
    const { notifier, terminateApp } = await launchAtNoon();

    await terminateApp();

    expect(notifier.state.scheduled).toHaveLength(59);
  });

  it('is cancelled when the sign-in ends without the user signing out', async () => {
    const { notifier, getDependencies } = await launchAtNoon();

    await signOut(getDependencies().firebaseClient.auth);

    await waitUntil(() => expect(notifier.state).toMatchObject({ isActive: false, scheduled: [] }));
  });

  it('opens the composer on that day’s passage when the reminder is tapped', async () => {
    const { notifier } = await launchAtNoon();

    act(() =>
      notifier.tapNotification(findScheduled(notifier, `meditationReminder-${getToday()}`)),
    );

    await screen.findByLabelText('Observation');
    const reference = formatPassageRef(getPlanPassageRef(getToday()), 'en');
    expect(screen.getAllByText(new RegExp(reference)).length).toBeGreaterThan(0);
  });
});

it('asks for permission on a new device whose user has reminders on', async () => {
  const user = await createTestUser();
  await writePrefs(user, { dailyWord: true });

  const { fakes } = await renderApp({ user });

  await waitForScheduled(fakes.localNotifier, `dailyWord-${getTomorrow()}`);
});

describe('the push token', () => {
  it('is stored once notifications are allowed, and cleared at sign-out', async () => {
    const user = await createTestUser();
    await renderAppWithAlerts(user);
    await waitForPrefs(user, { pushToken: FAKE_PUSH_TOKEN });
    await openSettings();

    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    await pressButton('Sign out');

    await waitForPrefs(user, { pushToken: null });
  });
});

describe('the settings', () => {
  async function openSettingsAsNewUser() {
    const { fakes } = await renderApp({ user: await createTestUser() });
    await openSettings();
    return fakes;
  }

  it('asks for permission and schedules when a toggle is turned on', async () => {
    const { localNotifier } = await openSettingsAsNewUser();
    expect(localNotifier.state.permission).toBe('undetermined');

    setToggle('Today’s word', true);

    const triggerAt = Date.parse(`${getTomorrow()}T06:00Z`);
    await waitForScheduled(localNotifier, `dailyWord-${getTomorrow()}`, { triggerAt });
  });

  it('moves the reminder to the chosen time', async () => {
    const { localNotifier } = await openSettingsAsNewUser();
    setToggle('Meditation reminder', true);
    await pressButton(/^Reminder time/);

    const picker = await waitUntil(() => screen.UNSAFE_getByType('DateTimePicker'));
    fireEvent(picker, 'valueChange', {}, new Date('2000-01-01T19:30Z'));

    const triggerAt = Date.parse(`${getTomorrow()}T19:30Z`);
    await waitForScheduled(localNotifier, `meditationReminder-${getTomorrow()}`, { triggerAt });
  });

  it('cancels a reminder that is turned off', async () => {
    const { notifier } = await launchAtNoon();
    await openSettings();

    setToggle('Meditation reminder', false);

    await waitUntil(() =>
      expect(notifier.state.scheduled.filter(({ id }) => !id.startsWith('dailyWord'))).toEqual([]),
    );
  });

  it('links to the system settings when permission is denied', async () => {
    const { localNotifier, systemUi } = await openSettingsAsNewUser();
    localNotifier.state.promptAnswer = 'denied';

    setToggle('Today’s word', true);
    await pressButton('Open settings');

    expect(screen.getByText('Notifications off')).toBeOnTheScreen();
    expect(systemUi.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('drops “Notifications off” on return from the system settings', async () => {
    const { localNotifier } = await openSettingsAsNewUser();
    await screen.findByText('Notifications off');

    localNotifier.state.permission = 'granted';
    returnToApp();

    await waitUntil(() => expect(screen.queryByText('Notifications off')).toBeNull());
  });
});

describe('the offer', () => {
  async function postFirstMeditation() {
    const user = await createTestUser();
    await writePrefs(user, { hasSeenReminderOffer: false });
    const device = await renderApp({ user });
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
    await postMeditation();
    await screen.findByText(OFFER_TITLE);
    return { user, notifier: device.fakes.localNotifier, restart: device.restart };
  }

  it('turns on both reminders and asks for permission when accepted', async () => {
    const { notifier } = await postFirstMeditation();

    await pressButton('Turn on reminders');

    await waitForScheduled(notifier, `dailyWord-${getTomorrow()}`);
    await waitForScheduled(notifier, `meditationReminder-${getTomorrow()}`);
  });

  it('offers the system settings when permission is denied', async () => {
    const { notifier } = await postFirstMeditation();
    notifier.state.permission = 'denied';

    await pressButton('Turn on reminders');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('neither prompts nor returns once declined', async () => {
    const { user, notifier, restart } = await postFirstMeditation();

    await pressButton('Not now');
    await waitForPrefs(user, { hasSeenReminderOffer: true, dailyWord: false });
    await restart();

    await screen.findByText('Remain in me');
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
    expect(notifier.state.permission).toBe('undetermined');
  });
});
