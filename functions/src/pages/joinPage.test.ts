import { createAppleAssociation, createAssetLinks } from './appLinks';
import { createJoinPage } from './joinPage';
import { renderPage } from './pageLayout';
import { readPageSettings } from './pageSettings';

const ENVIRONMENT = {
  SUPPORT_EMAIL: 'support@example.com',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_CLIENT_ID: 'com.example.app',
  APP_STORE_ID: '123',
  ANDROID_PACKAGE: 'com.example.app',
  ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:BB, CC:DD',
};
const APP_STORE_URL = 'https://apps.apple.com/app/id123';
const PLAY_STORE_URL = 'https://play.google.com/store/apps/details?id=com.example.app';
const SCHEME_LINK = 'streamside://join/K7RM4XWP';
const INTENT_LINK = `intent://join/K7RM4XWP#Intent;scheme=streamside;package=com.example.app;S.browser_fallback_url=${encodeURIComponent(PLAY_STORE_URL)};end`;

function renderJoinPage(userAgent: string, origin = 'https://example.com') {
  const context = { locale: 'en', settings: readPageSettings(ENVIRONMENT, origin) };
  return renderPage(context, createJoinPage(context, 'K7RM4XWP', userAgent));
}

it.each([
  ['Mozilla/5.0 (Linux; Android 15; wv) KAKAOTALK/25.1', [INTENT_LINK, PLAY_STORE_URL]],
  ['Mozilla/5.0 (iPhone; CPU iPhone OS 19_0) KAKAOTALK/25.1', [SCHEME_LINK, APP_STORE_URL]],
  ['Mozilla/5.0 (Macintosh)', [SCHEME_LINK, APP_STORE_URL, PLAY_STORE_URL]],
])('gives %s its own buttons', (userAgent, expectedLinks) => {
  const buttons = renderJoinPage(userAgent).matchAll(/class="button[^"]*" href="([^"]+)"/g);

  expect([...buttons].map(([, link]) => link)).toEqual(expectedLinks);
});

it('gives a link preview the absolute address of the picture', () => {
  expect(renderJoinPage('')).toContain(
    '<meta property="og:image" content="https://example.com/picture-light.jpg" />',
  );
});

it('escapes the host of the request', () => {
  expect(renderJoinPage('', 'https://"><b>')).not.toContain('<b>');
});

it('names the configured apps in the app-link files', () => {
  const settings = readPageSettings(ENVIRONMENT, '');

  expect(createAppleAssociation(settings).applinks.details[0].appIDs).toEqual([
    'TEAM.com.example.app',
  ]);
  expect(createAssetLinks(settings)[0].target).toMatchObject({
    package_name: 'com.example.app',
    sha256_cert_fingerprints: ['AA:BB', 'CC:DD'],
  });
});
