import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { Post } from '@streamside/domain/posts/post';
import { getPostTopic } from '@streamside/domain/posts/postContent';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';

import { TOPIC_ICONS } from '@/constants/icons';
import { SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useRelativeTime } from '@/hooks/core/useClock';
import { useRowTranslation } from '@/hooks/core/useLocale';
import { useAudienceLabel } from '@/hooks/posts/useAudienceLabel';
import { useQueuedState } from '@/hooks/posts/useOwnPosts';
import { useProfile } from '@/hooks/profiles/useProfile';
import { formatDisplayName } from '@/i18n/profileText';

import { Audience } from './Audience';
import { Avatar } from '../profiles/UserAvatar';
import { getTextProps } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { NewDot } from '../ui/NewDot';
import { addPressedStyle } from '../ui/Touchable';

interface PostHeaderProps {
  post: Post;
  isNew?: boolean;
  hasBadge?: boolean;
}

/** The author, the audience, the time or queued state, and the kind of post. */
export function PostHeader({
  post,
  isNew = false,
  hasBadge = true,
}: PostHeaderProps): ReactElement {
  const t = useRowTranslation();
  const theme = useTheme();
  const navigation = useAppNavigation();
  const userId = post.authorId;
  const profile = useProfile(userId);
  const name = formatDisplayName(profile);
  const audienceLabel = useAudienceLabel(post.targetGroupIds);
  const queuedState = useQueuedState(post.id);
  const topic = getPostTopic(post);
  const time = useRelativeTime(
    Math.min(post.createdAt, post.publishedAt ?? Infinity),
    post.localDate,
  );
  const status = queuedState ? t(`posts.queued.${queuedState}`) : time;
  const hasSeveralGroups = post.targetGroupIds.length > 1;
  const details = hasSeveralGroups ? status : `${audienceLabel} · ${status}`;

  const icons = [queuedState && 'time-outline', isPrivatePost(post) && 'lock-closed'] as const;
  const nameText = (
    <Text {...getTextProps(theme, { variant: 'label', style: styles.name })} numberOfLines={1}>
      {name}
    </Text>
  );
  const detailText = (
    <Text
      {...getTextProps(theme, { variant: 'caption', color: 'textSecondary', style: styles.name })}
      numberOfLines={queuedState ? undefined : 2}
    >
      {details}
    </Text>
  );

  return (
    <View style={styles.header}>
      <Pressable
        role="button"
        aria-label={t('common.openProfile', { name })}
        aria-valuetext={isNew ? `${t('common.new')} · ${details}` : details}
        onPress={() => navigation.navigate('Profile', { userId })}
        style={addPressedStyle(styles.author)}
      >
        <Avatar userId={userId} profile={profile} />
        <View style={styles.texts}>
          {isNew ? (
            <View style={styles.details}>
              {nameText}
              <NewDot />
            </View>
          ) : (
            nameText
          )}
          {icons.some(Boolean) ? (
            <View style={styles.details}>
              {icons.map(
                (icon) => icon && <Icon key={icon} name={icon} size={13} color="textSecondary" />,
              )}
              {detailText}
            </View>
          ) : (
            detailText
          )}
        </View>
      </Pressable>
      {hasBadge && (
        <Badge
          label={t(`posts.badges.${topic}`)}
          icon={TOPIC_ICONS[topic]}
          tint={theme.tints[topic]}
        />
      )}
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
