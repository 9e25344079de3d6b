import { useTranslation } from 'react-i18next';

import { getPersonalSpaceId } from '@streamside/domain/groups/group';

import { formatPassageRefs, formatScheduleName } from '@/i18n/scheduleText';
import { showMenu, type MenuAction } from '@/stores/overlayStore';

import type { ScheduledReading } from './useReadings';
import { useSession } from '../core/appContexts';
import { useAppNavigation } from '../core/useAppNavigation';

/** Returns a function that opens the Feed card's menu: today's schedules to choose from and to browse. */
export function useScheduleMenu(todayReadings: ScheduledReading[]): () => void {
  const { t } = useTranslation();
  const { groups, settings, userId } = useSession();
  const navigation = useAppNavigation();

  return () => {
    const sources = todayReadings.flatMap(({ groupId, passageRefs }) => {
      const group = groups.getData()?.find(({ id }) => id === groupId);
      return group ? { group, passageRefs } : [];
    });
    const choices = sources.map(({ group, passageRefs }, index): MenuAction => ({
      label: formatScheduleName(group),
      description: formatPassageRefs(passageRefs),
      icon: group.isPersonal ? 'person-outline' : 'people-outline',
      isSelected: index === 0,
      onPress: () => settings.updateFields({ preferredScheduleId: group.id }),
    }));
    const createLink = (label: string, groupId: string): MenuAction => ({
      label,
      icon: 'calendar-outline',
      onPress: () => navigation.navigate('ReadingSchedule', { groupId }),
    });
    const links = [createLink(t('schedules.mine'), getPersonalSpaceId(userId))];
    const currentGroup = sources[0]?.group;
    if (currentGroup && !currentGroup.isPersonal) {
      links.unshift(
        createLink(t('schedules.ofGroup', { name: currentGroup.name }), currentGroup.id),
      );
    }
    showMenu({
      title: t('scripture.today.title'),
      actions: choices.length > 1 ? [...choices, ...links] : links,
    });
  };
}
