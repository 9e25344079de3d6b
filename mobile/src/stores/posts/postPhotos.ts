import { COLLECTIONS } from '@streamside/domain/collections';
import type { PostContent } from '@streamside/domain/posts/post';

import { discardStagedPath } from '@/services/photos/photoFiles';

import type { PostWrite } from './postWrites';
import type { StoreContext } from '../core/storeContext';
import type { WriteQueue } from '../core/writeQueue';

/**
 * Deletes the files of photos that were removed or replaced in a composer. It runs at the start of
 * a session, the one moment when no open composer or upload can still need them.
 */
export async function discardUnusedStagedPhotos(
  context: StoreContext,
  queue: WriteQueue<PostWrite>,
  unsavedContents: PostContent[],
): Promise<void> {
  const queuedContents = Object.values(queue.state.getState()).flatMap(
    ({ payload }) => payload.fields ?? [],
  );
  const hasPhotos = [...queuedContents, ...unsavedContents].some(({ photos }) => photos.length > 0);
  if (!hasPhotos) await discardStagedPath(context, COLLECTIONS.posts);
}
