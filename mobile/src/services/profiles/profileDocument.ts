import { doc } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import {
  profileSchema,
  type Profile,
  type ProfileInput,
} from '@streamside/domain/profiles/profile';

import { listenToDocument, type Observer, type Unsubscribe } from '../firebase/listeners';
import { commitTransaction } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

export function listenToProfile(
  { firestore }: ServiceContext,
  userId: string,
  observer: Observer<Profile | null>,
): Unsubscribe {
  return listenToDocument(doc(firestore, COLLECTIONS.users, userId), profileSchema, observer);
}

export function updateProfile(
  { firestore, userId }: ServiceContext,
  input: ProfileInput,
): Promise<void> {
  return commitTransaction(firestore, (transaction) => {
    transaction.update(doc(firestore, COLLECTIONS.users, userId), input);
  });
}
