import { useState, type ReactElement } from 'react';

import { MEDITATION_PARTS } from '@streamside/domain/posts/post';

import { ComposerLayout } from '@/components/posts/ComposerLayout';
import { ComposerPhotos } from '@/components/posts/ComposerPhotos';
import { MeditationField } from '@/components/posts/MeditationField';
import { ComposerPassage } from '@/components/scripture/ComposerPassage';
import { PassageDock } from '@/components/scripture/PassageDock';
import { useComposer } from '@/hooks/posts/useComposer';
import { useComposerPhotos } from '@/hooks/posts/useComposerPhotos';
import type { ScreenProps } from '@/types/routes';

export function MeditationComposerScreen({
  route,
}: ScreenProps<'MeditationComposer'>): ReactElement {
  const composer = useComposer('meditation', route.params);
  const photosState = useComposerPhotos(composer);
  const [hasBegunWriting, setHasBegunWriting] = useState(false);
  return (
    <ComposerLayout
      composer={composer}
      isBusy={photosState.pendingCount !== undefined}
      accessory={hasBegunWriting && <PassageDock composer={composer} />}
    >
      <ComposerPassage composer={composer} />
      {MEDITATION_PARTS.map((part) => (
        <MeditationField
          key={part}
          composer={composer}
          part={part}
          onFocus={() => setHasBegunWriting(true)}
        />
      ))}
      <ComposerPhotos state={photosState} />
    </ComposerLayout>
  );
}
