import type { PostKind } from '@streamside/domain/posts/post';

export function getComposerRoute(kind: PostKind): 'MeditationComposer' | 'LifeComposer' {
  return kind === 'meditation' ? 'MeditationComposer' : 'LifeComposer';
}
