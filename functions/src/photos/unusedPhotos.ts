import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import type { Photo } from '@streamside/domain/photos/photo';
import { getVariantKeys } from '@streamside/domain/photos/photoKeys';

/**
 * Deletes the photos under `parent` that are not in `referencedPhotos`: removed ones, and unused
 * uploads. A photo uploaded after this version of `parent` belongs to a later write.
 */
export async function deleteUnusedPhotos(
  parent: DocumentSnapshot,
  referencedPhotos: Photo[],
): Promise<void> {
  const referencedKeys = referencedPhotos.flatMap(({ key }) => getVariantKeys(key));
  const parentTime = parent.updateTime;
  if (!parentTime) throw new Error(`parent (${parent.ref.path}) does not exist`);
  // select() leaves the bytes on the server.
  const { docs } = await parent.ref.collection(COLLECTIONS.photos).select().get();
  const unusedPhotos = docs.filter(
    ({ ref, updateTime }) => !referencedKeys.includes(ref.path) && updateTime < parentTime,
  );
  await Promise.all(unusedPhotos.map(({ ref }) => ref.delete()));
}
