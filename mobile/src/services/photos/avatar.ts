import { COLLECTIONS } from '@streamside/domain/collections';
import type { Photo } from '@streamside/domain/photos/photo';
import { getUserPath } from '@streamside/domain/photos/photoKeys';

import { uploadPhotos } from './photoUploads';
import type { PhotoContext } from './stagedPhotos';
import { updateUserDocument } from '../accounts/userDocuments';
import type { ServiceContext } from '../firebase/serviceContext';

/** Uploads the staged `avatar`, then shows it on the profile. Null removes the current one. */
export async function writeAvatar(
  context: ServiceContext & PhotoContext,
  avatar: Photo | null,
): Promise<void> {
  if (avatar) await uploadPhotos(context, [avatar], getUserPath(context.userId));
  await updateUserDocument(context, COLLECTIONS.users, { avatar });
}
