import type { Post, PostContent } from '@streamside/domain/posts/post';

import { useSession } from '../core/appContexts';

type PrayerAnswerFields = Partial<Pick<PostContent, 'answeredAt' | 'answerNote' | 'isArchived'>>;

/** Returns a function that queues the answer of the user's own prayer request, or archives it. */
export function useSaveAnswer(post: Post): (answer: PrayerAnswerFields) => void {
  const { posts } = useSession();
  return (answer) => {
    posts.editPost(post, answer);
    // An edit that was left unsaved would otherwise undo the answer when it is saved.
    const unsavedEdit = posts.unsavedEdits.getRecord(post.id);
    if (unsavedEdit?.content.category !== 'prayer') return;
    const content = { ...unsavedEdit.content, ...answer };
    void posts.unsavedEdits.putRecords({ [post.id]: { ...unsavedEdit, content } });
  };
}
