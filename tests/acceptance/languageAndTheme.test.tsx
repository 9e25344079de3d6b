import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { NEUTRAL_COLORS } from '@/constants/colors';

import { readDocument } from '../support/database';
import { createTestUser } from '../support/fixtures';
import { nativeState } from '../support/nativeState';
import { pressButton, pressControl, pressTab, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const { light, dark } = NEUTRAL_COLORS;

async function chooseEnglishAndDarkMode() {
  await pressTab('활동');
  await pressButton('설정');
  await pressControl('radio', '어둡게');
  await pressButton(/^언어/);
  await pressButton('English');
  await screen.findByText('Display');
}

function expectEnglishAndDark() {
  const styles = screen.root
    .findAll(({ type }) => typeof type === 'string')
    .map(({ props }) => StyleSheet.flatten(props.style) ?? {});
  const backgroundColors = styles.map(({ backgroundColor }) => backgroundColor);
  expect(backgroundColors).toContain(dark.background);
  expect(backgroundColors).not.toContain(light.background);
  expect(backgroundColors).not.toContain(light.surface);
  expect(styles.map(({ color }) => color)).not.toContain(light.text);
  expect(screen.queryAllByLabelText(/[가-힣]/)).toEqual([]);
  expect(screen.queryAllByRole('button', { name: /[가-힣]/ })).toEqual([]);
  expect(screen.queryAllByRole('heading', { name: /[가-힣]/ })).toEqual([]);
}

describe('Language and theme', () => {
  beforeEach(() => {
    nativeState.languageCode = 'ko';
  });

  it('shows English labels and dark colors on every tab after a restart', async () => {
    const device = await renderApp({ user: await createTestUser('Hannah Lee', { locale: 'ko' }) });
    await chooseEnglishAndDarkMode();

    await device.restart();

    for (const tabName of ['Feed', 'Groups', 'Journal', 'Messages', 'Activity']) {
      await pressTab(tabName);
      await screen.findByRole('heading', { name: tabName });
      expectEnglishAndDark();
    }
    await pressButton('Settings');
    await screen.findByText('Display');
    expectEnglishAndDark();
  });

  it('starts in dark mode with no light frame, after a change made offline', async () => {
    const device = await renderApp({ user: await createTestUser('Hannah Lee', { locale: 'ko' }) });
    device.goOffline();
    await chooseEnglishAndDarkMode();
    const { applyTheme } = device.fakes.systemUi;
    applyTheme.mockClear();

    await device.restart();

    await screen.findByRole('heading', { name: 'Feed' });
    expect(applyTheme.mock.calls).toEqual([['dark', dark.background]]);
  });

  it('stores a change made offline with the account on reconnect', async () => {
    const user = await createTestUser('Hannah Lee', { locale: 'ko' });
    const device = await renderApp({ user });
    device.goOffline();
    await chooseEnglishAndDarkMode();

    device.goOnline();

    await waitUntil(async () =>
      expect(await readDocument(`userSettings/${user.userId}`)).toMatchObject({
        locale: 'en',
        themeMode: 'dark',
      }),
    );
  });
});
