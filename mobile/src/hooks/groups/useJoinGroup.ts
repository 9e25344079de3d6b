import { useTranslation } from 'react-i18next';

import { joinGroupByCodeContract } from '@streamside/domain/groups/groupCallables';

import { invokeCallable } from '@/services/firebase/requests';
import { showNotice, showToast } from '@/stores/overlayStore';

import { useSession } from '../core/appContexts';
import { useAction, type Action } from '../core/useAction';
import { useAppNavigation } from '../core/useAppNavigation';

/** Joins with a code, then opens the group, or the list that shows the pending request. */
export function useJoinGroup(): Action<[inviteCode: string]> {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();
  return useAction(
    async (inviteCode) => {
      const { groupId, joinStatus } = await invokeCallable(session, joinGroupByCodeContract, {
        inviteCode,
      });
      if (joinStatus === 'joined') showToast(t('groups.join.joined'));
      if (joinStatus === 'requested') {
        showNotice(t('groups.join.needsApproval'), t('groups.join.needsApprovalMessage'));
      }
      if (!navigation.isFocused()) return;
      if (joinStatus === 'requested') navigation.popTo('Tabs', { screen: 'Groups' });
      else navigation.replace('GroupDetail', { groupId });
    },
    { errorDisplay: 'inline' },
  );
}
