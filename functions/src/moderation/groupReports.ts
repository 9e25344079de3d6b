import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import type { ReportInput } from '@streamside/domain/moderation/moderationCallables';

import type { ReportedItem } from './reportedItem';
import { getDocumentRef } from '../core/documents';
import { hashText } from '../core/hash';

/** Depends only on the group and the item, so that further reports merge into one document. */
function getReportId(groupId: string, itemPath: string): string {
  return hashText(`${groupId}/${itemPath}`);
}

export async function writeGroupReports(
  firestore: Firestore,
  { target, reason }: Pick<ReportInput, 'target' | 'reason'>,
  { groupIds, path }: Pick<ReportedItem, 'groupIds' | 'path'>,
): Promise<void> {
  await Promise.all(
    groupIds.map((groupId) =>
      getDocumentRef(firestore, COLLECTIONS.reports, getReportId(groupId, path)).set(
        {
          groupId,
          target,
          reasons: FieldValue.arrayUnion(reason),
          reportedAt: FieldValue.serverTimestamp(),
        },
        { merge: true },
      ),
    ),
  );
}
