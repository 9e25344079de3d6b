import type { ExpoConfig } from 'expo/config';

import releaseConfig from '../mobile/app.json';

const sharedConfig = releaseConfig.expo as ExpoConfig;

const config: ExpoConfig = {
  ...sharedConfig,
  name: 'Streamside Dev',
  slug: 'streamside-dev',
  platforms: ['ios', 'android', 'web'],
  icon: '../mobile/assets/icon.png',
  // The translated names would hide which of the two apps is installed.
  locales: undefined,
  ios: { ...sharedConfig.ios, bundleIdentifier: 'app.streamside.dev' },
  android: { ...sharedConfig.android, package: 'app.streamside.dev' },
  plugins: [
    ...(sharedConfig.plugins ?? []),
    '../mobile/plugins/withAsyncStorageSize',
    'expo-notifications',
    ['expo-splash-screen', { image: '../mobile/assets/splash-light.png', imageWidth: 160 }],
  ],
};

export default config;
