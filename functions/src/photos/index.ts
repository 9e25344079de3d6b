import { onDocumentUpdated } from 'firebase-functions/v2/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { postContentSchema } from '@streamside/domain/posts/post';
import { profileSchema } from '@streamside/domain/profiles/profile';

import { deleteUnusedPhotos } from './unusedPhotos';

// A tombstone has no `kind`: onPostDeleted removes its photos.
export const onLifePostRevised = onDocumentUpdated(
  { document: `${COLLECTIONS.posts}/{postId}`, retry: true },
  async ({ data }) => {
    if (data?.after.get('kind') !== 'life') return;
    if (data.after.get('revision') === data.before.get('revision')) return;
    const photos = postContentSchema.shape.photos.parse(data.after.get('photos'));
    await deleteUnusedPhotos(data.after, photos);
  },
);

export const onAvatarChanged = onDocumentUpdated(
  { document: `${COLLECTIONS.users}/{userId}`, retry: true },
  async ({ data }) => {
    if (!data || data.after.get('avatar.key') === data.before.get('avatar.key')) return;
    const avatar = profileSchema.shape.avatar.parse(data.after.get('avatar'));
    await deleteUnusedPhotos(data.after, avatar ? [avatar] : []);
  },
);
