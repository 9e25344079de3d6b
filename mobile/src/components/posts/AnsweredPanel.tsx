import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Post } from '@streamside/domain/posts/post';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { formatShortDate } from '@/i18n/dateText';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { LinkedText } from '../ui/LinkedText';

interface AnsweredPanelProps {
  post: Post;
  /** Shows the whole note, where a feed row shows its start. */
  isExpanded?: boolean;
}

export function AnsweredPanel({
  post,
  isExpanded = false,
}: AnsweredPanelProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = useTheme().tints.grace.foreground;
  if (post.answeredAt === null) return null;

  return (
    <View style={[styles.panel, !isExpanded && styles.inRow]}>
      <View style={styles.header}>
        <Icon name="checkmark-circle" size={16} tintColor={color} />
        <AppText variant="secondary" weight="semibold" style={[styles.title, { color }]}>
          {t('lifePosts.answeredOn', { date: formatShortDate(post.answeredAt) })}
        </AppText>
      </View>
      {post.answerNote !== '' &&
        (isExpanded ? (
          <LinkedText text={post.answerNote} selectable />
        ) : (
          <AppText variant="secondary" numberOfLines={2}>
            {post.answerNote}
          </AppText>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  panel: {
    gap: 2,
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: tints.grace.background,
  },
  inRow: { marginTop: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
}));
