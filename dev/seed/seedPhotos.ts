import { FieldValue, type WriteBatch, type Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { LIMITS } from '@streamside/domain/limits';
import { limitSize, type Size } from '@streamside/domain/photos/cropGeometry';
import type { Photo } from '@streamside/domain/photos/photo';
import {
  createPhotoKey,
  getPostPath,
  getUserPath,
  getVariantKey,
  PHOTO_VARIANTS,
} from '@streamside/domain/photos/photoKeys';

import {
  getSeedPostId,
  getSeedUserId,
  getTimestampMinutesAgo,
  MINUTES_PER_DAY,
  type SeedStep,
} from './community';
import { drawLandscape, type SceneName } from './drawLandscape';
import { LIFE_TEXTS } from './lifeTexts';

/** Sujin's walk along the river. */
const PHOTO_POST_INDEX = 2;
const POST_SCENES: SceneName[] = ['dawn', 'noon', 'dusk'];
const POST_PHOTO_SIZE = { width: 1080, height: 720 };
const AVATAR_SIZE = { width: 320, height: 320 };

/** The job offer in Busan. */
const ANSWERED_TEXT_INDEX = 3;
const ANSWER_NOTES = {
  en: 'We both felt at peace about staying.',
  ko: '둘 다 남기로 하니 마음이 평안해졌어요.',
};

export function addPhoto(
  { firestore, batch }: { firestore: Firestore; batch: WriteBatch },
  { ownerId, parentPath }: { ownerId: string; parentPath: string },
  sceneName: SceneName,
  size: Size,
): Photo {
  const key = createPhotoKey(parentPath, sceneName);
  const sizes = { full: size, thumbnail: limitSize(size, LIMITS.thumbnailLongEdge) };
  for (const variant of PHOTO_VARIANTS) {
    batch.set(firestore.doc(getVariantKey(key, variant)), {
      ownerId,
      bytes: drawLandscape(sceneName, sizes[variant]),
      createdAt: FieldValue.serverTimestamp(),
    });
  }
  return { key, ...size, brightness: 0 };
}

/** A post with three photos, an avatar and an answered prayer request. */
export const seedPhotos: SeedStep = async (firestore, community) => {
  const batch = firestore.batch();
  const writer = { firestore, batch };
  const updatedAt = FieldValue.serverTimestamp();

  const post = {
    ownerId: getSeedUserId(community, 'sujin'),
    parentPath: getPostPath(getSeedPostId(community, PHOTO_POST_INDEX)),
  };
  const photos = POST_SCENES.map((sceneName) => addPhoto(writer, post, sceneName, POST_PHOTO_SIZE));
  batch.update(firestore.doc(post.parentPath), { photos, updatedAt });

  const ownerId = getSeedUserId(community, 'daniel');
  const parentPath = getUserPath(ownerId);
  const avatar = addPhoto(writer, { ownerId, parentPath }, 'dusk', AVATAR_SIZE);
  batch.update(firestore.doc(parentPath), { avatar });

  const answeredPosts = await firestore
    .collection(COLLECTIONS.posts)
    .where('authorId', '==', getSeedUserId(community, 'hannah'))
    .where('body', '==', LIFE_TEXTS[ANSWERED_TEXT_INDEX]?.[community.locale])
    .get();
  for (const { ref } of answeredPosts.docs) {
    const answeredAt = getTimestampMinutesAgo(MINUTES_PER_DAY);
    batch.update(ref, { answeredAt, answerNote: ANSWER_NOTES[community.locale], updatedAt });
  }
  await batch.commit();
};
