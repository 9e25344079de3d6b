import { useTranslation } from 'react-i18next';

import type { Group } from '@streamside/domain/groups/group';
import {
  promoteMemberContract,
  removeMemberContract,
} from '@streamside/domain/groups/groupCallables';

import { invokeCallable } from '@/services/firebase/requests';
import { showMenu, showToast, type MenuAction } from '@/stores/overlayStore';

import { useDemotion } from './useDemotion';
import { useOpenDirectConversation } from '../conversations/useOpenDirectConversation';
import { useSession } from '../core/appContexts';
import { useConfirmedAction } from '../core/useAction';
import { useAppNavigation } from '../core/useAppNavigation';
import { useDisplayName } from '../profiles/useProfile';

interface MemberMenu {
  isPending: boolean;
  openMenu(): void;
}

/** What the user can do with `userId`, another member of `group`. */
export function useMemberMenu(group: Group, userId: string): MemberMenu {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();
  const name = useDisplayName(userId);
  const target = { groupId: group.id, userId };
  const openConversation = useOpenDirectConversation();

  const demotion = useDemotion(group.id, userId);

  const promotion = useConfirmedAction(
    {
      title: t('groups.members.promoteTitle', { name }),
      message: t('groups.members.promoteMessage'),
      confirmLabel: t('groups.members.promote'),
    },
    async () => {
      await invokeCallable(session, promoteMemberContract, target);
      showToast(t('groups.members.promoted', { name }));
    },
  );

  const removal = useConfirmedAction(
    {
      title: t('groups.members.removeTitle', { name }),
      message: t('groups.members.removeMessage'),
      confirmLabel: t('groups.members.removeConfirm'),
      isDestructive: true,
    },
    async () => {
      await invokeCallable(session, removeMemberContract, target);
      showToast(t('groups.members.removed', { name }));
    },
  );

  function openMenu(): void {
    const isLeader = group.leaderIds.includes(session.userId);
    const actions: MenuAction[] = [
      {
        label: t('schedules.marks.viewProfile'),
        icon: 'person-outline',
        onPress: () => navigation.navigate('Profile', { userId }),
      },
      {
        label: t('profiles.message'),
        icon: 'chatbubble-outline',
        onPress: () => openConversation.run(userId),
      },
    ];
    if (isLeader && !group.leaderIds.includes(userId)) {
      actions.push({
        label: t('groups.members.promote'),
        icon: 'ribbon-outline',
        onPress: promotion.run,
      });
    }
    if (isLeader && group.leaderIds.includes(userId)) actions.push(demotion.menuAction);
    if (isLeader) {
      actions.push({
        label: t('groups.members.remove'),
        icon: 'person-remove-outline',
        isDestructive: true,
        onPress: removal.run,
      });
    }
    showMenu({ title: name, actions });
  }

  return {
    isPending: [openConversation, promotion, demotion, removal].some(({ isPending }) => isPending),
    openMenu,
  };
}
