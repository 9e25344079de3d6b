import { createStore, type StoreApi } from 'zustand/vanilla';

import { createCompositeId } from '@streamside/domain/collections';
import {
  applyReactionChoices,
  type ReactionChoices,
  type ReactionType,
} from '@streamside/domain/comments/reaction';
import type { Post } from '@streamside/domain/posts/post';
import { createRecords, type Records } from '@streamside/domain/records';

import { fetchHasReaction, writeReaction } from '@/services/comments/reactionDocuments';
import { isNetworkError } from '@/services/firebase/errors';
import { findCachedPost } from '@/services/posts/postCache';

import { setRecord } from '../core/recordStore';
import type { StoreContext } from '../core/storeContext';
import { writeUnderPost } from '../posts/postAccess';
import type { PostStore } from '../posts/postStore';

export interface ReactionStore {
  /**
   * The user's latest choices by post id. Screens apply them over `post.reactionUserIds`, which the
   * server updates only some time after a write, so a count never jumps back.
   */
  choices: StoreApi<Records<ReactionChoices>>;
  /** Applies at once. Rejects, after rolling back, when the last choice could not be stored. */
  toggleReaction(post: Pick<Post, 'id' | 'reactionUserIds'>, type: ReactionType): Promise<void>;
  /** Like `toggleReaction`, but it leaves a reaction that the user already has. */
  addReaction(postId: string, type: ReactionType): Promise<void>;
  /**
   * For a post that disagrees with a settled choice: either it lags, or another device has changed
   * the reaction. Reads the user's reaction, and in the second case drops the choice.
   */
  verifyChoice(postId: string, type: ReactionType): Promise<void>;
}

export function createReactionStore(context: StoreContext, posts: PostStore): ReactionStore {
  const { userId } = context;
  const choices = createStore<Records<ReactionChoices>>(() => createRecords());
  const sendingIds = new Set<string>();

  function getChoice(postId: string, type: ReactionType): boolean | undefined {
    return choices.getState()[postId]?.[type];
  }

  function setChoice(postId: string, type: ReactionType, isSelected: boolean | undefined): void {
    setRecord(choices, postId, { ...choices.getState()[postId], [type]: isSelected });
  }

  function cacheChoices(postId: string, storedChoices: ReactionChoices): void {
    posts.updateCachedPost(postId, (post) => ({
      ...post,
      reactionUserIds: applyReactionChoices(post.reactionUserIds, userId, storedChoices),
    }));
  }

  /** Writes the choice, and again if it changed while the request was in flight. */
  async function sendChoice(postId: string, type: ReactionType): Promise<void> {
    const isSelected = getChoice(postId, type) ?? false;
    try {
      await writeUnderPost(context, postId, writeReaction(context, postId, type, isSelected));
      if (context.isDisposed()) return;

      cacheChoices(postId, { [type]: isSelected });
    } catch (error) {
      if (context.isDisposed()) return;
      if (getChoice(postId, type) === isSelected) {
        setChoice(postId, type, undefined);
        throw error;
      }
    }
    if (getChoice(postId, type) !== isSelected) await sendChoice(postId, type);
  }

  async function applyChoice(
    postId: string,
    type: ReactionType,
    isSelected: boolean,
  ): Promise<void> {
    setChoice(postId, type, isSelected);
    const sendingId = createCompositeId(postId, type);
    if (sendingIds.has(sendingId)) return;
    sendingIds.add(sendingId);
    try {
      await sendChoice(postId, type);
    } finally {
      sendingIds.delete(sendingId);
    }
  }

  return {
    choices,
    async verifyChoice(postId, type) {
      if (sendingIds.has(createCompositeId(postId, type))) return;
      const checkedChoices = choices.getState()[postId];
      try {
        const isStored = await fetchHasReaction(context, postId, type);
        const isCurrent = choices.getState()[postId] === checkedChoices;
        if (isCurrent && isStored !== checkedChoices?.[type]) setChoice(postId, type, undefined);
      } catch (error) {
        if (!isNetworkError(error) && !context.isDisposed())
          context.dependencies.errorReporter.reportError(error);
      }
    },

    toggleReaction({ id: postId, reactionUserIds }, type) {
      const wasSelected = getChoice(postId, type) ?? reactionUserIds[type].includes(userId);
      return applyChoice(postId, type, !wasSelected);
    },

    async addReaction(postId, type) {
      const reactorIds = findCachedPost(context.queryClient, postId)?.reactionUserIds[type];
      const wasSelected = getChoice(postId, type) ?? reactorIds?.includes(userId);
      if (!wasSelected) await applyChoice(postId, type, true);
    },
  };
}
