import { useTranslation } from 'react-i18next';

import type { Post } from '@streamside/domain/posts/post';

import { showMenu } from '@/stores/overlayStore';

import { useAppNavigation } from '../core/useAppNavigation';
import { useSaveAnswer } from '../posts/useSaveAnswer';

/** Returns a function that asks the author what became of their open request. */
export function useNewsMenu(request: Post): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saveAnswer = useSaveAnswer(request);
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
          onPress: () => saveAnswer({ isArchived: true }),
        },
      ],
    });
}
