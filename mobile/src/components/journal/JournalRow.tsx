import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseLocalDate } from '@streamside/domain/dates/localDate';
import { getSearchableTexts } from '@streamside/domain/journal/journalPosts';
import type { Post } from '@streamside/domain/posts/post';
import { getPostTopic } from '@streamside/domain/posts/postContent';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';
import { createExcerpt } from '@streamside/domain/search/excerpt';
import type { SearchQuery } from '@streamside/domain/search/searchQuery';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useAudienceLabel } from '@/hooks/posts/useAudienceLabel';
import { useQueuedState } from '@/hooks/posts/useOwnPosts';
import { formatDate, formatShortDate } from '@/i18n/dateText';

import { EntryRow } from './EntryRow';
import { HighlightedPassage, HighlightedText } from './HighlightedText';
import { TopicTile } from '../posts/TopicTile';
import { AppText, Caption } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { IconCaption } from '../ui/IconCaption';

interface JournalRowProps {
  post: Post;
  query?: SearchQuery | null;
  /** For a list with no month headings. */
  hasMonth?: boolean;
}

function PostDetails({ post }: { post: Post }): ReactElement | null {
  const { t } = useTranslation();
  const audienceLabel = useAudienceLabel(post.targetGroupIds);
  const queuedState = useQueuedState(post.id);
  const count = post.photos.length;
  if (isPrivatePost(post) && count === 0 && !queuedState) return null;
  return (
    <View style={styles.details}>
      {!isPrivatePost(post) && <IconCaption icon="people" color="accent" text={audienceLabel} />}
      {count > 0 && <IconCaption icon="image-outline" text={t('photos.count', { count })} />}
      {queuedState && <IconCaption icon="time-outline" text={t(`posts.queued.${queuedState}`)} />}
    </View>
  );
}

export const JournalRow = memo(function JournalRow({
  post,
  query = null,
  hasMonth = false,
}: JournalRowProps): ReactElement {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const navigation = useAppNavigation();
  const topic = getPostTopic(post);
  const date = parseLocalDate(post.localDate);
  const excerpt = createExcerpt(getSearchableTexts(post).join(' · '), query);

  return (
    <EntryRow
      tile={<TopicTile topic={topic} />}
      onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="label">
            {post.passageRef ? (
              <HighlightedPassage passageRef={post.passageRef} query={query} />
            ) : (
              t(`posts.topics.${topic}`)
            )}
          </AppText>
          {post.answeredAt !== null && (
            <Badge label={t('journal.answered')} icon="checkmark-circle" tint={tints.grace} />
          )}
        </View>
        <Caption>{hasMonth ? formatShortDate(date) : formatDate(date, 'weekdayDay')}</Caption>
      </View>
      {excerpt !== '' && (
        <AppText variant="secondary" color="textSecondary" numberOfLines={query ? 2 : 1}>
          <HighlightedText text={excerpt} query={query} />
        </AppText>
      )}
      <PostDetails post={post} />
    </EntryRow>
  );
});

const styles = StyleSheet.create({
  // On a narrow screen with large text, the date moves under the title.
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  titles: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, paddingTop: 2 },
});
