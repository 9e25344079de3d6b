import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Post } from '@streamside/domain/posts/post';
import { getPostTexts, getPostTopic } from '@streamside/domain/posts/postContent';

import { SIZE, SPACING } from '@/constants/layout';
import { useSession } from '@/hooks/core/appContexts';
import { useLocale } from '@/hooks/core/useLocale';
import { formatRelativeTime } from '@/i18n/dateText';
import { formatPostSubject } from '@/i18n/postText';
import { confirmDestructiveAction } from '@/stores/overlayStore';

import { Audience } from './Audience';
import { TopicTile } from './TopicTile';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

/** A draft with its audience, and a button that discards it. */
export function DraftRow({ draft, onPress }: { draft: Post; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { posts } = useSession();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction(
      t('composer.drafts.discardTitle'),
      t('composer.drafts.discardMessage'),
      t('common.discard'),
    );
    if (isConfirmed) posts.deletePost(draft);
  }

  return (
    <View>
      <ListRow
        title={`${formatPostSubject(draft, locale)} · ${formatRelativeTime(draft.createdAt)}`}
        subtitle={
          getPostTexts(draft).join(' ') || t('photos.count', { count: draft.photos.length })
        }
        leading={<TopicTile topic={getPostTopic(draft)} />}
        controls={
          <IconButton
            icon="trash-outline"
            size={20}
            color="textSecondary"
            label={t('composer.drafts.discard')}
            onPress={confirmDiscard}
          />
        }
        onPress={onPress}
      />
      <View style={styles.audience}>
        <Audience targetGroupIds={draft.targetGroupIds} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  audience: {
    marginTop: -SPACING.sm,
    paddingLeft: SIZE.tile + SPACING.md,
    paddingBottom: SPACING.md,
  },
});
