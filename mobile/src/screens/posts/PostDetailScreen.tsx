import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isPrivatePost } from '@streamside/domain/posts/postTargets';

import { PostWithComments } from '@/components/comments/PostWithComments';
import { UnsentCommentNotice } from '@/components/comments/UnsentCommentNotice';
import { EntryPage } from '@/components/journal/EntryPage';
import { RestrictionBanner } from '@/components/moderation/RestrictionBanner';
import { IconButton } from '@/components/ui/IconButton';
import { PendingState, UnavailableState } from '@/components/ui/LoadStates';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { KeyboardScreen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { usePost } from '@/hooks/posts/usePost';
import { usePostMenu } from '@/hooks/posts/usePostMenu';
import type { ScreenProps } from '@/types/routes';

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>): ReactElement {
  const { t } = useTranslation();
  const { postId, commentId, isCommenting = false, isReview = false } = route.params;
  const { status, post, error, retry } = usePost(postId, { isReview });
  const openPostMenu = usePostMenu();

  const menuButton = post && (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('common.more')}
      onPress={() => openPostMenu(post)}
    />
  );
  const content = post && (
    <PostWithComments
      key={postId}
      post={post}
      linkedCommentId={commentId}
      isCommenting={isCommenting}
      isReview={isReview}
    />
  );

  if (post && isPrivatePost(post))
    return (
      <EntryPage post={post} menuButton={menuButton}>
        {content}
      </EntryPage>
    );
  return (
    <KeyboardScreen>
      <StackHeader title={post ? t(`posts.kinds.${post.kind}`) : undefined} trailing={menuButton} />
      <OfflineBanner />
      <RestrictionBanner />
      {status === 'hidden' && (
        <UnavailableState
          title={t('restrictions.hiddenPost.title')}
          message={t('restrictions.hiddenPost.message')}
        />
      )}
      {status === 'loading' && (
        <PendingState error={error} onRetry={retry} shape="post" count={1} />
      )}
      {status === 'unavailable' && (
        <UnavailableState
          title={t('posts.unavailable.title')}
          message={t('posts.unavailable.message')}
        />
      )}
      {(status === 'hidden' || status === 'unavailable') && <UnsentCommentNotice postId={postId} />}
      {content}
    </KeyboardScreen>
  );
}
