import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasWrittenContent } from '@streamside/domain/posts/postContent';

import { DraftRow } from '@/components/posts/DraftRow';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { getComposerRoute } from '@/hooks/posts/composerRoute';
import { useOwnPosts } from '@/hooks/posts/useOwnPosts';
import type { ScreenProps } from '@/types/routes';

export function DraftsScreen({ navigation }: ScreenProps<'Drafts'>): ReactElement {
  const { t } = useTranslation();
  const drafts = useOwnPosts((ownPosts) => ownPosts.drafts).filter(hasWrittenContent);

  return (
    <Screen>
      <StackHeader title={t('entry.drafts.title')} />
      <OfflineBanner />
      <List
        data={drafts}
        keyExtractor={({ id }) => id}
        renderItem={({ item: draft }) => (
          <DraftRow
            draft={draft}
            onPress={() => navigation.navigate(getComposerRoute(draft.kind), { postId: draft.id })}
          />
        )}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState
            title={t('entry.drafts.empty')}
            message={t('entry.drafts.emptyMessage')}
            actions={[
              { label: t('common.goBack'), variant: 'outline', onPress: navigation.goBack },
            ]}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xl },
});
