import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationBell } from '@/components/notifications/NotificationBell';
import { FeedEmptyState } from '@/components/posts/FeedEmptyState';
import { FeedList } from '@/components/posts/FeedList';
import { WriteButton } from '@/components/posts/WriteButton';
import { PrayerPrompt } from '@/components/prayers/PrayerPrompt';
import { FollowSuggestions } from '@/components/profiles/FollowSuggestions';
import { MyProfileButton } from '@/components/profiles/ProfileLink';
import { DailyPassageCard } from '@/components/scripture/DailyPassageCard';
import { OpenReaderButton } from '@/components/scripture/OpenReaderButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useFeedTabs } from '@/hooks/posts/useFeedTabs';

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const { filter, group, selectTab } = useFeedTabs();

  return (
    <Screen isTab>
      <TabHeader title={t('common.tabs.Feed')}>
        <OpenReaderButton />
        <NotificationBell />
        <MyProfileButton />
      </TabHeader>
      <FeedList
        filter={filter}
        header={
          <>
            <DailyPassageCard targetGroupId={group?.id} />
            <PrayerPrompt />
            <UnderlineTabs
              tabs={[
                { key: 'all', label: t('feed.all') },
                { key: 'following', label: t('feed.following') },
                {
                  key: 'group',
                  label: group?.name ?? t('feed.group'),
                  trailingIcon: 'chevron-down',
                },
              ]}
              selectedKey={filter.type}
              onSelect={selectTab}
            />
          </>
        }
        emptyState={
          filter.type === 'following' ? (
            <FollowSuggestions />
          ) : (
            <FeedEmptyState groupId={group?.id} />
          )
        }
      />
      <WriteButton targetGroupId={group?.id} />
    </Screen>
  );
}
