import {
  deleteAccountContract,
  initializeAccountContract,
} from '@streamside/domain/accounts/accountCallables';

import { createAccount } from './createAccount';
import { deleteEmptyAccount } from './deleteAccount';
import { createCallable } from '../core/callable';

export const initializeAccount = createCallable(initializeAccountContract, createAccount, {
  requirement: 'signedIn',
});
export const deleteAccount = createCallable(deleteAccountContract, deleteEmptyAccount);
