import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { postRecordSchema } from '@streamside/domain/posts/post';

import { recordAttendance } from '../activity/recordAttendance';
import { parseSnapshot } from '../core/documents';
import { notifyOfPostChange } from '../notifications/postNotifications';
import { deleteUnusedPhotos } from '../photos/unusedPhotos';

async function deleteSubcollections(ref: DocumentReference): Promise<void> {
  const subcollections = await ref.listCollections();
  await Promise.all(subcollections.map((child) => ref.firestore.recursiveDelete(child)));
}

/** Does no I/O when only `reactionUserIds` or `commentCount` changed. */
export async function handlePostChange(
  firestore: Firestore,
  beforeSnapshot: DocumentSnapshot,
  afterSnapshot: DocumentSnapshot,
): Promise<void> {
  const before = parseSnapshot(beforeSnapshot, postRecordSchema);
  const after = parseSnapshot(afterSnapshot, postRecordSchema);
  const tasks = [notifyOfPostChange(firestore, before, after)];

  if (after?.status === 'deleted') {
    if (before?.status !== 'deleted') tasks.push(deleteSubcollections(afterSnapshot.ref));
  } else if (after) {
    if (after.status === 'published' && before?.status !== 'published') {
      tasks.push(recordAttendance(firestore, after.authorId, [after.localDate], after.kind));
    }
    if (before && after.kind === 'life' && after.revision !== before.revision) {
      tasks.push(deleteUnusedPhotos(afterSnapshot, after.photos));
    }
  }
  await Promise.all(tasks);
}
