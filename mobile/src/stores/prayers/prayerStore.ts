import { z } from 'zod';

import type { Post } from '@streamside/domain/posts/post';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';
import { getPrayedKey } from '@streamside/domain/posts/readState';

import { getDeviceLocalDate } from '@/platform/deviceLocale';

import type { ReactionStore } from '../comments/reactionStore';
import type { StoreContext } from '../core/storeContext';
import { createWriteQueue, type WriteQueue } from '../core/writeQueue';
import type { PostStore } from '../posts/postStore';
import type { ReadStateStore } from '../posts/readStateStore';

export interface PrayerStore {
  /** Records, for the user alone, that they prayed today, and adds their Praying reaction. */
  markAsPrayed(request: Post): void;
}

export async function createPrayerStore(
  context: StoreContext,
  posts: PostStore,
  readState: ReadStateStore,
  reactions: ReactionStore,
): Promise<PrayerStore> {
  // Unlike a tap on a reaction, this one only adds, so it can wait for a connection.
  const reactionQueue: WriteQueue<null> = await createWriteQueue(context, {
    name: 'praying-reactions',
    payloadSchema: z.null(),
    // The rules refuse a reaction to a post that the server does not have yet.
    isBlocked: ({ documentId }) =>
      posts.ownPosts.getState().pendingChanges.get(documentId)?.type === 'post',
    sendWrite: ({ documentId }) => reactions.addReaction(documentId, 'praying'),
    handleRefusal: ({ documentId }) => reactionQueue.removeWrite(documentId),
  });
  context.onDispose(posts.ownPosts.subscribe(reactionQueue.flushQueue));

  return {
    markAsPrayed(request) {
      readState.addKeys({ prayedKeys: [getPrayedKey(getDeviceLocalDate(), request.id)] });
      if (!isPrivatePost(request)) void reactionQueue.enqueueWrite(request.id, null);
    },
  };
}
