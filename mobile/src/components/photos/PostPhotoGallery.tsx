import type { Post } from '@streamside/domain/posts/post';

export function PostPhotoGallery(_props: { post: Post }): null {
  return null;
}
