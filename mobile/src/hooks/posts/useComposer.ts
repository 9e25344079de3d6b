import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { PostKind } from '@streamside/domain/posts/post';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';

import { playLightHaptic } from '@/platform/haptics';
import { showToast } from '@/stores/overlayStore';
import { createComposer, type Composer } from '@/stores/posts/composerStore';
import type { ComposerParams } from '@/types/routes';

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
  return composer;
}

/** Returns the handler of the Post button. It never waits for the network. */
export function usePublish(composer: Composer): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasUnsavedEdit = useStore(
    composer.state,
    ({ editedPost, hasChanges }) => editedPost !== null && hasChanges,
  );
  const allowLeaving = useDiscardGuard(hasUnsavedEdit, composer.discardEdit);

  function getSuccessMessage(): string {
    const { content, editedPost } = composer.state.getState();
    if (editedPost) return t('composer.edited');
    if (isPrivatePost(content)) return t('composer.postedPrivately');
    return t(onlineManager.isOnline() ? 'composer.posted' : 'composer.queued');
  }

  return () => {
    if (!composer.publish()) return;
    playLightHaptic();
    showToast(getSuccessMessage());
    allowLeaving();
    navigation.goBack();
  };
}
