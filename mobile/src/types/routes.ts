import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Locale } from '@streamside/domain/fields';
import type { DirectoryEntry } from '@streamside/domain/groups/groupDirectory';
import type { JournalFilter } from '@streamside/domain/journal/journalPosts';
import type { ReportTarget } from '@streamside/domain/moderation/report';
import type { LifeCategory } from '@streamside/domain/posts/post';
import type { BookId } from '@streamside/domain/scripture/books';

export type TabParamList = {
  Feed: undefined;
  Groups: undefined;
  Journal:
    | {
        section?: 'entries' | 'prayers' | 'sermonNotes';
        filter?: JournalFilter;
        isSearching?: boolean;
      }
    | undefined;
  Messages: undefined;
  Activity: undefined;
};

export interface ComposerParams {
  /** Continues this draft, or edits this published post. */
  postId?: string;
  /** Starts from a copy of this post, to share it with further groups. */
  sourcePostId?: string;
  /** The group or personal space whose screen opened the composer. */
  targetGroupId?: string;
  passageRef?: string;
  /** The initial category of a new life post. */
  category?: LifeCategory;
  /** Starts the id of a new post. */
  newPostIdPrefix?: string;
  /** The translation whose verse numbers `passageRef` follows. Defaults to the app's language. */
  passageLocale?: Locale;
  /** Verses to start the rhema with, one a line. */
  quotation?: string;
}

export type ReaderParams = Pick<ComposerParams, 'passageRef' | 'passageLocale'>;

export type RootStackParamList = {
  SignIn: undefined;
  Invitation: undefined;
  Email: undefined;
  EmailCode: { email: string };
  ProfileSetup: undefined;
  Policy: { document: 'guidelines' | 'privacy' };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  PostDetail: { postId: string; commentId?: string; isCommenting?: boolean; isReview?: boolean };
  MeditationComposer: ComposerParams | undefined;
  LifeComposer: ComposerParams | undefined;
  AnswerPrayer: { postId: string };
  NewSharing: undefined;
  PrayNow: { groupId?: string; isRepeating?: boolean } | undefined;
  MeetingList: { groupId: string };
  PassageReader: ReaderParams | undefined;
  ScriptureSearch: { locale: Locale };
  Highlights: undefined;
  Notifications: undefined;

  GroupForm: { groupId: string } | undefined;
  JoinGroup: { inviteCode: string } | undefined;
  GroupSearch: undefined;
  JoinRequest: DirectoryEntry;
  GroupInvite: { groupId: string };
  GroupDetail: { groupId: string; tab?: 'posts' | 'prayers' | 'members' | 'admin' };
  GroupNotice: { groupId: string };
  ReadingSchedule: { groupId: string; month?: string };
  ReadingDay: { groupId: string; date: string };
  ScheduleBook: { groupId: string };
  SchedulePaste: { groupId: string };
  ScheduleCopy: { groupId: string };
  Profile: { userId: string };
  EditProfile: undefined;
  Followers: undefined;
  Followees: undefined;

  Drafts: undefined;
  Export: undefined;
  BookCoverage: undefined;
  BookEntries: { bookId: BookId };
  MonthReview: { month: string };
  AppLock: undefined;
  NoteEditor: { noteId: string } | undefined;
  DayDetail: { localDate: string };

  NewMessage: undefined;
  Thread: { conversationId: string };

  Settings: undefined;
  LinkEmail: undefined;
  LinkEmailCode: { email: string };
  DeleteAccount: undefined;
  BlockedUsers: undefined;
  Report: ReportTarget;
  GroupReports: { groupId: string };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
