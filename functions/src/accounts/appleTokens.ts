import { createPrivateKey } from 'node:crypto';

import { error as logError } from 'firebase-functions/logger';
import { defineSecret, defineString } from 'firebase-functions/params';
import { SignJWT } from 'jose';
import { z } from 'zod';

import { COLLECTIONS } from '@streamside/domain/collections';

import type { Caller } from '../core/callable';
import { getDocumentRef, parseSnapshot } from '../core/documents';

const APPLE_ORIGIN = 'https://appleid.apple.com';
const APPLE_TIMEOUT_MS = 10_000;

const clientId = defineString('APPLE_CLIENT_ID');
const teamId = defineString('APPLE_TEAM_ID');
const keyId = defineString('APPLE_KEY_ID');
const authUrl = defineString('APPLE_AUTH_URL', { default: `${APPLE_ORIGIN}/auth` });

/** A function that exchanges or revokes a token must list this in its `secrets` option. */
export const applePrivateKey = defineSecret('APPLE_PRIVATE_KEY');

const tokenResponseSchema = z.object({ refresh_token: z.string() });
const storedTokenSchema = z.object({ refreshToken: z.string() });

function createClientSecret(): Promise<string> {
  return new SignJWT({})
    .setProtectedHeader({ alg: 'ES256', kid: keyId.value() })
    .setIssuer(teamId.value())
    .setSubject(clientId.value())
    .setAudience(APPLE_ORIGIN)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(createPrivateKey(applePrivateKey.value()));
}

async function postToApple(
  endpoint: 'token' | 'revoke',
  fields: Record<string, string>,
): Promise<Response> {
  return fetch(`${authUrl.value()}/${endpoint}`, {
    method: 'POST',
    body: new URLSearchParams({
      client_id: clientId.value(),
      client_secret: await createClientSecret(),
      ...fields,
    }),
    signal: AbortSignal.timeout(APPLE_TIMEOUT_MS),
  });
}

/** Stores a refresh token, so that the account can be deleted from any device with no new prompt. */
export async function exchangeAppleCode(
  { firestore, userId }: Caller,
  { authorizationCode }: { authorizationCode: string },
): Promise<void> {
  const response = await postToApple('token', {
    grant_type: 'authorization_code',
    code: authorizationCode,
  });
  if (!response.ok) throw new Error(`Apple refused authorizationCode (status ${response.status})`);
  const { refresh_token: refreshToken } = tokenResponseSchema.parse(await response.json());
  await getDocumentRef(firestore, COLLECTIONS.appleTokens, userId).set({ refreshToken });
}

/** Does nothing without a stored token. Throws, and keeps the token, when a retry could succeed. */
export async function revokeAppleToken({ firestore, userId }: Caller): Promise<void> {
  const ref = getDocumentRef(firestore, COLLECTIONS.appleTokens, userId);
  const stored = parseSnapshot(await ref.get(), storedTokenSchema);
  if (!stored) return;
  const response = await postToApple('revoke', {
    token: stored.refreshToken,
    token_type_hint: 'refresh_token',
  });
  if (response.status === 400) {
    logError(`Apple refused to revoke the token of userId (${userId})`, await response.text());
  } else if (!response.ok) {
    throw new Error(`Apple's revocation endpoint failed (status ${response.status})`);
  }
  await ref.delete();
}
