import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';

import { handlePostChange } from './postChange';
import { recordCreation } from '../moderation/dailyUsage';

// One trigger for all areas, since every reaction and comment count also fires it.
export const onPostWritten = onDocumentWritten(
  { document: `${COLLECTIONS.posts}/{postId}`, retry: true },
  async ({ data }) => {
    if (!data) return;
    await recordCreation(data, 'authorId', 'posts');
    await handlePostChange(getFirestore(), data.before, data.after);
  },
);
