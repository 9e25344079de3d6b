import { LONG_REQUEST_TIMEOUT_MS } from '@streamside/domain/limits';
import { getUtcDayEndMs } from '@streamside/domain/moderation/restriction';
import type { Photo } from '@streamside/domain/photos/photo';
import {
  createPhotoKey,
  getPhotoId,
  getVariantKey,
  getVariantKeys,
  PHOTO_VARIANTS,
} from '@streamside/domain/photos/photoKeys';

import { getStagingPath, resolvePhotoUri, type PhotoContext } from './stagedPhotos';
import { runWithTimeout } from '../firebase/requests';

/**
 * An empty file of this name records a finished upload, so that a retry or a restart skips it. The
 * server deletes unreferenced files that are days old or that newer uploads displace, so the name
 * holds for one day and one set of photos.
 */
function getUploadMarkerName(photos: Photo[]): string {
  const idPrefixes = photos.map(({ key }) => getPhotoId(key).slice(0, 8));
  return ['uploaded', getUtcDayEndMs(Date.now()), ...idPrefixes].join('-');
}

/** The photo as it is stored under `parentPath`. It keeps its id, so a retry makes no second copy. */
export function reparentPhoto(photo: Photo, parentPath: string): Photo {
  return { ...photo, key: createPhotoKey(parentPath, getPhotoId(photo.key)) };
}

async function uploadFile(
  context: PhotoContext,
  sourceKey: string,
  key: string,
  markerName: string,
): Promise<void> {
  const { fileStore, mediaStore } = context.dependencies;
  const markerPath = `${getStagingPath(context, key)}/${markerName}`;
  if (await fileStore.findUri('document', markerPath)) return;
  const sourceUri = await resolvePhotoUri(context, sourceKey);
  await runWithTimeout(mediaStore.put(sourceUri, key), LONG_REQUEST_TIMEOUT_MS);
  await fileStore.writeBytes('document', markerPath, new Uint8Array());
}

/**
 * Stores `photos` under `parentPath`, copying those that belong to another parent. A second call
 * uploads only the files that are missing. Rejects with MediaNotFoundError when a photo's bytes
 * are neither on the device nor in the store.
 */
export async function uploadPhotos(
  context: PhotoContext,
  photos: Photo[],
  parentPath: string,
): Promise<void> {
  const markerName = getUploadMarkerName(photos);
  // One file at a time, so that each finishes within its timeout on a slow connection.
  for (const photo of photos) {
    const { key } = reparentPhoto(photo, parentPath);
    for (const variant of PHOTO_VARIANTS) {
      await uploadFile(
        context,
        getVariantKey(photo.key, variant),
        getVariantKey(key, variant),
        markerName,
      );
    }
  }
}

/** For a photo that no stored document refers to, so that no trigger would delete it. */
export async function removeUploadedPhoto(context: PhotoContext, photoKey: string): Promise<void> {
  const { mediaStore } = context.dependencies;
  await runWithTimeout(Promise.all(getVariantKeys(photoKey).map((key) => mediaStore.remove(key))));
}
