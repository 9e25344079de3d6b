import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { PostKind } from '@streamside/domain/posts/post';
import { findPublishError } from '@streamside/domain/posts/postContent';

import { playLightHaptic } from '@/platform/haptics';
import { createComposer, type Composer } from '@/stores/posts/composerStore';
import type { ComposerParams } from '@/types/routes';

import { listEditConfirmations } from './postConfirmations';
import { useSession } from '../core/appContexts';
import { useAppNavigation } from '../core/useAppNavigation';
import { useDiscardGuard } from '../core/useDiscardGuard';
import { useFlushOnExit } from '../core/useFlushOnExit';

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

/** Returns the function that posts or saves the composer's content. It never waits for the network. */
export function usePublish(composer: Composer): () => Promise<void> {
  const navigation = useAppNavigation();
  const hasUnsavedEdit = useStore(
    composer.state,
    ({ editedPost, hasChanges }) => editedPost !== null && hasChanges,
  );
  const allowLeaving = useDiscardGuard(hasUnsavedEdit, composer.discardEdit);

  return async () => {
    const isValid = findPublishError(composer.state.getState().content) === null;
    for (const confirmChange of isValid ? listEditConfirmations(composer) : []) {
      if (!(await confirmChange())) return;
    }
    if (!composer.publish()) return;
    playLightHaptic();
    allowLeaving();
    navigation.goBack();
  };
}
