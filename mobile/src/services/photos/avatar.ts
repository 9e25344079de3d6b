import { doc } from 'firebase/firestore';

import type { Photo } from '@streamside/domain/photos/photo';
import { getUserPath } from '@streamside/domain/photos/photoKeys';

import { uploadPhotos } from './photoUploads';
import type { PhotoContext } from './stagedPhotos';
import { commitTransaction } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

/** Uploads the staged `avatar`, then shows it on the profile. Null removes the current one. */
export async function writeAvatar(
  context: ServiceContext & PhotoContext,
  avatar: Photo | null,
): Promise<void> {
  const userPath = getUserPath(context.userId);
  if (avatar) await uploadPhotos(context, [avatar], userPath);
  await commitTransaction(context.firestore, (transaction) => {
    transaction.update(doc(context.firestore, userPath), { avatar });
  });
}
