import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useIsCompactLayout } from '@/hooks/core/useTextScale';
import { useSharedGroups } from '@/hooks/groups/useMyGroups';
import { useNewPosts } from '@/hooks/posts/useNewPosts';
import type { TodaySharing } from '@/hooks/scripture/useTodaySharing';

import { NewPostsLink } from '../posts/NewPostsLink';
import { AvatarStack } from '../profiles/AvatarStack';
import { Caption } from '../ui/AppText';

function useSharingLabel({ hasWritten, sharerIds, isPartial }: TodaySharing): string | null {
  const { t } = useTranslation();
  const groups = useSharedGroups();
  if (sharerIds.length > 0) {
    const key = isPartial ? 'scripture.today.partialSharedCount' : 'scripture.today.sharedCount';
    return t(key, { count: sharerIds.length });
  }
  if (hasWritten) return t('scripture.today.written');
  if (groups?.length === 0) return t('scripture.today.startPrivately');
  return isPartial ? null : t('scripture.today.beFirst');
}

/** The link to new posts; without any, who shared a meditation today or an invitation. */
export function SharedToday({ sharing }: { sharing: TodaySharing }): ReactElement {
  const label = useSharingLabel(sharing);
  const isCompact = useIsCompactLayout();
  const newPosts = useNewPosts().posts;
  if (newPosts.length > 0) return <NewPostsLink posts={newPosts} />;
  return (
    <View style={styles.row}>
      {sharing.sharerIds.length > 0 && !isCompact && <AvatarStack userIds={sharing.sharerIds} />}
      <Caption style={styles.label}>{label}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flexShrink: 1 },
});
