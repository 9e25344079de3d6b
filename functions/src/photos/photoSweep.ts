import {
  Timestamp,
  type DocumentReference,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { LIMITS } from '@streamside/domain/limits';
import { DAY_MS } from '@streamside/domain/moderation/restriction';
import { getPhotoKey, getVariantKeys, PHOTO_VARIANTS } from '@streamside/domain/photos/photoKeys';

import { forEachMatch } from '../core/queryBatches';

// The app relies on an upload for at most a day (see photoUploads.ts).
const MIN_AGE_MS = 2 * DAY_MS;
/** Each run covers three days of uploads, so a missed run leaves none behind. */
export const MAX_SWEPT_AGE_MS = 5 * DAY_MS;

/** A conversation has no capacity, since each of its messages can have a photo. */
const PHOTO_CAPACITIES = new Map<string, number>([
  [COLLECTIONS.posts, LIMITS.photosPerPost],
  [COLLECTIONS.users, 1],
]);

function getParentRef(fileRef: DocumentReference): DocumentReference {
  const parentRef = fileRef.parent.parent;
  if (!parentRef) throw new Error(`fileRef (${fileRef.path}) has no parent document`);
  return parentRef;
}

/** The keys of the files that a post or a profile shows. */
async function readReferencedKeys(parentRef: DocumentReference): Promise<string[]> {
  const parent = await parentRef.get();
  const photos: ({ key: string } | null | undefined)[] = parent.get('photos') ?? [
    parent.get('avatar'),
  ];
  return photos.flatMap((photo) => (photo ? getVariantKeys(photo.key) : []));
}

export async function isUnreferencedFile({ ref }: QueryDocumentSnapshot): Promise<boolean> {
  const parentRef = getParentRef(ref);
  if (parentRef.parent.id !== COLLECTIONS.conversations) {
    return !(await readReferencedKeys(parentRef)).includes(ref.path);
  }
  const messages = parentRef.collection(COLLECTIONS.messages);
  return (await messages.where('photo.key', '==', getPhotoKey(ref.path)).limit(1).get()).empty;
}

/** The results hold no bytes. */
export function queryFilesOlderThan(firestore: Firestore, timeMs: number): Query {
  return firestore
    .collectionGroup(COLLECTIONS.photos)
    .where('createdAt', '<', Timestamp.fromMillis(timeMs))
    .select('createdAt');
}

/** Deletes recent uploads whose post, message or profile change never arrived. */
export function sweepPhotoFiles(firestore: Firestore, nowMs: number): Promise<void> {
  const files = queryFilesOlderThan(firestore, nowMs - MIN_AGE_MS).where(
    'createdAt',
    '>=',
    Timestamp.fromMillis(nowMs - MAX_SWEPT_AGE_MS),
  );
  return forEachMatch(files, async (file) => {
    if (await isUnreferencedFile(file)) await file.ref.delete({ lastUpdateTime: file.updateTime });
  });
}

/**
 * A post or profile holds the files that it shows, and one full set of replacements that are being
 * uploaded. This deletes the oldest unreferenced files beyond that set.
 */
export async function deleteExcessFiles(fileRef: DocumentReference): Promise<void> {
  const parentRef = getParentRef(fileRef);
  const photoCapacity = PHOTO_CAPACITIES.get(parentRef.parent.id);
  if (photoCapacity === undefined) return;
  const replacementCount = photoCapacity * PHOTO_VARIANTS.length;
  const files = parentRef.collection(COLLECTIONS.photos);
  if ((await files.count().get()).data().count <= replacementCount) return;

  const { docs } = await files.orderBy('createdAt', 'desc').select().get();
  const referencedKeys = await readReferencedKeys(parentRef);
  const unreferencedFiles = docs.filter(({ ref }) => !referencedKeys.includes(ref.path));
  await Promise.all(unreferencedFiles.slice(replacementCount).map(({ ref }) => ref.delete()));
}
