import type { ReactElement } from 'react';

import { CategoryPicker } from '@/components/posts/CategoryPicker';
import { ComposerLayout } from '@/components/posts/ComposerLayout';
import { ComposerPhotos } from '@/components/posts/ComposerPhotos';
import { LifeBodyField } from '@/components/posts/LifeBodyField';
import { useComposer } from '@/hooks/posts/useComposer';
import { useComposerPhotos } from '@/hooks/posts/useComposerPhotos';
import type { ScreenProps } from '@/types/routes';

export function LifeComposerScreen({ route }: ScreenProps<'LifeComposer'>): ReactElement {
  const composer = useComposer('life', route.params);
  const photosState = useComposerPhotos(composer);
  return (
    <ComposerLayout composer={composer} isBusy={photosState.pendingCount !== undefined}>
      <CategoryPicker composer={composer} />
      <LifeBodyField composer={composer} />
      <ComposerPhotos state={photosState} />
    </ComposerLayout>
  );
}
