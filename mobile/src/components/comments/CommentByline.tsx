import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Comment } from '@streamside/domain/comments/comment';

import { SPACING } from '@/constants/layout';
import { useRelativeTime } from '@/hooks/core/useClock';
import { useDisplayName } from '@/hooks/profiles/useProfile';
import { formatDate } from '@/i18n/dateText';

import { ProfileLink } from '../profiles/ProfileLink';
import { AppText, Caption } from '../ui/AppText';

interface CommentBylineProps {
  comment: Comment;
  isByPostAuthor: boolean;
  /** A follow-up note is headed by its date in place of a name. */
  isNote: boolean;
}

const NAME_HIT_SLOP = { top: SPACING.md, bottom: SPACING.md };

export function CommentByline({
  comment,
  isByPostAuthor,
  isNote,
}: CommentBylineProps): ReactElement {
  const { t } = useTranslation();
  const name = useDisplayName(comment.authorId);
  const { createdAt, editedAt } = comment;
  const relativeTime = useRelativeTime(createdAt);
  const time = isNote ? formatDate(createdAt, 'time') : relativeTime;
  const details = [
    isByPostAuthor && !isNote && t('comments.author'),
    time,
    editedAt !== null && t('comments.edited'),
  ];

  return (
    <View style={styles.byline}>
      {isNote ? (
        <AppText variant="secondary" weight="semibold" color="accent">
          {formatDate(createdAt, 'fullDate')}
        </AppText>
      ) : (
        <ProfileLink userId={comment.authorId} hitSlop={NAME_HIT_SLOP} style={styles.name}>
          <AppText variant="secondary" weight="semibold" numberOfLines={1}>
            {name}
          </AppText>
        </ProfileLink>
      )}
      <Caption>{details.filter(Boolean).join(' · ')}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { maxWidth: '100%' },
});
