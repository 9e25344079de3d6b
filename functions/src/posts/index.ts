import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';

export const onPostDeleted = onDocumentWritten(
  { document: `${COLLECTIONS.posts}/{postId}`, retry: true },
  async ({ data }) => {
    if (data?.after.get('status') !== 'deleted' || data.before.get('status') === 'deleted') return;
    const subcollections = await data.after.ref.listCollections();
    await Promise.all(subcollections.map((child) => getFirestore().recursiveDelete(child)));
  },
);
