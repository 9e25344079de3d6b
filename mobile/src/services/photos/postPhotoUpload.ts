import { getPostPath } from '@streamside/domain/photos/photoKeys';
import { postRecordSchema, type PostFields, type PostRecord } from '@streamside/domain/posts/post';

import { reparentPhoto, uploadPhotos } from './photoUploads';
import type { PhotoContext } from './stagedPhotos';
import { commitTransaction, parseSnapshot } from '../firebase/requests';
import { isConflicting, writeRevision, type RevisionStamp } from '../firebase/revisions';
import type { ServiceContext } from '../firebase/serviceContext';
import { getPostRef, POST_SOURCE } from '../posts/postDocuments';

/** The rules accept a photo only under a stored post, so a new one is first saved as a draft. */
async function ensureStoredPost(
  context: ServiceContext,
  postId: string,
  fields: PostFields,
  stamp: RevisionStamp,
): Promise<PostRecord> {
  const stored = await commitTransaction(context.firestore, async (transaction) =>
    parseSnapshot(await transaction.get(getPostRef(context, postId)), postRecordSchema),
  );
  if (stored) return stored;

  // With the write's own writeId, the draft would pass for the finished write.
  const draftStamp = { ...stamp, writeId: `${stamp.writeId}-draft` };
  const draftFields: PostFields = { ...fields, status: 'draft', photos: [] };
  return (await writeRevision(context, POST_SOURCE, postId, draftFields, draftStamp)).stored;
}

/**
 * Stores the photos that the post does not have yet, and returns `fields` with every photo's key
 * under the post. Each step can be repeated after a failure or a lost acknowledgement.
 */
export async function uploadPostPhotos(
  context: ServiceContext & PhotoContext,
  postId: string,
  fields: PostFields,
  stamp: RevisionStamp,
): Promise<PostFields> {
  if (fields.photos.length === 0) return fields;
  const postPath = getPostPath(postId);
  const stored = await ensureStoredPost(context, postId, fields, stamp);

  // A post that another device changed takes no photos; the write that follows reports the conflict.
  if (stored.status !== 'deleted' && !isConflicting(stored, stamp)) {
    const storedKeys = stored.photos.map(({ key }) => key);
    const newPhotos = fields.photos.filter(
      (photo) => !storedKeys.includes(reparentPhoto(photo, postPath).key),
    );
    await uploadPhotos(context, newPhotos, postPath);
  }
  return { ...fields, photos: fields.photos.map((photo) => reparentPhoto(photo, postPath)) };
}
