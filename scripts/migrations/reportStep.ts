import {
  FieldValue,
  type DocumentReference,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';
import { reportSchema, type Report } from '@streamside/domain/moderation/report';

import type { MigrationStep } from './migrationStep';
import { getDocumentRef } from '../../functions/src/core/documents';
import { getReportId } from '../../functions/src/moderation/reportSubmissions';

function getItemPath({ target }: Report): string {
  if (target.type === 'message') {
    const { conversationId, messageId } = target;
    return [COLLECTIONS.conversations, conversationId, COLLECTIONS.messages, messageId].join('/');
  }
  const postPath = `${COLLECTIONS.posts}/${target.postId}`;
  return target.type === 'post'
    ? postPath
    : [postPath, COLLECTIONS.comments, target.commentId].join('/');
}

/** Version 1.0 stored neither the reporters nor the text, so each reason becomes one submission. */
function listSubmissions(
  snapshot: QueryDocumentSnapshot,
): { ref: DocumentReference; fields: object }[] {
  const report = reportSchema.parse({ ...snapshot.data(), id: snapshot.id });
  if (report.content !== null) return [];
  const path = getItemPath(report);
  const reportId = getReportId(path);
  return report.reasons.map((reason) => ({
    ref: getDocumentRef(
      snapshot.ref.firestore,
      COLLECTIONS.reportSubmissions,
      createCompositeId(reportId, reason),
    ),
    fields: {
      reportId,
      path,
      target: report.target,
      reporterId: null,
      reason,
      details: '',
      text: '',
      photoKeys: [],
      groupIds: FieldValue.arrayUnion(report.groupId),
      reportedAt: snapshot.get('reportedAt'),
    },
  }));
}

export const REPORT_STEP: MigrationStep = {
  description: 'List the open reports of version 1.0 for the operator',
  queryDocuments: (firestore) => firestore.collection(COLLECTIONS.reports),
  async isPending(snapshot) {
    const submissions = await Promise.all(listSubmissions(snapshot).map(({ ref }) => ref.get()));
    return submissions.some((stored) => !stored.get('groupIds')?.includes(snapshot.get('groupId')));
  },
  migrateDocument: (snapshot) =>
    Promise.all(
      listSubmissions(snapshot).map(({ ref, fields }) => ref.set(fields, { merge: true })),
    ),
};
