import type { ReactElement } from 'react';

import { ComposerLayout } from '@/components/composer/ComposerLayout';
import { CategoryPicker } from '@/components/lifePosts/CategoryPicker';
import { ComposerPhotos } from '@/components/lifePosts/ComposerPhotos';
import { LifeBodyField } from '@/components/lifePosts/LifeBodyField';
import { useComposer } from '@/hooks/composer/useComposer';
import type { ScreenProps } from '@/types/routes';

export function LifeComposerScreen({ route }: ScreenProps<'LifeComposer'>): ReactElement {
  const composer = useComposer('life', route.params);
  return (
    <ComposerLayout composer={composer}>
      <CategoryPicker composer={composer} />
      <LifeBodyField composer={composer} />
      <ComposerPhotos composer={composer} />
    </ComposerLayout>
  );
}
