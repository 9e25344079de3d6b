import type { ReactElement } from 'react';

import { ComposerLayout } from '@/components/composer/ComposerLayout';
import { CategoryPicker } from '@/components/lifePosts/CategoryPicker';
import { ComposerPhotos } from '@/components/lifePosts/ComposerPhotos';
import { LifeBodyField } from '@/components/lifePosts/LifeBodyField';
import { useComposer } from '@/hooks/composer/useComposer';
import { useComposerPhotos } from '@/hooks/lifePosts/useComposerPhotos';
import type { ScreenProps } from '@/types/routes';

export function LifeComposerScreen({ route }: ScreenProps<'LifeComposer'>): ReactElement {
  const composer = useComposer('life', route.params);
  const photosState = useComposerPhotos(composer);
  return (
    <ComposerLayout composer={composer} isBusy={photosState.pendingCount > 0}>
      <CategoryPicker composer={composer} />
      <LifeBodyField composer={composer} />
      <ComposerPhotos state={photosState} />
    </ComposerLayout>
  );
}
