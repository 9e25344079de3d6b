import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isPersonalSpaceId } from '@streamside/domain/groups/group';

import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useSharedGroups } from '@/hooks/groups/useMyGroups';

import { EmptyState } from '../ui/EmptyState';

/** For the All feed, or for the feed of `groupId`. */
export function FeedEmptyState({ groupId }: { groupId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasGroups = (useSharedGroups() ?? []).length > 0;

  if (!groupId && !hasGroups) {
    return (
      <EmptyState
        title={t('feed.noGroups.title')}
        message={t('feed.noGroups.message')}
        actions={[
          { label: t('feed.noGroups.join'), onPress: () => navigation.navigate('JoinGroup') },
          { label: t('feed.noGroups.create'), onPress: () => navigation.navigate('GroupForm') },
        ]}
      />
    );
  }
  const state = groupId && isPersonalSpaceId(groupId) ? 'noPrivatePosts' : 'noPosts';
  return (
    <EmptyState
      title={t(`feed.${state}.title`)}
      message={t(`feed.${state}.message`)}
      actions={[
        {
          label: t('feed.noPosts.action'),
          onPress: () => navigation.navigate('MeditationComposer', { targetGroupId: groupId }),
        },
      ]}
    />
  );
}
