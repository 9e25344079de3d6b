import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Post } from '@streamside/domain/posts/post';

import { SPACING } from '@/constants/layout';
import { useReactionUserIds } from '@/hooks/comments/useReactions';
import { useRelativeTime } from '@/hooks/core/useClock';
import { useAudienceLabel } from '@/hooks/posts/useAudienceLabel';
import { useDisplayName } from '@/hooks/profiles/useProfile';

import { FadedIllustration } from './FadedIllustration';
import { LatestUpdate } from './LatestUpdate';
import { PostPhotoGallery } from '../photos/PostPhotoGallery';
import { AvatarStack } from '../profiles/AvatarStack';
import { UserAvatar } from '../profiles/UserAvatar';
import { AppText, Caption } from '../ui/AppText';

// A longer text, such as a meeting's list, is easier to read from the left edge.
const MAX_CENTERED_LENGTH = 160;

/** One request in Pray now, with its author's latest update and who else is praying. */
export function RequestPage({ request }: { request: Post }): ReactElement {
  const { t } = useTranslation();
  const name = useDisplayName(request.authorId);
  const audience = useAudienceLabel(request.targetGroupIds);
  const time = useRelativeTime(request.publishedAt ?? request.createdAt);
  const { praying } = useReactionUserIds(request);
  const { body } = request;
  const isCentered = body.length <= MAX_CENTERED_LENGTH && !body.includes('\n');

  return (
    <ScrollView contentContainerStyle={styles.page}>
      <View style={styles.content}>
        <View style={styles.author}>
          <UserAvatar userId={request.authorId} size={64} />
          <AppText role="heading" variant="subheading" isCentered style={styles.name}>
            {name}
          </AppText>
          <Caption isCentered>{`${audience} · ${time}`}</Caption>
        </View>
        {body !== '' && (
          <AppText variant="scripture" isCentered={isCentered}>
            {body}
          </AppText>
        )}
        <PostPhotoGallery post={request} />
        <LatestUpdate request={request} />
        {praying.length > 0 && (
          <View style={styles.praying}>
            <AvatarStack userIds={praying} />
            <Caption style={styles.count}>
              {t('prayers.session.prayingCount', { count: praying.length })}
            </Caption>
          </View>
        )}
      </View>
      <FadedIllustration />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xxxl,
    paddingTop: SPACING.xl,
  },
  author: { alignItems: 'center', gap: 2 },
  name: { marginTop: SPACING.sm },
  praying: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  count: { flexShrink: 1 },
});
