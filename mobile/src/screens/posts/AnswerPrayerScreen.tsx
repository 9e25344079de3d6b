import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerForm } from '@/components/posts/AnswerForm';
import { UnavailableState } from '@/components/ui/LoadStates';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { usePost } from '@/hooks/posts/usePost';
import type { ScreenProps } from '@/types/routes';

export function AnswerPrayerScreen({ route }: ScreenProps<'AnswerPrayer'>): ReactElement {
  const { t } = useTranslation();
  // Post Detail opens this screen, so the post is already cached.
  const { post } = usePost(route.params.postId);
  if (post?.category === 'prayer') return <AnswerForm post={post} />;
  return (
    <Screen>
      <StackHeader />
      <UnavailableState
        title={t('posts.unavailable.title')}
        message={t('posts.unavailable.message')}
      />
    </Screen>
  );
}
