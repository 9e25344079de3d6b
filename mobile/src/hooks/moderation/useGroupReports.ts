import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Group } from '@streamside/domain/groups/group';
import { resolveReportContract } from '@streamside/domain/moderation/moderationCallables';
import {
  reportSchema,
  type Report,
  type ReportedContent,
} from '@streamside/domain/moderation/report';

import { invokeCallable } from '@/services/firebase/requests';
import { getGroupQueryKey } from '@/services/groups/groupDocuments';
import { fetchReportedContent, listenToGroupReports } from '@/services/moderation/groupReports';
import { showToast } from '@/stores/overlayStore';

import { useRemovalActions } from './useRemovalActions';
import { useSession } from '../core/appContexts';
import { useAction, type Action } from '../core/useAction';
import { useAppNavigation } from '../core/useAppNavigation';
import { useLiveQuery, type LiveQueryResult } from '../core/useLiveQuery';
import { useGroup } from '../groups/useMyGroups';

const cacheSchema = z.array(reportSchema);

/** The group's open reports, newest first. `ledGroup` is undefined unless the user leads it. */
export function useGroupReports(
  groupId: string,
): LiveQueryResult<Report[]> & { ledGroup: Group | undefined } {
  const session = useSession();
  const group = useGroup(groupId);
  const ledGroup = group?.leaderIds.includes(session.userId) ? group : undefined;
  const reports = useLiveQuery<Report[]>({
    queryKey: [...getGroupQueryKey(groupId), 'reports'],
    cacheSchema,
    isEnabled: ledGroup !== undefined,
    listen: (observer) => listenToGroupReports(session, groupId, observer),
  });
  return { ...reports, ledGroup };
}

/** The item as it is now. Never stored on the device, since its author may make it private at any time. */
export function useReportedContent(report: Report): UseQueryResult<ReportedContent | null> {
  const session = useSession();
  return useQuery({
    queryKey: [...getGroupQueryKey(report.groupId), 'reportedContent', report.id],
    queryFn: () => fetchReportedContent(session, report),
    gcTime: 0,
  });
}

interface ReportActions {
  dismissal: Action<[]>;
  removal: Action<[]>;
  openContent(): void;
}

export function useReportActions(group: Group, { id, target }: Report): ReportActions {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();
  const { postRemoval, commentRemoval, messageRemoval } = useRemovalActions();
  const dismissal = useAction(async () => {
    await invokeCallable(session, resolveReportContract, { groupId: group.id, reportId: id });
    showToast(t('moderation.reports.dismissed'));
  });

  switch (target.type) {
    case 'post':
      return {
        dismissal,
        removal: { ...postRemoval, run: () => postRemoval.run(group, target.postId) },
        openContent: () =>
          navigation.navigate('PostDetail', { postId: target.postId, isReview: true }),
      };
    case 'comment': {
      const { postId, commentId } = target;
      return {
        dismissal,
        removal: { ...commentRemoval, run: () => commentRemoval.run(postId, commentId) },
        openContent: () => navigation.navigate('PostDetail', { postId, commentId, isReview: true }),
      };
    }
    case 'message':
      return {
        dismissal,
        removal: { ...messageRemoval, run: () => messageRemoval.run(group.id, target.messageId) },
        openContent: () => navigation.navigate('Thread', { conversationId: target.conversationId }),
      };
  }
}
