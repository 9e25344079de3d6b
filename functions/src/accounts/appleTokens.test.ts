import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { getAuth } from 'firebase-admin/auth';
import { jwtVerify } from 'jose';

import { exchangeAppleCode } from './appleTokens';
import { finishAccountDeletion } from './deleteAccount';
import { unlinkMethod } from './signInMethods';
import { LOOPBACK_HOST } from '../../../dev/emulators';
import { createIsolatedFirestore } from '../../../tests/support/adminFirestore';
import { registerCleanup } from '../../../tests/support/cleanup';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** A stand-in for Apple's REST API, and a user who has authorized the app through it. */
async function createAppleUser(revocationStatus = 200) {
  const requests: Record<string, string>[] = [];
  const server = createServer(async (request, response) => {
    const fields = Object.fromEntries(new URLSearchParams(await readText(request)));
    requests.push({ path: request.url, ...fields });
    if (request.url === '/auth/token') response.end('{"refresh_token":"refresh-token"}');
    else response.writeHead(revocationStatus).end();
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  Object.assign(process.env, {
    APPLE_AUTH_URL: `http://${LOOPBACK_HOST}:${server.address().port}/auth`,
    APPLE_CLIENT_ID: 'app.streamside',
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  });

  const caller = { firestore: createIsolatedFirestore(), userId: randomUUID() };
  await getAuth().createUser({ uid: caller.userId });
  await exchangeAppleCode(caller, { authorizationCode: 'one-time-code' });
  const hasStoredToken = async () =>
    (await caller.firestore.doc(`appleTokens/${caller.userId}`).get()).exists;
  return { caller, requests, hasStoredToken };
}

const REVOCATION = {
  path: '/auth/revoke',
  client_id: 'app.streamside',
  token: 'refresh-token',
  token_type_hint: 'refresh_token',
};

describe('the Apple token', () => {
  it('is requested with the authorization code', async () => {
    const { requests } = await createAppleUser();

    expect(requests).toMatchObject([
      { path: '/auth/token', grant_type: 'authorization_code', code: 'one-time-code' },
    ]);
  });

  it('is requested with a client secret signed by the configured key', async () => {
    const { requests } = await createAppleUser();

    expect(await jwtVerify(requests[0].client_secret, publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY' },
      payload: { iss: 'TEAM', sub: 'app.streamside', aud: 'https://appleid.apple.com' },
    });
  });

  it('is revoked and removed with the account', async () => {
    const { caller, requests, hasStoredToken } = await createAppleUser();

    await finishAccountDeletion(caller);

    expect(requests.at(-1)).toMatchObject(REVOCATION);
    expect(await hasStoredToken()).toBe(false);
  });

  it('is revoked when Apple is unlinked', async () => {
    const { caller, requests } = await createAppleUser();
    for (const providerId of ['apple.com', 'google.com']) {
      await getAuth().updateUser(caller.userId, {
        providerToLink: { providerId, uid: randomUUID() },
      });
    }

    await unlinkMethod(caller, { method: 'apple' });

    expect(requests.at(-1)).toMatchObject(REVOCATION);
  });

  it('is kept for the retry while Apple is unavailable', async () => {
    const { caller, hasStoredToken } = await createAppleUser(503);

    await expect(finishAccountDeletion(caller)).rejects.toThrow('status 503');

    expect(await hasStoredToken()).toBe(true);
  });

  it('does not hold up the deletion when Apple refuses it', async () => {
    const { caller } = await createAppleUser(400);

    await finishAccountDeletion(caller);

    await expect(getAuth().getUser(caller.userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });
});
