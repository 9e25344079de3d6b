import { LONG_REQUEST_TIMEOUT_MS } from '@streamside/domain/limits';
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

/** An empty file that records a finished upload, so that a retry or a restart skips it. */
function getUploadMarkerPath(context: PhotoContext, key: string): string {
  return `${getStagingPath(context, key)}/uploaded`;
}

/** The photo as it is stored under `parentPath`. It keeps its id, so a retry makes no second copy. */
export function reparentPhoto(photo: Photo, parentPath: string): Photo {
  return { ...photo, key: createPhotoKey(parentPath, getPhotoId(photo.key)) };
}

async function uploadFile(context: PhotoContext, sourceKey: string, key: string): Promise<void> {
  const { fileStore, mediaStore } = context.dependencies;
  const markerPath = getUploadMarkerPath(context, key);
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
  // One file at a time, so that each finishes within its timeout on a slow connection.
  for (const photo of photos) {
    const { key } = reparentPhoto(photo, parentPath);
    for (const variant of PHOTO_VARIANTS) {
      await uploadFile(context, getVariantKey(photo.key, variant), getVariantKey(key, variant));
    }
  }
}

/** For a photo that no stored document refers to, so that no trigger would delete it. */
export async function removeUploadedPhoto(context: PhotoContext, photoKey: string): Promise<void> {
  const { mediaStore } = context.dependencies;
  await runWithTimeout(Promise.all(getVariantKeys(photoKey).map((key) => mediaStore.remove(key))));
}
