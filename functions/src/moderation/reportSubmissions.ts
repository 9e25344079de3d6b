import { Timestamp, type Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';
import { getTargetKey } from '@streamside/domain/moderation/hiddenItems';
import type { ReportInput } from '@streamside/domain/moderation/moderationCallables';
import type { ReportSubmission } from '@streamside/domain/moderation/report';
import { accountStandingSchema } from '@streamside/domain/moderation/restriction';

import { getGroupReportRef, writeGroupReport } from './groupReports';
import type { ReportedItem } from './reportedItem';
import { getDocumentRef } from '../core/documents';
import { hashText } from '../core/hash';

const REPORT_ID_LENGTH = 16;
const MAX_REPORTED_ITEM_KEYS = 500;

type NewSubmission = ReportSubmission & { reporterId: string };

export function getReportId(itemPath: string): string {
  return hashText(itemPath).slice(0, REPORT_ID_LENGTH);
}

export function createSubmission(
  reporterId: string,
  input: ReportInput,
  { path, texts, photoKeys, groupIds }: Omit<ReportedItem, 'authorId'>,
): NewSubmission {
  return {
    ...input,
    reportId: getReportId(path),
    path,
    reporterId,
    text: texts.filter(Boolean).join('\n'),
    photoKeys,
    groupIds,
    reportedAt: Date.now(),
  };
}

/** Stores the report for the operator and the leaders, and hides its item from the reporter. */
export function storeSubmission(firestore: Firestore, submission: NewSubmission): Promise<void> {
  const { reportId, reporterId, target, groupIds, path, reportedAt } = submission;
  const accessListRef = getDocumentRef(firestore, COLLECTIONS.accessLists, reporterId);
  const submissionId = createCompositeId(reportId, reporterId);
  const itemKey = getTargetKey(target);

  return firestore.runTransaction(async (transaction) => {
    const { reportedItemKeys } = accountStandingSchema.parse(
      (await transaction.get(accessListRef)).data(),
    );
    const groupReports = await Promise.all(
      groupIds.map(async (groupId) => ({
        groupId,
        snapshot: await transaction.get(getGroupReportRef(firestore, groupId, path)),
      })),
    );

    transaction.set(getDocumentRef(firestore, COLLECTIONS.reportSubmissions, submissionId), {
      ...submission,
      reportedAt: Timestamp.fromMillis(reportedAt),
    });
    const isNewReporter = itemKey !== null && !reportedItemKeys.includes(itemKey);
    if (isNewReporter) {
      transaction.update(accessListRef, {
        reportedItemKeys: [...reportedItemKeys, itemKey].slice(-MAX_REPORTED_ITEM_KEYS),
      });
    }
    for (const { groupId, snapshot } of groupReports) {
      writeGroupReport(transaction, snapshot, groupId, submission, isNewReporter);
    }
  });
}
