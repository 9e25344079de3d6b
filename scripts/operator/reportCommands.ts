import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { HIDING_REPORT_COUNT } from '@streamside/domain/moderation/hiddenItems';
import {
  reportSubmissionSchema,
  type ReportSubmission,
} from '@streamside/domain/moderation/report';

import type { Command } from './command';
import { REMOVAL_EFFECTS, writeRemoval } from './contentRemoval';
import {
  getGroupReportRef,
  writeReportDismissal,
} from '../../functions/src/moderation/groupReports';
import {
  describeCommands,
  describeItemType,
  describeSubmission,
  describeUser,
  REASON_LABELS,
} from '../../functions/src/moderation/reportMessage';

/** Every member's submission on one item. */
interface OpenReport {
  newestSubmission: ReportSubmission;
  submissions: ReportSubmission[];
  submissionRefs: DocumentReference[];
}

/** Newest first. With `reportId`, only that report. */
async function readOpenReports(firestore: Firestore, reportId?: string): Promise<OpenReport[]> {
  const submissions = firestore.collection(COLLECTIONS.reportSubmissions);
  const { docs } = await (
    reportId === undefined ? submissions : submissions.where('reportId', '==', reportId)
  ).get();
  const entries = docs
    .map((snapshot) => ({
      ref: snapshot.ref,
      submission: reportSubmissionSchema.parse(snapshot.data()),
    }))
    .sort((first, second) => second.submission.reportedAt - first.submission.reportedAt);

  const reportsById = new Map<string, OpenReport>();
  for (const { ref, submission } of entries) {
    const report = reportsById.get(submission.reportId) ?? {
      newestSubmission: submission,
      submissions: [],
      submissionRefs: [],
    };
    report.submissions.push(submission);
    report.submissionRefs.push(ref);
    reportsById.set(submission.reportId, report);
  }
  return [...reportsById.values()];
}

async function readOpenReport(firestore: Firestore, reportId: string): Promise<OpenReport> {
  const [report] = await readOpenReports(firestore, reportId);
  if (report) return report;
  throw new Error(
    `REPORT_ID (${reportId}) matches no open report. The "reports" command lists them.`,
  );
}

function getGroupReportRefs(
  firestore: Firestore,
  { newestSubmission, submissions }: OpenReport,
): DocumentReference[] {
  const groupIds = new Set(submissions.flatMap((submission) => submission.groupIds));
  return [...groupIds].map((groupId) =>
    getGroupReportRef(firestore, groupId, newestSubmission.path),
  );
}

async function describeStatus(firestore: Firestore, report: OpenReport): Promise<string> {
  const refs = getGroupReportRefs(firestore, report);
  if (refs.length === 0) return 'only you can act on it';
  const groupReports = (await firestore.getAll(...refs)).filter(({ exists }) => exists);
  if (groupReports.length === 0) return 'a leader has decided';
  const isHidden = groupReports.some(
    (snapshot) => snapshot.get('reporterCount') >= HIDING_REPORT_COUNT,
  );
  return isHidden ? 'hidden from the group until it is decided' : 'no leader has decided';
}

async function describeItem(
  firestore: Firestore,
  { newestSubmission }: OpenReport,
): Promise<string> {
  const author = await describeUser(firestore, newestSubmission.target.userId);
  return `${describeItemType(newestSubmission)} by ${author}`;
}

export const listReports: Command = async ({ firestore, printLine }) => {
  const reports = await readOpenReports(firestore);
  for (const report of reports) {
    const { reportId, reportedAt } = report.newestSubmission;
    const reasons = new Set(report.submissions.map(({ reason }) => REASON_LABELS[reason]));
    printLine(
      `${reportId}  ${new Date(reportedAt).toISOString().slice(0, 10)}  ${await describeItem(firestore, report)}`,
    );
    printLine(
      `  ${[...reasons].join('; ')}. Reporters: ${report.submissions.length}; ${await describeStatus(firestore, report)}.`,
    );
  }
  printLine(`Open reports: ${reports.length}`);
};

export const showReport: Command = async ({ firestore, projectId, printLine }, reportId) => {
  const report = await readOpenReport(firestore, reportId);
  printLine(
    `A ${await describeItem(firestore, report)}; ${await describeStatus(firestore, report)}.`,
  );
  for (const submission of report.submissions)
    printLine(`\n${await describeSubmission(firestore, submission)}`);
  printLine(`\n${describeCommands(report.newestSubmission, projectId)}`);
};

export const removeContent: Command = async ({ firestore, ...context }, reportId) => {
  const report = await readOpenReport(firestore, reportId);
  const item = await describeItem(firestore, report);
  await context.confirmChange(
    `Remove the ${item}? ${REMOVAL_EFFECTS[report.newestSubmission.target.type]}`,
  );
  const isRemoved = await firestore.runTransaction(async (transaction) => {
    const wasVisible = await writeRemoval(firestore, transaction, report.newestSubmission);
    for (const ref of [...report.submissionRefs, ...getGroupReportRefs(firestore, report)])
      transaction.delete(ref);
    return wasVisible;
  });
  context.printLine(
    `${isRemoved ? 'Removed it' : 'It was already deleted or private'}. Closed the report.`,
  );
};

export const dismissReport: Command = async ({ firestore, ...context }, reportId) => {
  const report = await readOpenReport(firestore, reportId);
  await context.confirmChange(
    `Keep the ${await describeItem(firestore, report)}, and close its report?`,
  );
  await firestore.runTransaction(async (transaction) => {
    const groupReports = await Promise.all(
      getGroupReportRefs(firestore, report).map((ref) => transaction.get(ref)),
    );
    for (const snapshot of groupReports) writeReportDismissal(transaction, snapshot);
    for (const ref of report.submissionRefs) transaction.delete(ref);
  });
  context.printLine('Closed the report.');
};
