import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/core/useAppNavigation';

import { IconButton } from '../ui/IconButton';

/** The header's book icon. */
export function OpenReaderButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="book-outline"
      label={t('reader.title')}
      onPress={() => navigation.navigate('PassageReader')}
    />
  );
}
