import type { ReactElement } from 'react';

import { GroupGate } from '@/components/groups/GroupGate';
import { MeetingListForm } from '@/components/prayers/MeetingListForm';
import type { ScreenProps } from '@/types/routes';

export function MeetingListScreen({ route }: ScreenProps<'MeetingList'>): ReactElement {
  return (
    <GroupGate groupId={route.params.groupId} isModal>
      {(group) => <MeetingListForm group={group} />}
    </GroupGate>
  );
}
