import { BlockedUsersScreen } from '@/screens/moderation/BlockedUsersScreen';
import { GroupReportsScreen } from '@/screens/moderation/GroupReportsScreen';
import { ReportScreen } from '@/screens/moderation/ReportScreen';

import type { ScreenMap } from '../screenMap';

export const MODERATION_SCREENS: ScreenMap = {
  Report: ReportScreen,
  GroupReports: GroupReportsScreen,
  BlockedUsers: BlockedUsersScreen,
};
