import { onDocumentUpdated } from 'firebase-functions/v2/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { profileSchema } from '@streamside/domain/profiles/profile';

import { deleteUnusedPhotos } from './unusedPhotos';

export const onAvatarChanged = onDocumentUpdated(
  { document: `${COLLECTIONS.users}/{userId}`, retry: true },
  async ({ data }) => {
    if (!data || data.after.get('avatar.key') === data.before.get('avatar.key')) return;
    const avatar = profileSchema.shape.avatar.parse(data.after.get('avatar'));
    await deleteUnusedPhotos(data.after, avatar ? [avatar] : []);
  },
);
