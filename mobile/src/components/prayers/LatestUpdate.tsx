import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Post } from '@streamside/domain/posts/post';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useRelativeTime } from '@/hooks/core/useClock';
import { useVisibleItems } from '@/hooks/moderation/useVisibility';

import { AppText, Caption } from '../ui/AppText';

interface LatestUpdateProps {
  request: Post;
  numberOfLines?: number;
}

/** The author's latest update, unless there is none or the user has reported it. */
export function LatestUpdate({ request, numberOfLines }: LatestUpdateProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { latestUpdate, authorId } = request;
  const [update] = useVisibleItems(latestUpdate ? [{ ...latestUpdate, authorId }] : [], 'authorId');
  const time = useRelativeTime(update?.createdAt ?? request.createdAt);
  if (!update) return null;
  return (
    <View style={styles.panel}>
      <Caption weight="semibold" color="accent">
        {t('prayers.update', { time })}
      </Caption>
      <AppText variant="secondary" numberOfLines={numberOfLines}>
        {update.body}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    alignSelf: 'stretch',
    gap: 2,
    marginTop: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surface,
  },
}));
