import { createReactionStore, type ReactionStore } from './reactionStore';
import { createCommentStore, type CommentStore } from '../comments/commentStore';
import type { StoreContext } from '../core/storeContext';
import type { PostStore } from '../posts/postStore';

export interface ResponseStore {
  reactions: ReactionStore;
  comments: CommentStore;
}

export async function createResponseStore(
  context: StoreContext,
  posts: PostStore,
): Promise<ResponseStore> {
  return {
    reactions: createReactionStore(context, posts),
    comments: await createCommentStore(context),
  };
}
