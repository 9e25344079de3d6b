import type { Post, PostContent } from '@streamside/domain/posts/post';

import { useSession } from '../core/appContexts';

type PrayerAnswerFields = Partial<Pick<PostContent, 'answeredAt' | 'answerNote' | 'isArchived'>>;

/** Returns a function that queues the answer of the user's own prayer request, or archives it. */
export function useSaveAnswer(post: Post): (answer: PrayerAnswerFields) => void {
  const { posts } = useSession();
  return (answer) => posts.editPost(post, answer);
}
