import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { getTargetKey, HIDING_REPORT_COUNT } from '@streamside/domain/moderation/hiddenItems';
import { reportSchema, type ReportSubmission } from '@streamside/domain/moderation/report';

import { getDocumentRef, parseSnapshot } from '../core/documents';
import { hashText } from '../core/hash';

/** Depends only on the group and the item, so that further reports merge into one document. */
export function getGroupReportRef(
  firestore: Firestore,
  groupId: string,
  itemPath: string,
): DocumentReference {
  return getDocumentRef(firestore, COLLECTIONS.reports, hashText(`${groupId}/${itemPath}`));
}

/** `snapshot` is the group's report on the item, which may not exist yet. */
export function writeGroupReport(
  transaction: Transaction,
  snapshot: DocumentSnapshot,
  groupId: string,
  { target, reason, text, photoKeys }: ReportSubmission,
  isNewReporter: boolean,
): void {
  const stored = parseSnapshot(snapshot, reportSchema);
  const reporterCount = (stored?.reporterCount ?? 0) + Number(isNewReporter);
  transaction.set(snapshot.ref, {
    groupId,
    target,
    reasons: [...new Set([...(stored?.reasons ?? []), reason])],
    content: stored?.content ?? { text, photoCount: photoKeys.length },
    reporterCount,
    reportedAt: FieldValue.serverTimestamp(),
  });
  if (reporterCount < HIDING_REPORT_COUNT) return;
  transaction.update(getDocumentRef(snapshot.ref.firestore, COLLECTIONS.groups, groupId), {
    hiddenItemKeys: FieldValue.arrayUnion(getTargetKey(target)),
  });
}

/** Closes a report whose item stays, and shows the item to the group again. */
export function writeReportDismissal(transaction: Transaction, snapshot: DocumentSnapshot): void {
  const report = parseSnapshot(snapshot, reportSchema);
  if (!report) return;
  transaction.delete(snapshot.ref);
  transaction.update(getDocumentRef(snapshot.ref.firestore, COLLECTIONS.groups, report.groupId), {
    hiddenItemKeys: FieldValue.arrayRemove(getTargetKey(report.target)),
  });
}

/**
 * Closes the reports on what `leaderId` removed, except those on their own content. A hidden item
 * stays hidden, since a device may still have it cached.
 */
export function writeReportClosures(
  transaction: Transaction,
  reports: DocumentSnapshot[],
  leaderId: string,
): void {
  for (const report of reports) {
    if (report.get('target.userId') !== leaderId) transaction.delete(report.ref);
  }
}
