import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { postRecordSchema, type PostRecord } from '@streamside/domain/posts/post';

import { recordAttendance } from '../activity/recordAttendance';
import { notifyOfPostChange } from '../notifications/postNotifications';
import { deleteUnusedPhotos } from '../photos/unusedPhotos';
import { updateSharingMarks } from '../schedules/sharingMarks';

async function deleteSubcollections(ref: DocumentReference): Promise<void> {
  const subcollections = await ref.listCollections();
  await Promise.all(subcollections.map((child) => ref.firestore.recursiveDelete(child)));
}

/** Null for a malformed post too: the trigger's retries could never parse it. */
function parsePost(snapshot: DocumentSnapshot): PostRecord | null {
  return postRecordSchema.safeParse({ ...snapshot.data(), id: snapshot.id }).data ?? null;
}

/** Does no I/O when only `reactionUserIds` or `commentCount` changed. */
export async function handlePostChange(
  firestore: Firestore,
  beforeSnapshot: DocumentSnapshot,
  afterSnapshot: DocumentSnapshot,
): Promise<void> {
  const before = parsePost(beforeSnapshot);
  const after = parsePost(afterSnapshot);
  const tasks = [
    notifyOfPostChange(firestore, before, after),
    updateSharingMarks(firestore, before, after),
  ];

  if (after?.status === 'deleted') {
    if (before?.status !== 'deleted') tasks.push(deleteSubcollections(afterSnapshot.ref));
  } else if (after) {
    if (after.status === 'published' && before?.status !== 'published') {
      tasks.push(recordAttendance(firestore, after.authorId, [after.localDate], after.kind));
    }
    if (before && after.revision !== before.revision) {
      tasks.push(deleteUnusedPhotos(afterSnapshot, after.photos));
    }
  }
  await Promise.all(tasks);
}
