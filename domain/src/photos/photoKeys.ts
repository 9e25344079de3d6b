import { COLLECTIONS } from '../collections';

export const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

/** `parentPath` is the document that owns the photo, such as `posts/{postId}`. */
export function createPhotoKey(parentPath: string, photoId: string): string {
  return `${parentPath}/${COLLECTIONS.photos}/${photoId}`;
}

export function getPhotoId(key: string): string {
  return key.slice(key.lastIndexOf('/') + 1);
}

const THUMBNAIL_SUFFIX = '-thumbnail';

export function getVariantKey(key: string, variant: PhotoVariant): string {
  return variant === 'full' ? key : `${key}${THUMBNAIL_SUFFIX}`;
}

/** The inverse of `getVariantKey`. */
export function getPhotoKey(variantKey: string): string {
  return variantKey.endsWith(THUMBNAIL_SUFFIX)
    ? variantKey.slice(0, -THUMBNAIL_SUFFIX.length)
    : variantKey;
}

/** Every MediaStore key that holds bytes of the photo with this `key`. */
export function getVariantKeys(key: string): string[] {
  return PHOTO_VARIANTS.map((variant) => getVariantKey(key, variant));
}

export function getPostPath(postId: string): string {
  return `${COLLECTIONS.posts}/${postId}`;
}

export function getUserPath(userId: string): string {
  return `${COLLECTIONS.users}/${userId}`;
}
