import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';

import {
  deleteAccountContract,
  initializeAccountContract,
} from '@streamside/domain/accounts/accountCallables';
import {
  linkEmailContract,
  listSignInMethodsContract,
  storeAppleTokenContract,
  unlinkSignInMethodContract,
} from '@streamside/domain/accounts/signInMethods';
import { COLLECTIONS } from '@streamside/domain/collections';

import { applePrivateKey, exchangeAppleCode } from './appleTokens';
import { closeAccount } from './closeAccount';
import { createAccount } from './createAccount';
import { finishAccountDeletion, startAccountDeletion } from './deleteAccount';
import { linkEmailMethod, readSignInMethods, unlinkMethod } from './signInMethods';
import { createCallable } from '../core/callable';
import { v1Functions } from '../core/firebase';

export const initializeAccount = createCallable(initializeAccountContract, createAccount, {
  requirement: 'signedIn',
});

export const deleteAccount = createCallable(deleteAccountContract, startAccountDeletion);

export const onAccountClosed = onDocumentCreated(
  {
    document: `${COLLECTIONS.accountDeletions}/{userId}`,
    retry: true,
    timeoutSeconds: 540,
    secrets: [applePrivateKey],
  },
  ({ params }) => finishAccountDeletion({ firestore: getFirestore(), userId: params.userId }),
);

/** For a user whom the operator deletes in the console. Only the v1 API has this trigger. */
export const onAuthUserDeleted = v1Functions.auth
  .user()
  .onDelete(({ uid }) => closeAccount({ firestore: getFirestore(), userId: uid }));

export { requestEmailCode, verifyEmailCode } from './emailSignIn';

export const listSignInMethods = createCallable(listSignInMethodsContract, readSignInMethods);
export const linkEmail = createCallable(linkEmailContract, linkEmailMethod);
export const unlinkSignInMethod = createCallable(unlinkSignInMethodContract, unlinkMethod, {
  secrets: [applePrivateKey],
});
export const storeAppleToken = createCallable(storeAppleTokenContract, exchangeAppleCode, {
  secrets: [applePrivateKey],
});
