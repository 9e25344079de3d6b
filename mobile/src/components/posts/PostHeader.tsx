import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Post } from '@streamside/domain/posts/post';
import { getPostTopic } from '@streamside/domain/posts/postContent';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';

import { TOPIC_ICONS } from '@/constants/icons';
import { SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { useRelativeTime } from '@/hooks/core/useClock';
import { useAudienceLabel } from '@/hooks/posts/useAudienceLabel';
import { useQueuedState } from '@/hooks/posts/useOwnPosts';
import { useDisplayName } from '@/hooks/profiles/useProfile';

import { Audience } from './Audience';
import { ProfileLink } from '../profiles/ProfileLink';
import { UserAvatar } from '../profiles/UserAvatar';
import { AppText, Caption } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { NewDot } from '../ui/NewDot';

/** The author, the audience, the time or queued state, and the kind of post. */
export function PostHeader({ post, isNew = false }: { post: Post; isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const authorName = useDisplayName(post.authorId);
  const audienceLabel = useAudienceLabel(post.targetGroupIds);
  const queuedState = useQueuedState(post.id);
  const topic = getPostTopic(post);
  const time = useRelativeTime(Math.min(post.createdAt, post.publishedAt ?? Infinity));
  const status = queuedState ? t(`posts.queued.${queuedState}`) : time;
  const hasSeveralGroups = post.targetGroupIds.length > 1;
  const details = hasSeveralGroups ? status : `${audienceLabel} · ${status}`;

  return (
    <View style={styles.header}>
      <ProfileLink
        userId={post.authorId}
        aria-valuetext={isNew ? `${t('common.new')} · ${details}` : details}
        style={styles.author}
      >
        <UserAvatar userId={post.authorId} />
        <View style={styles.texts}>
          <View style={styles.details}>
            <AppText variant="label" numberOfLines={1} style={styles.name}>
              {authorName}
            </AppText>
            {isNew && <NewDot />}
          </View>
          <View style={styles.details}>
            {queuedState && <Icon name="time-outline" size={13} color="textSecondary" />}
            {isPrivatePost(post) && <Icon name="lock-closed" size={12} color="textSecondary" />}
            <Caption numberOfLines={queuedState ? undefined : 2} style={styles.texts}>
              {details}
            </Caption>
          </View>
        </View>
      </ProfileLink>
      <Badge label={t(`posts.badges.${topic}`)} icon={TOPIC_ICONS[topic]} tint={tints[topic]} />
      {hasSeveralGroups && (
        <View style={styles.audience}>
          <Audience targetGroupIds={post.targetGroupIds} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow screen with large text, the badge moves under the author.
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  author: {
    flexGrow: 1,
    flexBasis: 180,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
  audience: { width: '100%', flexDirection: 'row' },
  name: { flexShrink: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
