import { useTranslation } from 'react-i18next';

import type { Post } from '@streamside/domain/posts/post';

import { showMenu } from '@/stores/overlayStore';

import { useSession } from '../core/appContexts';
import { useAppNavigation } from '../core/useAppNavigation';

/** Returns a function that opens the menu in which the author updates, answers or archives `request`. */
export function useRequestStatusMenu(request: Post): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { posts } = useSession();
  const postId = request.id;
  return () =>
    showMenu({
      title: t('prayers.news.title'),
      actions: [
        {
          label: t('prayers.news.update'),
          description: t('prayers.news.updateDescription'),
          icon: 'chatbubble-outline',
          onPress: () => navigation.navigate('PostDetail', { postId, isCommenting: true }),
        },
        {
          label: t('lifePosts.markAnswered'),
          icon: 'checkmark-circle-outline',
          onPress: () => navigation.navigate('AnswerPrayer', { postId }),
        },
        {
          label: t('prayers.news.archive'),
          description: t('prayers.news.archiveDescription'),
          icon: 'archive-outline',
          onPress: () => posts.editPost(request, { isArchived: true }),
        },
      ],
    });
}
