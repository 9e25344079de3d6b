import { onlineManager } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import type { Post, PostRecord } from '@streamside/domain/posts/post';
import { getPostTexts } from '@streamside/domain/posts/postContent';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';
import type { Records } from '@streamside/domain/records';

import { i18n } from '@/i18n/i18n';
import { formatPostText } from '@/i18n/postText';
import type { OwnPosts } from '@/services/posts/ownPosts';
import { isChangeStored, type PendingChange } from '@/services/posts/pendingChanges';

import type { StoreContext } from '../core/storeContext';
import { showToast, type MenuAction } from '../overlayStore';

/** Opens the share sheet with the user's own post. Undefined for a post with no text. */
export function createShareAction(
  { dependencies }: StoreContext,
  post: Post,
): MenuAction | undefined {
  if (getPostTexts(post).length === 0) return undefined;

  function handleError(error: unknown): void {
    dependencies.errorReporter.reportError(error);
    showToast(i18n.t('errors.unknown'));
  }

  return {
    label: i18n.t('entry.shareText'),
    icon: 'share-outline',
    onPress: () => dependencies.shareSheet.shareText(formatPostText(post)).catch(handleError),
  };
}

function describeStoredChange({ type }: PendingChange, stored: PostRecord | undefined): string {
  const isPrivateEntry = type === 'post' && stored?.status === 'published' && isPrivatePost(stored);
  return i18n.t(
    isPrivateEntry ? 'posts.queued.post.storedPrivately' : `posts.queued.${type}.stored`,
  );
}

/** Says that a change waits when it is queued offline, and that it is done once the server has it. */
export function announcePendingChanges(
  context: StoreContext,
  ownPosts: StoreApi<OwnPosts>,
  storedRecords: StoreApi<Records<PostRecord>>,
): () => void {
  function createToastAction(postId: string, type: PendingChange['type']): MenuAction | undefined {
    const post = ownPosts.getState().postsById[postId];
    return post && type === 'post' ? createShareAction(context, post) : undefined;
  }

  return ownPosts.subscribe(({ pendingChanges }, { pendingChanges: previousChanges }) => {
    for (const [postId, change] of previousChanges) {
      const stored = storedRecords.getState()[postId];
      if (!pendingChanges.has(postId) && isChangeStored(change, stored)) {
        showToast(describeStoredChange(change, stored), createToastAction(postId, change.type));
      }
    }
    if (onlineManager.isOnline()) return;
    for (const [postId, { type, writeId }] of pendingChanges) {
      if (previousChanges.get(postId)?.writeId === writeId) continue;
      showToast(i18n.t(`posts.queued.${type}.waiting`), createToastAction(postId, type));
    }
  });
}
