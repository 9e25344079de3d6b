import type { AppDependencies } from '@/platform/appDependencies';

import { createFakeBiometrics } from './fakeBiometrics';
import { createFakeCredentialProvider } from './fakeCredentialProvider';
import { createFakeNotifier } from './fakeNotifier';
import { createFakePushGateway } from './fakePushGateway';
import appJson from '../../mobile/app.json';
import { DEVELOPMENT_SUPPORT_EMAIL } from '../emulators';

/** The stand-ins that the device, the browser preview and the tests have in common. */
export function createCommonDependencies(pagesUrl: string) {
  return {
    appVersion: appJson.expo.version,
    credentialProvider: createFakeCredentialProvider(),
    biometrics: createFakeBiometrics(),
    pushGateway: createFakePushGateway(),
    localNotifier: createFakeNotifier(),
    errorReporter: { reportError: console.error },
    operatorConfig: { supportEmail: DEVELOPMENT_SUPPORT_EMAIL, pagesUrl, downloadUrl: null },
  } satisfies Partial<AppDependencies>;
}
