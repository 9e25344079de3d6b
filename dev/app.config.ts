import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Streamside Dev',
  slug: 'streamside-dev',
  scheme: 'streamside',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: 'app.streamside.dev' },
  android: { package: 'app.streamside.dev' },
};

export default config;
