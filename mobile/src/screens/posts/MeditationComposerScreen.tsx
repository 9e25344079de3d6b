import type { ReactElement } from 'react';

import { MEDITATION_PARTS } from '@streamside/domain/posts/post';

import { ComposerLayout } from '@/components/posts/ComposerLayout';
import { MeditationField } from '@/components/posts/MeditationField';
import { ComposerPassage } from '@/components/scripture/ComposerPassage';
import { useComposer } from '@/hooks/posts/useComposer';
import type { ScreenProps } from '@/types/routes';

export function MeditationComposerScreen({
  route,
}: ScreenProps<'MeditationComposer'>): ReactElement {
  const composer = useComposer('meditation', route.params);
  return (
    <ComposerLayout composer={composer}>
      <ComposerPassage composer={composer} />
      {MEDITATION_PARTS.map((part) => (
        <MeditationField key={part} composer={composer} part={part} />
      ))}
    </ComposerLayout>
  );
}
