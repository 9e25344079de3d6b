import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { groupMeditationsByBook } from '@streamside/domain/activity/review';
import { getBookTitle } from '@streamside/domain/scripture/books';
import { createChapterPassage, toPassageRef } from '@streamside/domain/scripture/passage';

import { PostEntryList } from '@/components/journal/PostEntryList';
import { Caption } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useLocale } from '@/hooks/core/useLocale';
import { useOwnPosts } from '@/hooks/posts/useOwnPosts';
import type { ScreenProps } from '@/types/routes';

export function BookEntriesScreen({ navigation, route }: ScreenProps<'BookEntries'>): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { bookId } = route.params;
  const book = getBookTitle(bookId, locale);
  const ownPosts = useOwnPosts(({ publishedPosts }) => publishedPosts);
  const meditations = groupMeditationsByBook(ownPosts).get(bookId) ?? [];
  const passageRef = toPassageRef(createChapterPassage(bookId, 1, locale));

  return (
    <Screen>
      <StackHeader
        title={book}
        subtitle={<Caption>{t('review.meditationCount', { count: meditations.length })}</Caption>}
      />
      <OfflineBanner />
      <PostEntryList
        label={book}
        items={meditations}
        emptyState={
          <EmptyState
            title={t('review.books.empty', { book })}
            actions={[
              {
                label: t('review.books.begin'),
                onPress: () => navigation.navigate('MeditationComposer', { passageRef }),
              },
            ]}
          />
        }
      />
    </Screen>
  );
}
