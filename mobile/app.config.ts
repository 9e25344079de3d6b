import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Streamside',
  slug: 'streamside',
  scheme: 'streamside',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
};

export default config;
