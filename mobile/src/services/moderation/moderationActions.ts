import { LONG_REQUEST_TIMEOUT_MS } from '@streamside/domain/limits';
import {
  removeCommentContract,
  removePostFromGroupContract,
  reportContentContract,
  resolveReportContract,
  type ReportInput,
} from '@streamside/domain/moderation/moderationCallables';

import { invokeCallable } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

/** The call waits for the SMTP server; a retry after an early timeout would send a second email. */
export async function reportContent(context: ServiceContext, input: ReportInput): Promise<void> {
  await invokeCallable(context, reportContentContract, input, LONG_REQUEST_TIMEOUT_MS);
}

export async function resolveReport(
  context: ServiceContext,
  groupId: string,
  reportId: string,
): Promise<void> {
  await invokeCallable(context, resolveReportContract, { groupId, reportId });
}

export async function removePostFromGroup(
  context: ServiceContext,
  groupId: string,
  postId: string,
): Promise<void> {
  await invokeCallable(context, removePostFromGroupContract, { groupId, postId });
}

export async function removeComment(
  context: ServiceContext,
  postId: string,
  commentId: string,
): Promise<void> {
  await invokeCallable(context, removeCommentContract, { postId, commentId });
}
