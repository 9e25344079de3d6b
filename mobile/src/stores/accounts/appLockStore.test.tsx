import AsyncStorage from '@react-native-async-storage/async-storage';

import { pickImages } from '@/platform/imagePicker';

import { createTestUser } from '../../../../tests/support/fixtures';
import { imagePickerMock } from '../../../../tests/support/imageMocks';
import { nativeState, setAppState } from '../../../../tests/support/nativeState';
import { startHeadlessApp } from '../../../../tests/support/testDevice';

const PASSCODE = '246810';
const MINUTE_MS = 60_000;

async function startWithLock() {
  const device = await startHeadlessApp({ user: await createTestUser() });
  const getLock = () => device.getSession().appLock;
  await getLock().setPasscode(PASSCODE);
  return { ...device, getLock, isLocked: () => getLock().state.getState().isLocked };
}

function leaveFor(durationMs: number) {
  setAppState('background');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs);
  setAppState('active');
  clock.mockRestore();
}

it('is off by default', async () => {
  const { getSession } = await startHeadlessApp({ user: await createTestUser() });

  leaveFor(60 * MINUTE_MS);

  expect(getSession().appLock.state.getState()).toMatchObject({ record: null, isLocked: false });
});

it('stores only a salted hash, and only in the secure store', async () => {
  const { getLock } = await startWithLock();
  const { passcodeHash } = getLock().state.getState().record;

  await getLock().setPasscode(PASSCODE);

  const { record } = getLock().state.getState();
  const secureText = [...nativeState.secureValues.values()].join();
  const plainText = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();
  expect(record.passcodeHash).not.toBe(passcodeHash);
  expect(secureText).toContain(record.passcodeHash);
  expect(secureText).not.toContain(PASSCODE);
  expect(plainText).not.toContain(record.passcodeHash);
});

it.each([
  [4, false],
  [6, true],
])(
  'with a 5-minute delay, after %i minutes away isLocked is %s',
  async (minutes, isExpectedLocked) => {
    const { getLock, isLocked } = await startWithLock();
    await getLock().setDelay(5);

    leaveFor(minutes * MINUTE_MS);

    expect(isLocked()).toBe(isExpectedLocked);
  },
);

it.each([
  [1, false],
  [60, true],
])('after %i minutes in the photo picker isLocked is %s', async (minutes, isExpectedLocked) => {
  const { isLocked } = await startWithLock();
  imagePickerMock.launchImageLibraryAsync.mockImplementationOnce(async () => {
    leaveFor(minutes * MINUTE_MS);
    return { canceled: true, assets: null };
  });

  await pickImages('library', 1);

  expect(isLocked()).toBe(isExpectedLocked);
});

it('refuses even the right passcode after five wrong ones and a restart', async () => {
  const { getLock, isLocked, restart } = await startWithLock();
  for (const digit of '12345') await getLock().submitPasscode(digit.repeat(6));
  await restart();

  expect(await getLock().submitPasscode(PASSCODE)).toBe(false);
  expect(isLocked()).toBe(true);
});

it.each([
  [true, true, false],
  [true, false, true],
  [false, true, true],
])(
  'with usesBiometrics %s and isRecognized %s, isLocked is %s',
  async (usesBiometrics, isRecognized, isExpectedLocked) => {
    const { getLock, isLocked, fakes } = await startWithLock();
    await getLock().setUsesBiometrics(usesBiometrics);
    leaveFor(0);
    fakes.biometrics.state.isRecognized = isRecognized;

    await getLock().unlockWithBiometrics();

    expect(isLocked()).toBe(isExpectedLocked);
  },
);
