import { choosePassage } from './choosePassage';
import { useAppNavigation } from '../core/useAppNavigation';

interface PassageActions {
  openReader(): void;
  openComposer(): void;
}

/** Opens one of a day's passages. With none, the composer opens without a passage. */
export function usePassageActions(passageRefs: string[], targetGroupId?: string): PassageActions {
  const navigation = useAppNavigation();
  const openComposer = (passageRef?: string): void =>
    navigation.navigate('MeditationComposer', { passageRef, targetGroupId });
  return {
    openReader: () =>
      choosePassage(passageRefs, (passageRef) =>
        navigation.navigate('PassageReader', { passageRef }),
      ),
    openComposer: () =>
      passageRefs.length > 0 ? choosePassage(passageRefs, openComposer) : openComposer(),
  };
}
