import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import type { ReaderParams } from '@/types/routes';

import { Button, type ButtonProps } from '../ui/Button';

type MeditateButtonProps = ReaderParams & Pick<ButtonProps, 'style'>;

/** Opens the composer on a passage. */
export function MeditateButton({
  passageRef,
  passageLocale,
  style,
}: MeditateButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('posts.meditateOnPassage')}
      variant="accent"
      size="small"
      onPress={() => navigation.navigate('MeditationComposer', { passageRef, passageLocale })}
      style={style}
    />
  );
}
