import type { AppDependencies } from '@/platform/appDependencies';

import { DEVELOPMENT_SUPPORT_EMAIL } from '../emulators';
import { createFakeCredentialProvider } from './fakeCredentialProvider';
import { createFakeNotifier } from './fakeNotifier';
import { createFakePushGateway } from './fakePushGateway';

/** The stand-ins that the phone, the browser preview and the tests have in common. */
export function createCommonDependencies() {
  return {
    credentialProvider: createFakeCredentialProvider(),
    pushGateway: createFakePushGateway(),
    localNotifier: createFakeNotifier(),
    errorReporter: { reportError: console.error },
    operatorConfig: { supportEmail: DEVELOPMENT_SUPPORT_EMAIL, downloadUrl: null },
  } satisfies Partial<AppDependencies>;
}
