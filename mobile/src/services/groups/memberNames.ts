import { doc } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { memberNamesSchema, type MemberNames } from '@streamside/domain/groups/memberNames';

import { listenToDocument, type Observer, type Unsubscribe } from '../firebase/listeners';
import type { ServiceContext } from '../firebase/serviceContext';

export function listenToMemberNames(
  { firestore }: ServiceContext,
  groupId: string,
  { onData, onError }: Observer<MemberNames>,
): Unsubscribe {
  return listenToDocument(doc(firestore, COLLECTIONS.memberNames, groupId), memberNamesSchema, {
    onData: (names) => onData(names ?? { namesByUserId: {} }),
    onError,
  });
}
