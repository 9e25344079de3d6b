import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import createAppConfig from './app.config';

let config;
let infoPlist;
let androidResults;

// Introspection runs every config plugin, and writes no native project.
beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: 'mobile',
    encoding: 'utf8',
    env: {
      ...process.env,
      ...parseEnv(readFileSync('mobile/.env.example', 'utf8')),
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
  config = JSON.parse(output);
  infoPlist = config._internal.modResults.ios.infoPlist;
  androidResults = config._internal.modResults.android;
});

describe('the iOS config', () => {
  it('does not ask for the microphone', () => {
    expect(infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  it.each([
    'CFBundleDisplayName',
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('has %s in both languages', (key) => {
    expect(infoPlist[key]).toContain('Streamside');
    expect(config.locales.ko.ios[key]).toMatch(/[가-힣]/);
  });

  it('has the entitlement for Sign in with Apple', () => {
    expect(config.ios.entitlements['com.apple.developer.applesignin']).toEqual(['Default']);
  });

  it('has the entitlement for the host of invite links', () => {
    expect(config.ios.entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:pages.example.com',
    ]);
  });

  it('registers the URL scheme of the Google client', () => {
    expect(infoPlist.CFBundleURLTypes).toContainEqual({
      CFBundleURLSchemes: ['com.googleusercontent.apps.your-ios-client'],
    });
  });

  it('adopts the scene life cycle, which iOS 27 requires', () => {
    expect(infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });

  it('allows the background task', () => {
    expect(infoPlist.UIBackgroundModes).toContain('processing');
  });
});

describe('the Android config', () => {
  it.each(['RECORD_AUDIO', 'READ_MEDIA_AUDIO', 'READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO'])(
    'removes the %s permission',
    (permission) => {
      expect(androidResults.manifest.manifest['uses-permission']).toContainEqual({
        $: { 'android:name': `android.permission.${permission}`, 'tools:node': 'remove' },
      });
    },
  );

  it('opens invite links as verified app links', () => {
    const [activity] = androidResults.manifest.manifest.application[0].activity;
    const link = { 'android:scheme': 'https', 'android:host': 'pages.example.com' };

    expect(activity['intent-filter']).toContainEqual(
      expect.objectContaining({
        $: expect.objectContaining({ 'android:autoVerify': 'true' }),
        data: [{ $: { ...link, 'android:path': '/join' } }],
      }),
    );
  });

  it('raises the size limit of AsyncStorage', () => {
    expect(androidResults.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '256' }),
    );
  });
});

describe('Sentry’s build plugin', () => {
  it.each([
    ['absent without SENTRY_ORG', '', false],
    ['present with SENTRY_ORG', 'church', true],
  ])('is %s', (_description, organization, isExpected) => {
    Object.assign(process.env, {
      EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'client',
      EXPO_PUBLIC_PAGES_URL: 'https://pages.example.com',
      SENTRY_ORG: organization,
    });

    const { plugins } = createAppConfig({ config: {} });

    expect(plugins.flat().includes('@sentry/react-native')).toBe(isExpected);
  });
});

describe('the images', () => {
  it('all exist', () => {
    const paths = JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g);

    expect(paths.filter((path) => !existsSync(`mobile/${path}`))).toEqual([]);
  });
});
