import { policies } from '@streamside/domain/accounts/policies';

import { getPagesUrl, TEST_ENVIRONMENT } from '../../../dev/emulators';
import { createTestGroup, createTestUser } from '../../../tests/support/fixtures';

function requestPage(path: string, headers = {}) {
  return fetch(`${getPagesUrl(TEST_ENVIRONMENT)}${path}`, {
    headers: { 'accept-language': 'en', ...headers },
  });
}

const readPage = async (path: string, headers = {}) => (await requestPage(path, headers)).text();

describe('/join', () => {
  it('answers a real code and an unknown one alike', async () => {
    const { inviteCode } = await createTestGroup(await createTestUser(), []);
    const readWithoutCode = async (code: string) =>
      (await readPage(`/join?code=${code}`))
        .replaceAll(code, '')
        .replaceAll(`${code.slice(0, 4)} ${code.slice(4)}`, '');

    expect(await readWithoutCode(inviteCode)).toBe(await readWithoutCode('AAAAAAAA'));
  });

  it.each(['', '?code=K7RM', '?code=a&code=b', '?code=%3Cimg%20src%3Dx%3E'])(
    'explains the damaged link %j, and repeats none of it',
    async (query) => {
      const response = await requestPage(`/join${query}`);

      expect(response.status).toBe(400);
      expect(await response.text()).toBe(await readPage('/join'));
    },
  );
});

it.each([
  ['', 'ko-KR,ko;q=0.9,en;q=0.8', 'ko'],
  ['', 'en-US,en;q=0.9,ko;q=0.8', 'en'],
  ['', 'fr-FR', 'en'],
  ['?lang=ko', 'en-US', 'ko'],
])('answers /privacy%s with Accept-Language %s in %s', async (query, languages, locale) => {
  const page = await readPage(`/privacy${query}`, { 'accept-language': languages });

  expect(page).toContain(`<h1>${policies[locale].privacy.title}</h1>`);
});

it.each([
  ['apple-app-site-association', { applinks: { details: [{ components: [{ '/': '/join' }] }] } }],
  ['assetlinks.json', [{ target: { namespace: 'android_app' } }]],
])('serves /.well-known/%s as JSON', async (name, expectedBody) => {
  const response = await requestPage(`/.well-known/${name}`);

  expect(response.headers.get('content-type')).toContain('application/json');
  expect(await response.json()).toMatchObject(expectedBody);
});

it('answers an unknown path with 404', async () => {
  expect((await requestPage('/package.json')).status).toBe(404);
});
