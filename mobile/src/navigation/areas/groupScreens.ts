import { GroupDetailScreen } from '@/screens/groups/GroupDetailScreen';
import { GroupFormScreen } from '@/screens/groups/GroupFormScreen';
import { JoinGroupScreen } from '@/screens/groups/JoinGroupScreen';

import type { ScreenMap } from '../screenMap';

export const GROUP_SCREENS: ScreenMap = {
  GroupForm: GroupFormScreen,
  JoinGroup: JoinGroupScreen,
  GroupDetail: GroupDetailScreen,
};
