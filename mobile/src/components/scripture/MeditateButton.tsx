import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import type { ComposerParams } from '@/types/routes';

import { Button, type ButtonProps } from '../ui/Button';

type MeditateButtonProps = Pick<ComposerParams, 'passageRef' | 'passageLocale' | 'targetGroupId'> &
  Partial<Pick<ButtonProps, 'label' | 'variant' | 'size' | 'icon' | 'style'>>;

/** Opens the composer on a passage. */
export function MeditateButton({
  passageRef,
  passageLocale,
  targetGroupId,
  ...buttonProps
}: MeditateButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('posts.meditateOnPassage')}
      variant="accent"
      onPress={() =>
        navigation.navigate('MeditationComposer', { passageRef, passageLocale, targetGroupId })
      }
      {...buttonProps}
    />
  );
}
