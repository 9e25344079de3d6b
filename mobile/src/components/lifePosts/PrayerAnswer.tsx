import type { Post } from '@streamside/domain/posts/post';

export function PrayerAnswer(_props: { post: Post }): null {
  return null;
}
