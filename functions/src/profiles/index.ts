import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { followSchema } from '@streamside/domain/profiles/follow';

import { recountFollows } from './followCounts';
import { parseSnapshot } from '../core/documents';

export const onFollowWritten = onDocumentWritten(
  { document: `${COLLECTIONS.follows}/{followId}`, retry: true },
  async ({ data }) => {
    const follow =
      parseSnapshot(data?.after, followSchema) ?? parseSnapshot(data?.before, followSchema);
    if (follow) await recountFollows(getFirestore(), follow);
  },
);
