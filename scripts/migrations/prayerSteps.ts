import { COLLECTIONS } from '@streamside/domain/collections';

import type { MigrationStep } from './migrationStep';
import { runPostTask } from '../../functions/src/comments/postTask';
import { projectLatestUpdate } from '../../functions/src/prayers/latestUpdate';

export const PRAYER_STEPS: MigrationStep[] = [
  {
    description: 'Copy the latest update of each prayer request to its post',
    queryDocuments: (firestore) =>
      firestore.collection(COLLECTIONS.posts).where('category', '==', 'prayer'),
    async isPending(post) {
      if (post.get('latestUpdate') !== undefined || !post.get('commentCount')) return false;
      const comments = post.ref.collection(COLLECTIONS.comments);
      const updates = await comments
        .where('authorId', '==', post.get('authorId'))
        .where('parentCommentId', '==', null)
        .where('deletedAt', '==', null)
        .limit(1)
        .get();
      return !updates.empty;
    },
    migrateDocument: ({ ref }) =>
      runPostTask(ref, (post) =>
        projectLatestUpdate(post, { authorId: post.get('authorId'), parentCommentId: null }),
      ),
  },
];
