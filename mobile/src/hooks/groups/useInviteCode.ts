import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Group } from '@streamside/domain/groups/group';
import { regenerateInviteCodeContract } from '@streamside/domain/groups/groupCallables';

import { createInvitationText } from '@/i18n/invitationText';
import { invokeCallable } from '@/services/firebase/requests';
import { getGroupQueryKey, listenToInviteCode } from '@/services/groups/groupDocuments';
import { showToast } from '@/stores/overlayStore';

import { useSession } from '../core/appContexts';
import { useAction, useConfirmedAction, type Action } from '../core/useAction';
import { useLiveQuery, type LiveQueryResult } from '../core/useLiveQuery';

const cacheSchema = z.string().nullable();

interface InviteCode extends LiveQueryResult<string | null> {
  regenerate: Action<[]>;
  share: Action<[inviteCode: string]>;
}

/** For a leader of `group`. */
export function useInviteCode(group: Group): InviteCode {
  const { t } = useTranslation();
  const session = useSession();
  const { shareSheet, operatorConfig } = session.dependencies;
  const queryKey = [...getGroupQueryKey(group.id), 'inviteCode'];
  const query = useLiveQuery<string | null>({
    queryKey,
    cacheSchema,
    listen: (observer) => listenToInviteCode(session, group.id, observer),
  });

  const regenerate = useConfirmedAction(
    {
      title: t('groups.invite.regenerateTitle'),
      message: t('groups.invite.regenerateMessage'),
      confirmLabel: t('groups.invite.regenerateConfirm'),
    },
    async () => {
      const { inviteCode } = await invokeCallable(session, regenerateInviteCodeContract, {
        groupId: group.id,
      });
      session.queryClient.setQueryData(queryKey, inviteCode);
      showToast(t('groups.invite.regenerated'));
    },
  );

  const share = useAction(
    (inviteCode: string) =>
      shareSheet.shareText(createInvitationText(group.name, inviteCode, operatorConfig.pagesUrl)),
    { worksOffline: true },
  );

  return { ...query, regenerate, share };
}
