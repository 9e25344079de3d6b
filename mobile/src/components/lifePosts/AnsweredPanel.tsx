import type { Post } from '@streamside/domain/posts/post';

export function AnsweredPanel(_props: { post: Post }): null {
  return null;
}
