import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { formatPassageRef } from '@streamside/domain/scripture/passage';

import { useLocale } from '@/hooks/core/useLocale';
import type { Composer } from '@/stores/composer/composerStore';

import { PassageSelector } from './PassageSelector';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function ComposerPassage({ composer }: { composer: Composer }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const passageRef = useStore(composer.state, ({ content }) => content.passageRef);
  const [isSelectorOpen, setIsSelectorOpen] = useState(false);
  return (
    <Card>
      <ListRow
        icon="book"
        title={passageRef ? formatPassageRef(passageRef, locale) : t('scripture.choosePassage')}
        onPress={() => setIsSelectorOpen(true)}
      />
      <PassageSelector
        isOpen={isSelectorOpen}
        passageRef={passageRef}
        onSelect={(nextRef) =>
          composer.updateContent({ passageRef: nextRef, passageLocale: locale })
        }
        onClose={() => setIsSelectorOpen(false)}
      />
    </Card>
  );
}
