import type { Post } from '@streamside/domain/posts/post';

export function PostResponseRow(_props: { post: Post }): null {
  return null;
}
