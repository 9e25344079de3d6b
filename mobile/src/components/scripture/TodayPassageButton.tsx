import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { choosePassage } from '@/hooks/schedules/choosePassage';
import { useTodayPassage } from '@/hooks/scripture/useTodayPassage';

import { Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';

interface TodayPassageButtonProps {
  /** The passage that is selected now. */
  passageRef: string | null;
  onSelect(passageRef: string): void;
}

/** Selects today's passage, or says why there is none to select. */
export function TodayPassageButton({
  passageRef,
  onSelect,
}: TodayPassageButtonProps): ReactElement {
  const { t } = useTranslation();
  const { passage } = useTodayPassage();
  if (!passage) {
    return (
      <Caption>
        {t(passage === null ? 'scripture.today.none' : 'scripture.today.unavailable')}
      </Caption>
    );
  }

  const props = {
    label: t('scripture.today.title'),
    onPress: () => choosePassage(passage.passageRefs, onSelect),
  };
  return passageRef !== null && passage.passageRefs.includes(passageRef) ? (
    <Chip {...props} icon="checkmark" isSelected />
  ) : (
    <Button {...props} variant="outline" size="small" />
  );
}
