import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { reactionSchema } from '@streamside/domain/reactions/reaction';

import { projectReaction } from './projectReaction';
import { parseSnapshot } from '../core/documents';
import { notifyOfReaction } from '../notifications/responseNotifications';

export const onReactionWritten = onDocumentWritten(
  { document: `${COLLECTIONS.posts}/{postId}/${COLLECTIONS.reactions}/{reactionId}`, retry: true },
  async ({ data, params: { postId } }) => {
    const before = parseSnapshot(data?.before, reactionSchema);
    const after = parseSnapshot(data?.after, reactionSchema);
    const reaction = after ?? before;
    if (!reaction || (before && after)) return;
    await projectReaction(getFirestore(), postId, reaction);
    await notifyOfReaction(getFirestore(), postId, reaction);
  },
);
