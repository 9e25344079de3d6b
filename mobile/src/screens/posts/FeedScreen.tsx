import { memo, type ReactElement } from 'react';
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

// These parts do not depend on the filter, so a change of feed renders only the tabs and the rows.

const FeedHeader = memo(function FeedHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabHeader title={t('common.tabs.Feed')}>
      <OpenReaderButton />
      <NotificationBell />
      <MyProfileButton />
    </TabHeader>
  );
});

const FeedCards = memo(function FeedCards({ groupId }: { groupId?: string }): ReactElement {
  return (
    <>
      <DailyPassageCard targetGroupId={groupId} />
      <PrayerPrompt />
    </>
  );
});

const FeedWriteButton = memo(WriteButton);

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const { filter, group, selectTab } = useFeedTabs();

  return (
    <Screen isTab>
      <FeedHeader />
      <FeedList
        filter={filter}
        header={
          <>
            <FeedCards groupId={group?.id} />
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
      <FeedWriteButton targetGroupId={group?.id} />
    </Screen>
  );
}
