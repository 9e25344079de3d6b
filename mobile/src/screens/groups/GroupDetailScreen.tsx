import { useMemo, type ReactElement } from 'react';

import { FeedEmptyState } from '@/components/feed/FeedEmptyState';
import { FeedList } from '@/components/feed/FeedList';
import { WriteButton } from '@/components/feed/WriteButton';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useGroup } from '@/hooks/groups/useMyGroups';
import type { ScreenProps } from '@/types/routes';

export function GroupDetailScreen({ route }: ScreenProps<'GroupDetail'>): ReactElement {
  const { groupId } = route.params;
  const filter = useMemo(() => ({ type: 'group' as const, groupId }), [groupId]);
  return (
    <Screen>
      <StackHeader title={useGroup(groupId)?.name} />
      <FeedList filter={filter} header={null} emptyState={<FeedEmptyState groupId={groupId} />} />
      <WriteButton targetGroupId={groupId} />
    </Screen>
  );
}
