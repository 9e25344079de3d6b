import { httpsCallable } from 'firebase/functions';

import * as deployedFunctions from './index';
import { TEST_ENVIRONMENT } from '../../dev/emulators';
import {
  createSignedOutClient,
  createSignedInUser,
  getRefusalReason,
} from '../../tests/support/fixtures';

// The definition of the Auth trigger reads the project id.
process.env.GCLOUD_PROJECT = TEST_ENVIRONMENT.projectId;

const PUBLIC_NAMES = ['requestEmailCode', 'verifyEmailCode'];
const CALLABLE_NAMES = Object.entries(deployedFunctions)
  .filter(([, handler]) => 'callableTrigger' in handler.__endpoint)
  .map(([name]) => name);

const OVERSIZED_TEXT = 'a'.repeat(100_000);
const TEXT_FIELDS = [
  'email',
  'timezone',
  'name',
  'inviteCode',
  'groupId',
  'userId',
  'postId',
  'reportId',
  'method',
  'authorizationCode',
];

const callFunction = ({ functions }, name: string, input: unknown) =>
  getRefusalReason(httpsCallable(functions, name)(input));

it('limits the instances of every function', () => {
  const unlimitedNames = Object.entries(deployedFunctions)
    .filter(([, handler]) => typeof handler.__endpoint.maxInstances !== 'number')
    .map(([name]) => name);

  expect(unlimitedNames).toEqual([]);
});

describe.each(CALLABLE_NAMES)('%s', (name) => {
  if (!PUBLIC_NAMES.includes(name)) {
    it('refuses a signed-out caller', async () => {
      expect(await callFunction(createSignedOutClient(), name, {})).toBe('unauthenticated');
    });
  }

  it('refuses malformed and oversized input', async () => {
    const user = await createSignedInUser();
    const inputs = [null, 'text', ...TEXT_FIELDS.map((field) => ({ [field]: OVERSIZED_TEXT }))];
    for (const input of inputs) expect(await callFunction(user, name, input)).toBe('invalidInput');
  });
});
