import { useTranslation } from 'react-i18next';

import { isLastLeader } from '@streamside/domain/groups/group';
import { deleteGroupContract, leaveGroupContract } from '@streamside/domain/groups/groupCallables';

import { invokeCallable } from '@/services/firebase/requests';
import { setConfirmedGroup } from '@/stores/groups/groupStore';
import { showMenu, showNotice, showToast, type MenuAction } from '@/stores/overlayStore';

import { useDemotion } from './useDemotion';
import { useGroup } from './useMyGroups';
import { useSession } from '../core/appContexts';
import { useConfirmedAction } from '../core/useAction';
import { useAppNavigation } from '../core/useAppNavigation';

interface GroupMenu {
  /** True while the server handles leaving or deletion. */
  isExiting: boolean;
  openMenu(): void;
  confirmDeletion(): void;
}

export function useGroupMenu(groupId: string): GroupMenu {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();
  const {
    name = '',
    description,
    notice,
    leaderIds = [],
    memberIds = [],
  } = useGroup(groupId) ?? {};

  const demotion = useDemotion(groupId, session.userId);

  function exitGroup(toastMessage: string): void {
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Groups' });
    setConfirmedGroup(session.groups, groupId, null);
    showToast(toastMessage);
  }

  const leave = useConfirmedAction(
    {
      title: t('groups.leave.title', { name }),
      message: t('groups.leave.message'),
      confirmLabel: t('groups.leave.confirm'),
      isDestructive: true,
    },
    async () => {
      await invokeCallable(session, leaveGroupContract, { groupId });
      exitGroup(t('groups.leave.done'));
    },
  );

  const deletion = useConfirmedAction(
    {
      title: t('groups.deletion.title', { name }),
      message: t('groups.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    async () => {
      await invokeCallable(session, deleteGroupContract, { groupId });
      exitGroup(t('groups.deletion.done'));
    },
  );

  function openLastLeaderMenu(): void {
    const promoteAction: MenuAction = {
      label: t('groups.leave.promoteFirst'),
      description: t('groups.leave.promoteFirstDescription'),
      icon: 'ribbon-outline',
      onPress: () => navigation.navigate('GroupDetail', { groupId, tab: 'members' }),
    };
    const deleteAction: MenuAction = {
      label: t('groups.deletion.action'),
      description: t('groups.leave.deleteDescription'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: deletion.run,
    };
    showMenu({
      title: t('groups.leave.lastLeader'),
      actions: memberIds.length > 1 ? [promoteAction, deleteAction] : [deleteAction],
    });
  }

  function openMenu(): void {
    const editAction: MenuAction = {
      label: t('groups.form.editTitle'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('GroupForm', { groupId }),
    };
    const leaveAction: MenuAction = {
      label: t('groups.leave.action'),
      icon: 'exit-outline',
      isDestructive: true,
      onPress: isLastLeader({ leaderIds }, session.userId) ? openLastLeaderMenu : leave.run,
    };
    const noticeAction: MenuAction = {
      label: t(notice ? 'schedules.notice.edit' : 'schedules.notice.post'),
      icon: 'megaphone-outline',
      onPress: () => navigation.navigate('GroupNotice', { groupId }),
    };
    const actions: MenuAction[] = [
      {
        label: t('schedules.title'),
        icon: 'calendar-outline',
        onPress: () => navigation.navigate('ReadingSchedule', { groupId }),
      },
    ];
    if (description)
      actions.push({
        label: t('groups.about'),
        icon: 'information-circle-outline',
        onPress: () => showNotice(name, description),
      });
    if (leaderIds.includes(session.userId)) actions.push(noticeAction, editAction);
    if (leaderIds.includes(session.userId) && leaderIds.length > 1)
      actions.push(demotion.menuAction);
    showMenu({ title: name, actions: [...actions, leaveAction] });
  }

  return {
    isExiting: leave.isPending || deletion.isPending,
    openMenu,
    confirmDeletion: deletion.run,
  };
}
