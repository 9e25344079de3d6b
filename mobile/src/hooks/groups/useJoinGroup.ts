import { joinGroupByCode } from '@/services/groups/groupActions';

import { useSession } from '../core/appContexts';
import { useAction, type Action } from '../core/useAction';
import { useAppNavigation } from '../core/useAppNavigation';

export function useJoinGroup(): Action<[inviteCode: string]> {
  const session = useSession();
  const navigation = useAppNavigation();
  return useAction(
    async (inviteCode) => {
      const { groupId } = await joinGroupByCode(session, inviteCode);
      navigation.replace('GroupDetail', { groupId });
    },
    { errorDisplay: 'inline' },
  );
}
