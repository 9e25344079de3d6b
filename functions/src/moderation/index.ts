import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import {
  removeCommentContract,
  removeMessageContract,
  removePostFromGroupContract,
  reportContentContract,
  resolveReportContract,
} from '@streamside/domain/moderation/moderationCallables';

import { blockSchema, deleteFollowsBetween } from './blockFollows';
import { eraseGroupMessage } from './messageRemoval';
import { dismissReport, eraseComment, removePostTarget } from './removals';
import { submitReport } from './submitReport';
import { createCallable } from '../core/callable';
import { parseSnapshot } from '../core/documents';
import { smtpPassword } from '../core/mailer';

export const reportContent = createCallable(reportContentContract, submitReport, {
  secrets: [smtpPassword],
});
export const resolveReport = createCallable(resolveReportContract, dismissReport);
export const removePostFromGroup = createCallable(removePostFromGroupContract, removePostTarget);
export const removeMessage = createCallable(removeMessageContract, eraseGroupMessage);
export const removeComment = createCallable(removeCommentContract, eraseComment);

export const onBlockCreated = onDocumentCreated(
  { document: `${COLLECTIONS.blocks}/{blockId}`, retry: true },
  async ({ data }) => {
    const block = parseSnapshot(data, blockSchema);
    if (block) await deleteFollowsBetween(getFirestore(), block);
  },
);
