import { AppLockScreen } from '@/screens/accounts/AppLockScreen';
import { DeleteAccountScreen } from '@/screens/accounts/DeleteAccountScreen';
import { LinkEmailCodeScreen, LinkEmailScreen } from '@/screens/accounts/EmailScreens';
import { PolicyScreen } from '@/screens/accounts/PolicyScreen';
import { SettingsScreen } from '@/screens/accounts/SettingsScreen';
import { BookCoverageScreen } from '@/screens/activity/BookCoverageScreen';
import { BookEntriesScreen } from '@/screens/activity/BookEntriesScreen';
import { DayDetailScreen } from '@/screens/activity/DayDetailScreen';
import { MonthReviewScreen } from '@/screens/activity/MonthReviewScreen';
import { NewMessageScreen } from '@/screens/conversations/NewMessageScreen';
import { ThreadScreen } from '@/screens/conversations/ThreadScreen';
import { GroupDetailScreen } from '@/screens/groups/GroupDetailScreen';
import { GroupFormScreen } from '@/screens/groups/GroupFormScreen';
import { GroupInviteScreen } from '@/screens/groups/GroupInviteScreen';
import { GroupSearchScreen } from '@/screens/groups/GroupSearchScreen';
import { JoinGroupScreen } from '@/screens/groups/JoinGroupScreen';
import { JoinRequestScreen } from '@/screens/groups/JoinRequestScreen';
import { DraftsScreen } from '@/screens/journal/DraftsScreen';
import { ExportScreen } from '@/screens/journal/ExportScreen';
import { NoteEditorScreen } from '@/screens/journal/NoteEditorScreen';
import { BlockedUsersScreen } from '@/screens/moderation/BlockedUsersScreen';
import { GroupReportsScreen } from '@/screens/moderation/GroupReportsScreen';
import { ReportScreen } from '@/screens/moderation/ReportScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import { AnswerPrayerScreen } from '@/screens/posts/AnswerPrayerScreen';
import { LifeComposerScreen } from '@/screens/posts/LifeComposerScreen';
import { MeditationComposerScreen } from '@/screens/posts/MeditationComposerScreen';
import { NewSharingScreen } from '@/screens/posts/NewSharingScreen';
import { PostDetailScreen } from '@/screens/posts/PostDetailScreen';
import { MeetingListScreen } from '@/screens/prayers/MeetingListScreen';
import { PrayNowScreen } from '@/screens/prayers/PrayNowScreen';
import { EditProfileScreen } from '@/screens/profiles/EditProfileScreen';
import { FolloweesScreen, FollowersScreen } from '@/screens/profiles/FollowScreens';
import { ProfileScreen } from '@/screens/profiles/ProfileScreen';
import { GroupNoticeScreen } from '@/screens/schedules/GroupNoticeScreen';
import { ReadingDayScreen } from '@/screens/schedules/ReadingDayScreen';
import { ReadingScheduleScreen } from '@/screens/schedules/ReadingScheduleScreen';
import { ScheduleBookScreen } from '@/screens/schedules/ScheduleBookScreen';
import { ScheduleCopyScreen } from '@/screens/schedules/ScheduleCopyScreen';
import { SchedulePasteScreen } from '@/screens/schedules/SchedulePasteScreen';
import { HighlightsScreen } from '@/screens/scripture/HighlightsScreen';
import { PassageReaderScreen } from '@/screens/scripture/PassageReaderScreen';
import { ScriptureSearchScreen } from '@/screens/scripture/ScriptureSearchScreen';

import type { ScreenMap } from './screenMap';
import { TabNavigator } from './TabNavigator';

export const MEMBER_SCREENS: ScreenMap = {
  Tabs: TabNavigator,
  AnswerPrayer: AnswerPrayerScreen,
  AppLock: AppLockScreen,
  BlockedUsers: BlockedUsersScreen,
  BookCoverage: BookCoverageScreen,
  BookEntries: BookEntriesScreen,
  DayDetail: DayDetailScreen,
  DeleteAccount: DeleteAccountScreen,
  Drafts: DraftsScreen,
  EditProfile: EditProfileScreen,
  Export: ExportScreen,
  Followees: FolloweesScreen,
  Followers: FollowersScreen,
  GroupDetail: GroupDetailScreen,
  GroupForm: GroupFormScreen,
  GroupNotice: GroupNoticeScreen,
  GroupInvite: GroupInviteScreen,
  GroupReports: GroupReportsScreen,
  GroupSearch: GroupSearchScreen,
  Highlights: HighlightsScreen,
  JoinGroup: JoinGroupScreen,
  JoinRequest: JoinRequestScreen,
  LifeComposer: LifeComposerScreen,
  LinkEmail: LinkEmailScreen,
  LinkEmailCode: LinkEmailCodeScreen,
  MeditationComposer: MeditationComposerScreen,
  MonthReview: MonthReviewScreen,
  MeetingList: MeetingListScreen,
  NewMessage: NewMessageScreen,
  NewSharing: NewSharingScreen,
  NoteEditor: NoteEditorScreen,
  Notifications: NotificationsScreen,
  PassageReader: PassageReaderScreen,
  Policy: PolicyScreen,
  PostDetail: PostDetailScreen,
  PrayNow: PrayNowScreen,
  Profile: ProfileScreen,
  ReadingDay: ReadingDayScreen,
  ReadingSchedule: ReadingScheduleScreen,
  Report: ReportScreen,
  ScheduleBook: ScheduleBookScreen,
  ScheduleCopy: ScheduleCopyScreen,
  SchedulePaste: SchedulePasteScreen,
  ScriptureSearch: ScriptureSearchScreen,
  Settings: SettingsScreen,
  Thread: ThreadScreen,
};
