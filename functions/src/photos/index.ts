import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { COLLECTIONS } from '@streamside/domain/collections';
import { profileSchema } from '@streamside/domain/profiles/profile';

import { deleteExcessFiles, sweepPhotoFiles } from './photoSweep';
import { deleteUnusedPhotos } from './unusedPhotos';
import { v1Functions } from '../core/firebase';
import { recordUsage } from '../moderation/dailyUsage';

export const onAvatarChanged = onDocumentUpdated(
  { document: `${COLLECTIONS.users}/{userId}`, retry: true },
  async ({ data }) => {
    if (!data || data.after.get('avatar.key') === data.before.get('avatar.key')) return;
    const avatar = profileSchema.shape.avatar.parse(data.after.get('avatar'));
    await deleteUnusedPhotos(data.after, avatar ? [avatar] : []);
  },
);

// A floor, so that the allowance also bounds the number of files.
const MIN_COUNTED_BYTES = 50_000;

/** The v1 API delivers events of up to 10 MB; v2's limit of 512 KB is below a photo's size. */
export const onPhotoWritten = v1Functions.firestore
  .document(`{parentCollection}/{parentId}/${COLLECTIONS.photos}/{photoId}`)
  .onWrite(async ({ after }) => {
    if (!after.exists) return;
    const byteCount = Math.max(after.get('bytes').length, MIN_COUNTED_BYTES);
    await recordUsage(after, after.get('ownerId'), 'photoBytes', byteCount);
    await deleteExcessFiles(after.ref);
  });

export const sweepPhotos = onSchedule(
  { schedule: 'every day 18:00', timeZone: 'UTC', retryCount: 3, timeoutSeconds: 540 },
  () => sweepPhotoFiles(getFirestore(), Date.now()),
);
