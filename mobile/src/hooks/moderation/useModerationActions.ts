import type { Comment } from '@streamside/domain/comments/comment';
import type { Post } from '@streamside/domain/posts/post';

import type { MenuAction } from '@/stores/overlayStore';

/** The report, block and removal entries for menus on another user's content. */
export interface ModerationActions {
  getPostActions(post: Post): MenuAction[];
  getCommentActions(post: Post, comment: Comment): MenuAction[];
  getMessageActions(
    conversationId: string,
    message: { id: string; senderId: string },
  ): MenuAction[];
  getUserActions(userId: string): MenuAction[];
}

export function useModerationActions(): ModerationActions {
  return {
    getPostActions: () => [],
    getCommentActions: () => [],
    getMessageActions: () => [],
    getUserActions: () => [],
  };
}
