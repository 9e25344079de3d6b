import { GroupDetailScreen } from '@/screens/groups/GroupDetailScreen';
import { GroupFormScreen } from '@/screens/groups/GroupFormScreen';
import { GroupSearchScreen } from '@/screens/groups/GroupSearchScreen';
import { JoinGroupScreen } from '@/screens/groups/JoinGroupScreen';
import { EditProfileScreen } from '@/screens/profiles/EditProfileScreen';
import { ProfileScreen } from '@/screens/profiles/ProfileScreen';

import type { ScreenMap } from '../screenMap';

export const GROUP_SCREENS: ScreenMap = {
  GroupForm: GroupFormScreen,
  JoinGroup: JoinGroupScreen,
  GroupSearch: GroupSearchScreen,
  GroupDetail: GroupDetailScreen,
  Profile: ProfileScreen,
  EditProfile: EditProfileScreen,
};
