import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isOriginalMeditation } from '@streamside/domain/posts/postContent';

import { UnsentCommentNotice } from '@/components/comments/UnsentCommentNotice';
import { NewPostPage } from '@/components/posts/NewPostPage';
import { UnavailablePostPage } from '@/components/posts/UnavailablePostPage';
import { PendingState } from '@/components/ui/LoadStates';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PagerHeader } from '@/components/ui/PagerHeader';
import { PagerMessage } from '@/components/ui/PagerMessage';
import { KeyboardScreen } from '@/components/ui/Screen';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { usePageSequence, type PageSequence } from '@/hooks/core/usePageSequence';
import { useNewPosts } from '@/hooks/posts/useNewPosts';
import { useOwnPosts } from '@/hooks/posts/useOwnPosts';
import { usePost } from '@/hooks/posts/usePost';
import { usePassageActions } from '@/hooks/schedules/usePassageActions';
import { useTodayPassage } from '@/hooks/scripture/useTodayPassage';

function PostPage({ postId, pages }: { postId: string; pages: PageSequence }): ReactElement {
  const { status, post, error, retry } = usePost(postId);
  if (post) return <NewPostPage post={post} pages={pages} />;
  if (status !== 'loading') {
    return (
      <>
        <UnavailablePostPage pages={pages} />
        <UnsentCommentNotice postId={postId} />
      </>
    );
  }
  return <PendingState error={error} onRetry={retry} shape="post" count={1} />;
}

function ClosingPage({ pages }: { pages: PageSequence }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { today, passage } = useTodayPassage();
  const { openComposer } = usePassageActions(passage?.passageRefs ?? []);
  const hasWritten = useOwnPosts(({ publishedPosts }) =>
    publishedPosts.some((post) => post.localDate === today && isOriginalMeditation(post)),
  );
  const done = { label: t('common.done'), onPress: navigation.goBack };
  const write = { label: t('newSharing.closing.write'), onPress: openComposer };
  return (
    <PagerMessage
      pages={pages}
      title={t('newSharing.closing.title')}
      message={t(hasWritten ? 'newSharing.closing.message' : 'newSharing.closing.invitation')}
      actions={hasWritten ? [done] : [write, done]}
    />
  );
}

/** The posts that the user has not seen, oldest first, one to a page. */
export function NewSharingScreen(): ReactElement {
  const { t } = useTranslation();
  const { posts, isLoaded, error, retry } = useNewPosts();
  const pages = usePageSequence(posts.map(({ id }) => id));
  const { currentId, pageIndex, pageCount } = pages;

  function renderPage(): ReactElement {
    if (currentId) return <PostPage postId={currentId} pages={pages} />;
    if (isLoaded) return <ClosingPage pages={pages} />;
    return <PendingState error={error} onRetry={retry} shape="post" count={1} />;
  }

  return (
    <KeyboardScreen>
      <PagerHeader
        pages={pages}
        title={
          currentId
            ? t('newSharing.position', { position: pageIndex + 1, total: pageCount })
            : t('newSharing.title')
        }
      />
      <OfflineBanner />
      {renderPage()}
    </KeyboardScreen>
  );
}
