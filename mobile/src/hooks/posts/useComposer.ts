import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getSharedGroupIds } from '@streamside/domain/groups/group';
import type { PostKind } from '@streamside/domain/posts/post';
import { findPublishError } from '@streamside/domain/posts/postContent';

import { playLightHaptic } from '@/platform/haptics';
import { showNotice } from '@/stores/overlayStore';
import { createComposer, type Composer } from '@/stores/posts/composerStore';
import type { ComposerParams } from '@/types/routes';

import { listEditConfirmations } from './postConfirmations';
import { useSession } from '../core/appContexts';
import { useDiscardGuard } from '../core/useDiscardGuard';
import { useFlushOnExit } from '../core/useFlushOnExit';
import { useRestriction } from '../moderation/useRestriction';

/** Creates the composer of the current screen, and saves it on backgrounding and on close. */
export function useComposer(kind: PostKind, params: ComposerParams = {}): Composer {
  const session = useSession();
  const [composer] = useState(() => createComposer(session, kind, params));
  useFlushOnExit(composer.autosave.flushSave);
  useEffect(() => composer.close, [composer]);
  const postId = useStore(composer.state, ({ version }) => version.id);
  useEffect(() => composer.watchChanges(), [composer, postId]);
  return composer;
}

/** How many images are being encoded: 0 while the picker is open, undefined when none is expected. */
export function usePendingPhotoCount(composer: Composer): number | undefined {
  const postId = useStore(composer.state, ({ version }) => version.id);
  return useStore(useSession().posts.pendingPhotos.imageCounts, (counts) => counts[postId]);
}

/** Returns the function that posts or saves the composer's content. It never waits for the network. */
export function usePublish(composer: Composer): () => Promise<void> {
  const { t } = useTranslation();
  const { suspensionReason } = useRestriction();
  const hasPendingPhotos = usePendingPhotoCount(composer) !== undefined;
  const hasUnsavedEdit = useStore(
    composer.state,
    ({ editedPost, hasChanges }) => editedPost !== null && (hasChanges || hasPendingPhotos),
  );
  const leaveScreen = useDiscardGuard(hasUnsavedEdit, composer.discardEdit);

  return async () => {
    const { content } = composer.state.getState();
    if (suspensionReason !== null && getSharedGroupIds(content.targetGroupIds).length > 0) {
      return showNotice(t('restrictions.suspension.title'), t('restrictions.suspension.posts'));
    }
    const isValid = findPublishError(content) === null;
    for (const confirmChange of isValid ? listEditConfirmations(composer) : []) {
      if (!(await confirmChange())) return;
    }
    if (!composer.publish()) return;
    playLightHaptic();
    leaveScreen();
  };
}
