import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AnnotatedPost } from '@streamside/domain/journal/journalSearch';
import type { Photo } from '@streamside/domain/photos/photo';
import { getPostTexts, getPostTopic } from '@streamside/domain/posts/postContent';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';
import { createExcerpt, hasMatch } from '@streamside/domain/search/excerpt';
import type { SearchQuery } from '@streamside/domain/search/searchQuery';

import { RADIUS, SPACING } from '@/constants/layout';
import { getSerifFont } from '@/constants/typography';
import { useTheme } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useAudienceSummary } from '@/hooks/posts/useAudienceLabel';
import { useQueuedState } from '@/hooks/posts/useOwnPosts';

import { DateColumn } from './DateColumn';
import { EntryRow } from './EntryRow';
import { HighlightedPassage, HighlightedText } from './HighlightedText';
import { PhotoLayer } from '../photos/PhotoImage';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { IconCaption } from '../ui/IconCaption';

const THUMBNAIL_SIZE = 68;

interface JournalRowProps {
  post: AnnotatedPost;
  query?: SearchQuery | null;
}

/** The passage or the topic, and who can read the post. */
function PostLabels({ post, query = null }: JournalRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const { label: audienceLabel } = useAudienceSummary(post.targetGroupIds);
  const topic = getPostTopic(post);
  const subjectStyle = { color: topic === 'meditation' ? colors.accent : tints[topic].foreground };
  return (
    <View style={useStyles().labels}>
      <AppText variant="caption" weight="semibold" style={subjectStyle}>
        {post.passageRef ? (
          <HighlightedPassage passageRef={post.passageRef} query={query} />
        ) : (
          t(`posts.topics.${topic}`)
        )}
      </AppText>
      <IconCaption icon={isPrivatePost(post) ? 'lock-closed' : 'people'} text={audienceLabel} />
      {post.answeredAt !== null && (
        <Badge label={t('journal.answered')} icon="checkmark-circle" tint={tints.grace} />
      )}
    </View>
  );
}

/** The rhema in the serif, above the start of the rest or the part that matches `query`. */
function PostExcerpts({ post, query = null }: JournalRowProps): ReactElement {
  const styles = useStyles();
  const rhema = createExcerpt(post.rhema, query);
  const otherTexts = [...getPostTexts({ ...post, rhema: '' }), post.answerNote].filter(Boolean);
  const excerpt = createExcerpt(otherTexts.join(' '), query);
  const rhemaStyle = { fontFamily: getSerifFont(rhema) };
  const matchingNote = query && post.followUpNotes?.find((note) => hasMatch(note, query));
  return (
    <>
      {rhema !== '' && (
        <AppText variant="scripture" numberOfLines={2} style={[styles.rhema, rhemaStyle]}>
          <HighlightedText text={rhema} query={query} />
        </AppText>
      )}
      {excerpt !== '' && (
        <AppText
          variant={rhema ? 'secondary' : 'body'}
          color={rhema ? 'textSecondary' : 'text'}
          numberOfLines={rhema ? 2 : 3}
        >
          <HighlightedText text={excerpt} query={query} />
        </AppText>
      )}
      {matchingNote && (
        <AppText variant="secondary" numberOfLines={2} style={styles.note}>
          <HighlightedText text={createExcerpt(matchingNote, query)} query={query} />
        </AppText>
      )}
    </>
  );
}

function Thumbnail({ photo, photoCount }: { photo: Photo; photoCount: number }): ReactElement {
  const styles = useStyles();
  const label = useTranslation().t('photos.count', { count: photoCount });
  return (
    <View collapsable={false} role="img" aria-label={label} style={styles.thumbnail}>
      <PhotoLayer
        photo={photo}
        variant="thumbnail"
        renderFallback={() => <Icon name="image-outline" color="textSecondary" />}
      />
    </View>
  );
}

export const JournalRow = memo(function JournalRow({ post, query }: JournalRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const queuedState = useQueuedState(post.id);
  return (
    <EntryRow
      tile={<DateColumn localDate={post.localDate} />}
      trailing={
        post.photos[0] && <Thumbnail photo={post.photos[0]} photoCount={post.photos.length} />
      }
      onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
    >
      <PostLabels post={post} query={query} />
      <PostExcerpts post={post} query={query} />
      {queuedState && <IconCaption icon="time-outline" text={t(`posts.queued.${queuedState}`)} />}
    </EntryRow>
  );
});

const useStyles = createThemedStyles(({ colors, textScale }) => ({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingBottom: 2,
  },
  rhema: { lineHeight: Math.round(26 * textScale) },
  note: {
    marginTop: SPACING.xs,
    paddingLeft: SPACING.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.accent,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surface,
  },
}));
