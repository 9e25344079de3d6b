import { LONG_REQUEST_TIMEOUT_MS } from '@streamside/domain/limits';
import type { Photo } from '@streamside/domain/photos/photo';
import {
  getPhotoTransform,
  type PhotoEdit,
  type PhotoTransform,
} from '@streamside/domain/photos/photoEdit';
import {
  createPhotoKey,
  getVariantKey,
  getVariantKeys,
  PHOTO_VARIANTS,
  type PhotoVariant,
} from '@streamside/domain/photos/photoKeys';

import type { AppDependencies } from '@/platform/appDependencies';
import { encodeImage, encodeWithBrightness } from '@/platform/imageEncoder';
import { getMediaCachePath } from '@/platform/mediaStore';
import { createRandomId } from '@/platform/randomId';

import { runWithTimeout } from '../firebase/requests';

/** A Session or a StoreContext is one. */
export interface PhotoContext {
  userId: string;
  dependencies: Pick<AppDependencies, 'fileStore' | 'mediaStore' | 'errorReporter'>;
}

// A staged photo is encoded but not yet part of a stored document. Its files are in the document
// directory, which the system never purges, at a path that follows from the key.
export function getStagingPath({ userId }: PhotoContext, keyPrefix: string): string {
  return `${userId}/staged/${keyPrefix}`;
}

function getImagePath(context: PhotoContext, key: string): string {
  return `${getStagingPath(context, key)}/image.jpg`;
}

// The encodings that `stageReservedPhoto` has started or queued, by variant key.
const pendingEncodings = new Map<string, Promise<unknown>>();

async function writeStagedFiles(
  context: PhotoContext,
  sourceUri: string,
  key: string,
  transform: PhotoTransform | null,
): Promise<Photo> {
  const { fileStore } = context.dependencies;
  const images = await encodeImage(fileStore, sourceUri, transform);
  for (const variant of PHOTO_VARIANTS) {
    const path = getImagePath(context, getVariantKey(key, variant));
    await fileStore.writeBytes('document', path, images[variant].bytes);
  }
  return { key, width: images.full.width, height: images.full.height, brightness: 0 };
}

/** Encodes an image and keeps it on the device under a new key. It needs no network. */
export function stagePhoto(
  context: PhotoContext,
  sourceUri: string,
  parentPath: string,
  transform: PhotoTransform | null = null,
): Promise<Photo> {
  return writeStagedFiles(
    context,
    sourceUri,
    createPhotoKey(parentPath, createRandomId()),
    transform,
  );
}

/** Stages under a `key` that is already in use, whose readers wait. One image is decoded at a time. */
export function stageReservedPhoto(
  context: PhotoContext,
  sourceUri: string,
  key: string,
): Promise<Photo> {
  const staging = Promise.all(pendingEncodings.values()).then(() =>
    writeStagedFiles(context, sourceUri, key, null),
  );
  for (const variantKey of getVariantKeys(key)) {
    const clearPending = (): boolean => pendingEncodings.delete(variantKey);
    pendingEncodings.set(variantKey, staging.then(clearPending, clearPending));
  }
  return staging;
}

/** The staged file if there is one, otherwise the MediaStore's. */
export async function resolvePhotoUri(context: PhotoContext, key: string): Promise<string> {
  const { fileStore, mediaStore } = context.dependencies;
  await pendingEncodings.get(key);
  const stagedUri = await fileStore.findUri('document', getImagePath(context, key));
  return stagedUri ?? runWithTimeout(mediaStore.urlFor(key), LONG_REQUEST_TIMEOUT_MS);
}

/** Stages the result of `edit` under a new key; `source` stays as it is. */
export async function stageEditedPhoto(
  context: PhotoContext,
  source: Photo,
  edit: PhotoEdit,
  parentPath: string,
): Promise<Photo> {
  const sourceUri = await resolvePhotoUri(context, source.key);
  const photo = await stagePhoto(context, sourceUri, parentPath, getPhotoTransform(edit, source));
  return { ...photo, brightness: edit.brightness };
}

/** A JPEG of the photo as the app shows it. Rejects with MediaNotFoundError when it was deleted. */
export async function readPhotoBytes(
  context: PhotoContext,
  { key, brightness }: Photo,
  variant: PhotoVariant,
): Promise<Uint8Array> {
  const { fileStore } = context.dependencies;
  const uri = await resolvePhotoUri(context, getVariantKey(key, variant));
  if (brightness === 0) return fileStore.readBytes(uri);
  return (await encodeWithBrightness(fileStore, uri, brightness)).bytes;
}

/** Deletes every staged file whose key starts with the path `keyPrefix`. It never rejects. */
export function discardStagedPath(context: PhotoContext, keyPrefix: string): Promise<void> {
  const { fileStore, errorReporter } = context.dependencies;
  return fileStore
    .deletePath('document', getStagingPath(context, keyPrefix))
    .catch(errorReporter.reportError);
}

/** For photos that the user abandoned, or whose document is now stored. It never rejects. */
export async function discardStagedPhotos(context: PhotoContext, photos: Photo[]): Promise<void> {
  const keys = photos.flatMap(({ key }) => getVariantKeys(key));
  await Promise.all(keys.map((key) => discardStagedPath(context, key)));
}

/** Deletes the downloads under the path `keyPrefix`, once access is lost. It never rejects. */
export function evictCachedPhotos(context: PhotoContext, keyPrefix: string): Promise<void> {
  const { fileStore, errorReporter } = context.dependencies;
  return fileStore
    .deletePath('cache', getMediaCachePath(context.userId, keyPrefix))
    .catch(errorReporter.reportError);
}
