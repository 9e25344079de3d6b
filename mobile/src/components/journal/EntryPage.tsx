import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Post } from '@streamside/domain/posts/post';

import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useEntryPaging } from '@/hooks/journal/useEntryPaging';
import { getComposerRoute } from '@/hooks/posts/composerRoute';
import { usePendingChangeType } from '@/hooks/posts/useOwnPosts';

import { IconButton } from '../ui/IconButton';
import { OfflineBanner } from '../ui/OfflineBanner';
import { KeyboardScreen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { SwipePager } from '../ui/SwipePager';

interface EntryPageProps {
  post: Post;
  /** The button that opens the post's menu. */
  menuButton: ReactNode;
  children: ReactNode;
}

/** The frame of a private post: a page among the user's other private entries. */
export function EntryPage({ post, menuButton, children }: EntryPageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { pageIndex, onPrevious, onNext } = useEntryPaging(post.id);
  const isDeleting = usePendingChangeType(post.id) === 'delete';

  return (
    <KeyboardScreen>
      <StackHeader
        trailing={
          <>
            <IconButton
              icon="chevron-up"
              label={t('entry.next')}
              isDisabled={!onNext}
              onPress={() => onNext?.()}
            />
            <IconButton
              icon="chevron-down"
              label={t('entry.previous')}
              isDisabled={!onPrevious}
              onPress={() => onPrevious?.()}
            />
            <IconButton
              icon="create-outline"
              label={t('entry.edit')}
              isDisabled={isDeleting}
              onPress={() => navigation.navigate(getComposerRoute(post.kind), { postId: post.id })}
            />
            {menuButton}
          </>
        }
      />
      <OfflineBanner />
      <SwipePager pageIndex={pageIndex} onPrevious={onPrevious} onNext={onNext}>
        {children}
      </SwipePager>
    </KeyboardScreen>
  );
}
