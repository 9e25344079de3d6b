import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseLocalDate } from '@streamside/domain/dates/localDate';
import type { Post } from '@streamside/domain/posts/post';

import { TOPIC_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { useQueuedState } from '@/hooks/posts/useOwnPosts';
import { formatDate } from '@/i18n/dateText';
import { getDeviceLocalDate } from '@/platform/deviceLocale';

import { AppText, Caption } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { IconCaption } from '../ui/IconCaption';

/** Heads a private post with its date, where a shared one has its author. */
export function EntryHeader({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const queuedState = useQueuedState(post.id);
  const date = parseLocalDate(post.localDate);
  // In another time zone, the time of day would contradict the date.
  const hasTime = getDeviceLocalDate(post.createdAt) === post.localDate;
  const details = [
    t('journal.year', { year: date.getFullYear() }),
    hasTime && formatDate(post.createdAt, 'time'),
  ];

  return (
    <View style={styles.header}>
      <View style={styles.details}>
        <Caption>{details.filter(Boolean).join(' · ')}</Caption>
        <IconCaption icon="lock-closed" text={t('common.onlyMe')} />
      </View>
      <AppText role="heading" variant="title">
        {formatDate(date, 'longWeekdayMonthDay')}
      </AppText>
      {queuedState && <IconCaption icon="time-outline" text={t(`posts.queued.${queuedState}`)} />}
      {post.category && (
        <View style={styles.topic}>
          <Badge
            label={t(`posts.topics.${post.category}`)}
            icon={TOPIC_ICONS[post.category]}
            tint={tints[post.category]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  topic: { flexDirection: 'row', paddingTop: SPACING.sm },
});
