import type { Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import type { Post, PostRecord } from '@streamside/domain/posts/post';

import { fanOutPostActivities, type Activity } from './fanOut';
import { recheckPostAccess, toSharedPost } from './notificationAccess';
import { runPostTask } from '../comments/postTask';
import { getDocumentRef } from '../core/documents';

async function readAnswer(firestore: Firestore, post: Post): Promise<Activity> {
  const { docs } = await getDocumentRef(firestore, COLLECTIONS.posts, post.id)
    .collection(COLLECTIONS.reactions)
    .where('type', '==', 'praying')
    .get();
  return {
    type: 'prayerAnswered',
    actorId: post.authorId,
    // answeredAt is the device's time, which can be days old after an offline edit.
    createdAt: post.updatedAt,
    recipientIds: docs.map((reaction) => reaction.get('userId')),
  };
}

/** Runs for every write to a post, each reaction included, and does no I/O for most of them. */
export async function notifyOfPostChange(
  firestore: Firestore,
  beforeRecord: PostRecord | null,
  afterRecord: PostRecord | null,
): Promise<void> {
  const before = toSharedPost(beforeRecord);
  const after = toSharedPost(afterRecord);

  if (!before) return;

  if (after && before.answeredAt === null && after.answeredAt !== null) {
    await runPostTask(getDocumentRef(firestore, COLLECTIONS.posts, after.id), (snapshot) =>
      fanOutPostActivities(snapshot, async (post) => [await readAnswer(firestore, post)]),
    );
  }
  const hasLostTarget = before.targetGroupIds.some((id) => !after?.targetGroupIds.includes(id));
  const hasLostAnswer = before.answeredAt !== null && after?.answeredAt === null;
  if (hasLostTarget || hasLostAnswer) await recheckPostAccess(firestore, before.id);
}
