import {
  linkEmailContract,
  listSignInMethodsContract,
  storeAppleTokenContract,
  unlinkSignInMethodContract,
} from '@streamside/domain/auth/signInMethods';

import { applePrivateKey, exchangeAppleCode } from './appleTokens';
import { linkEmailMethod, readSignInMethods, unlinkMethod } from './signInMethods';
import { createCallable } from '../core/callable';

export { requestEmailCode, verifyEmailCode } from './emailSignIn';

export const listSignInMethods = createCallable(listSignInMethodsContract, readSignInMethods);
export const linkEmail = createCallable(linkEmailContract, linkEmailMethod);
export const unlinkSignInMethod = createCallable(unlinkSignInMethodContract, unlinkMethod, {
  secrets: [applePrivateKey],
});
export const storeAppleToken = createCallable(storeAppleTokenContract, exchangeAppleCode, {
  secrets: [applePrivateKey],
});
