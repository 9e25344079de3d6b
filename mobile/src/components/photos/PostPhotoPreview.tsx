import type { Post } from '@streamside/domain/posts/post';

export function PostPhotoPreview(_props: { post: Post }): null {
  return null;
}
