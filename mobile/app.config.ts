import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Google's URL scheme for an iOS client is its id with the parts reversed. */
function getGoogleUrlScheme(): string {
  const clientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!clientId) throw new Error('EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID is not set; see .env.example');
  return clientId.split('.').reverse().join('.');
}

/** The plugin uploads source maps in a native build, and a failed upload fails that build. */
function getSentryPlugins(): NonNullable<ExpoConfig['plugins']> {
  const organization = process.env.SENTRY_ORG;
  const project = process.env.SENTRY_PROJECT;
  return organization ? [['@sentry/react-native', { organization, project }]] : [];
}

/** The host whose invite links open the app. It must serve the `.well-known` files at its root. */
function getAppLinkHost(): string {
  const pagesUrl = process.env.EXPO_PUBLIC_PAGES_URL;
  if (!pagesUrl) throw new Error('EXPO_PUBLIC_PAGES_URL is not set; see .env.example');
  const { host, pathname } = new URL(pagesUrl);
  if (pathname !== '/') throw new Error(`EXPO_PUBLIC_PAGES_URL (${pagesUrl}) must have no path`);
  return host;
}

/** Adds the images and the release-only services to app.json, which the dev app shares. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    icon: './assets/icon.png',
    ios: {
      ...config.ios,
      usesAppleSignIn: true,
      associatedDomains: [`applinks:${getAppLinkHost()}`],
    },
    android: {
      ...config.android,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: getAppLinkHost(), path: '/join' }],
        },
      ],
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-foreground.png',
        backgroundImage: './assets/adaptive-background.png',
        monochromeImage: './assets/adaptive-monochrome.png',
      },
    },
    plugins: [
      ...(config.plugins ?? []),
      './plugins/withAsyncStorageSize',
      './plugins/withRecentsCover',
      'expo-apple-authentication',
      'expo-image',
      ['@react-native-google-signin/google-signin', { iosUrlScheme: getGoogleUrlScheme() }],
      ...getSentryPlugins(),
      ['expo-notifications', { icon: './assets/notification-icon.png', color: '#5B54B8' }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-light.png',
          imageWidth: 160,
          backgroundColor: '#FFFFFF',
          dark: { image: './assets/splash-dark.png', backgroundColor: '#151413' },
        },
      ],
    ],
  };
}
