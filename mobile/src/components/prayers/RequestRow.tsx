import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Post } from '@streamside/domain/posts/post';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';
import { isOpenRequest, isRecentRequest } from '@streamside/domain/prayers/prayerRequests';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useSession } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useRelativeTime } from '@/hooks/core/useClock';
import { useAudienceLabel } from '@/hooks/posts/useAudienceLabel';
import { useQueuedState } from '@/hooks/posts/useOwnPosts';
import { usePostRestriction } from '@/hooks/posts/usePostRestriction';
import { useIsPrayedToday } from '@/hooks/prayers/useRequests';
import { useRequestStatusMenu } from '@/hooks/prayers/useRequestStatusMenu';
import { useDisplayName } from '@/hooks/profiles/useProfile';

import { LatestUpdate } from './LatestUpdate';
import { ReactionBar } from '../comments/ReactionBar';
import { PostPhotoPreview } from '../photos/PostPhotoPreview';
import { AnsweredPanel } from '../posts/AnsweredPanel';
import { UserAvatar } from '../profiles/UserAvatar';
import { AppText, Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconCaption } from '../ui/IconCaption';
import { Touchable } from '../ui/Touchable';

export function RequestRow({ request }: { request: Post }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isOwn = request.authorId === useSession().userId;
  const authorName = useDisplayName(request.authorId);
  const audience = useAudienceLabel(request.targetGroupIds);
  const time = useRelativeTime(request.publishedAt ?? request.createdAt);
  const queuedState = useQueuedState(request.id);
  const openStatusMenu = useRequestStatusMenu(request);
  const isOpen = isOpenRequest(request);
  const isPrayed = useIsPrayedToday()(request);
  const isRestricted = usePostRestriction(request) !== null;
  const needsStatusPrompt = isOwn && isOpen && !isRestricted && !isRecentRequest(request);
  const isShared = request.publishedAt !== null && !isPrivatePost(request);

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <View style={styles.byline}>
          <UserAvatar userId={request.authorId} size={32} />
          <View style={styles.names}>
            <AppText variant="secondary" weight="semibold" numberOfLines={1} style={styles.text}>
              {isOwn ? audience : authorName}
            </AppText>
            <Caption style={styles.text}>
              {queuedState ? t(`posts.queued.${queuedState}`) : time}
            </Caption>
          </View>
        </View>
        {needsStatusPrompt ? (
          <Button
            label={t('prayers.news.title')}
            variant="outline"
            size="small"
            onPress={openStatusMenu}
          />
        ) : (
          isOpen && isShared && <ReactionBar post={request} size="small" types={['praying']} />
        )}
      </View>
      <Touchable
        onPress={() => navigation.navigate('PostDetail', { postId: request.id })}
        style={styles.content}
      >
        {request.body === '' ? (
          <PostPhotoPreview post={request} />
        ) : (
          <AppText numberOfLines={3}>{request.body}</AppText>
        )}
        {isOpen && <LatestUpdate request={request} numberOfLines={2} />}
        <AnsweredPanel post={request} />
        {isOpen && isPrayed && <IconCaption icon="checkmark" text={t('prayers.prayedToday')} />}
        {request.isArchived && request.answeredAt === null && (
          <IconCaption icon="archive-outline" text={t('prayers.archived')} />
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    marginHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  byline: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  names: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  text: { flexShrink: 1 },
  content: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
}));
