import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { PostBody } from '@/components/posts/PostBody';
import { IconButton } from '@/components/ui/IconButton';
import { PendingState, UnavailableState } from '@/components/ui/LoadStates';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { SCREEN_GUTTER } from '@/constants/layout';
import { usePost } from '@/hooks/posts/usePost';
import { usePostMenu } from '@/hooks/posts/usePostMenu';
import type { ScreenProps } from '@/types/routes';

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>): ReactElement {
  const { t } = useTranslation();
  const { post, error, retry } = usePost(route.params.postId);
  const openPostMenu = usePostMenu();

  return (
    <Screen>
      <StackHeader
        title={post ? t(`posts.kinds.${post.kind}`) : undefined}
        trailing={
          post && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common.more')}
              onPress={() => openPostMenu(post)}
            />
          )
        }
      />
      <OfflineBanner />
      {post === undefined && (
        <PendingState
          error={error}
          onRetry={retry}
          skeleton={<Skeleton shape="post" count={1} />}
        />
      )}
      {post === null && (
        <UnavailableState
          title={t('posts.unavailable.title')}
          message={t('posts.unavailable.message')}
        />
      )}
      {post && (
        <ScrollView contentContainerStyle={styles.content}>
          <PostBody post={post} />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER },
});
