import { i18n } from '@/i18n/i18n';
import { formatPassageRefs } from '@/i18n/scheduleText';
import { showMenu } from '@/stores/overlayStore';

/** Calls `onChoose` with the only passage, or with the one that the user picks from several. */
export function choosePassage(passageRefs: string[], onChoose: (passageRef: string) => void): void {
  const [firstRef, secondRef] = passageRefs;
  if (firstRef && !secondRef) return onChoose(firstRef);
  showMenu({
    title: i18n.t('schedules.whichPassage'),
    actions: passageRefs.map((passageRef) => ({
      label: formatPassageRefs([passageRef]),
      icon: 'book-outline',
      onPress: () => onChoose(passageRef),
    })),
  });
}
