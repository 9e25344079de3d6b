import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Post } from '@streamside/domain/posts/post';
import { hasWrittenContent } from '@streamside/domain/posts/postContent';

import type { Composer } from '@/stores/posts/composerStore';

import { getComposerRoute } from './composerRoute';
import { useOwnPosts } from './useOwnPosts';
import { useSession } from '../core/appContexts';
import { useAppNavigation } from '../core/useAppNavigation';

interface DraftPrompt {
  isOpen: boolean;
  drafts: Post[];
  resumeDraft(draft: Post): void;

  dismiss(): void;
}

/** Offers the user's drafts, from any of their devices, until they start to write. */
export function useDraftPrompt(composer: Composer): DraftPrompt {
  const { posts } = useSession();
  const [isDismissed, setIsDismissed] = useState(false);
  const kind = useStore(composer.state, ({ content }) => content.kind);
  const navigation = useAppNavigation();
  // A reminder can open a second composer. If it resumed the first one's draft, the first would
  // later overwrite that draft with older text.
  const [isSecondComposer] = useState(
    () =>
      navigation.getState().routes.filter(({ name }) => name === getComposerRoute(kind)).length > 1,
  );
  const isUntouched = useStore(
    composer.state,
    ({ content, hasChanges }) => !hasChanges && !hasWrittenContent(content),
  );
  const drafts = useOwnPosts((ownPosts) => ownPosts.drafts).filter(
    (draft) => draft.kind === kind && hasWrittenContent(draft),
  );

  useEffect(() => void posts.mirror.syncRecords(), [posts]);

  return {
    isOpen: isUntouched && !isDismissed && !isSecondComposer && drafts.length > 0,
    drafts,
    resumeDraft: composer.resumeDraft,
    dismiss: () => setIsDismissed(true),
  };
}
