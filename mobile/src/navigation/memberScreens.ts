import { DeleteAccountScreen } from '@/screens/accounts/DeleteAccountScreen';
import { PolicyScreen } from '@/screens/accounts/PolicyScreen';
import { DayDetailScreen } from '@/screens/activity/DayDetailScreen';
import { LinkEmailCodeScreen } from '@/screens/auth/LinkEmailCodeScreen';
import { LinkEmailScreen } from '@/screens/auth/LinkEmailScreen';
import { MeditationComposerScreen } from '@/screens/composer/MeditationComposerScreen';
import { NewMessageScreen } from '@/screens/conversations/NewMessageScreen';
import { ThreadScreen } from '@/screens/conversations/ThreadScreen';
import { ExportScreen } from '@/screens/export/ExportScreen';
import { GroupDetailScreen } from '@/screens/groups/GroupDetailScreen';
import { GroupFormScreen } from '@/screens/groups/GroupFormScreen';
import { GroupSearchScreen } from '@/screens/groups/GroupSearchScreen';
import { JoinGroupScreen } from '@/screens/groups/JoinGroupScreen';
import { AnswerPrayerScreen } from '@/screens/lifePosts/AnswerPrayerScreen';
import { LifeComposerScreen } from '@/screens/lifePosts/LifeComposerScreen';
import { BlockedUsersScreen } from '@/screens/moderation/BlockedUsersScreen';
import { GroupReportsScreen } from '@/screens/moderation/GroupReportsScreen';
import { ReportScreen } from '@/screens/moderation/ReportScreen';
import { NoteEditorScreen } from '@/screens/notes/NoteEditorScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import { PostDetailScreen } from '@/screens/posts/PostDetailScreen';
import { EditProfileScreen } from '@/screens/profiles/EditProfileScreen';
import { ProfileScreen } from '@/screens/profiles/ProfileScreen';
import { PassageReaderScreen } from '@/screens/scripture/PassageReaderScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import type { ScreenMap } from './screenMap';
import { TabNavigator } from './TabNavigator';

export const MEMBER_SCREENS: ScreenMap = {
  Tabs: TabNavigator,
  AnswerPrayer: AnswerPrayerScreen,
  BlockedUsers: BlockedUsersScreen,
  DayDetail: DayDetailScreen,
  DeleteAccount: DeleteAccountScreen,
  EditProfile: EditProfileScreen,
  Export: ExportScreen,
  GroupDetail: GroupDetailScreen,
  GroupForm: GroupFormScreen,
  GroupReports: GroupReportsScreen,
  GroupSearch: GroupSearchScreen,
  JoinGroup: JoinGroupScreen,
  LifeComposer: LifeComposerScreen,
  LinkEmail: LinkEmailScreen,
  LinkEmailCode: LinkEmailCodeScreen,
  MeditationComposer: MeditationComposerScreen,
  NewMessage: NewMessageScreen,
  NoteEditor: NoteEditorScreen,
  Notifications: NotificationsScreen,
  PassageReader: PassageReaderScreen,
  Policy: PolicyScreen,
  PostDetail: PostDetailScreen,
  Profile: ProfileScreen,
  Report: ReportScreen,
  Settings: SettingsScreen,
  Thread: ThreadScreen,
};
