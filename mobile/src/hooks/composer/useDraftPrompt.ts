import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Post } from '@streamside/domain/posts/post';
import { hasWrittenContent } from '@streamside/domain/posts/postContent';

import type { Composer } from '@/stores/composer/composerStore';
import { requestConfirmation } from '@/stores/overlayStore';

import { useSession } from '../core/appContexts';
import { useOwnPosts } from '../posts/useOwnPosts';

interface DraftPrompt {
  isOpen: boolean;
  drafts: Post[];
  resumeDraft(draft: Post): void;
  confirmDiscard(draft: Post): Promise<void>;
  dismiss(): void;
}

/** Offers the user's drafts, from any of their phones, until they start to write. */
export function useDraftPrompt(composer: Composer): DraftPrompt {
  const { t } = useTranslation();
  const { posts } = useSession();
  const [isDismissed, setIsDismissed] = useState(false);
  const kind = useStore(composer.state, ({ content }) => content.kind);
  const isUntouched = useStore(
    composer.state,
    ({ content, hasChanges }) => !hasChanges && !hasWrittenContent(content),
  );
  const drafts = useOwnPosts((ownPosts) => ownPosts.drafts).filter(
    (draft) => draft.kind === kind && hasWrittenContent(draft),
  );

  useEffect(() => void posts.mirror.syncRecords(), [posts]);

  return {
    isOpen: isUntouched && !isDismissed && drafts.length > 0,
    drafts,
    resumeDraft: composer.resumeDraft,
    dismiss: () => setIsDismissed(true),
    async confirmDiscard(draft) {
      const isConfirmed = await requestConfirmation({
        title: t('composer.drafts.discardTitle'),
        message: t('composer.drafts.discardMessage'),
        confirmLabel: t('common.discard'),
        isDestructive: true,
      });
      if (isConfirmed) posts.deletePost(draft);
    },
  };
}
