import { userSettingsSchema } from '@streamside/domain/accounts/userSettings';
import { activitySummarySchema } from '@streamside/domain/activity/attendance';
import { commentSchema } from '@streamside/domain/comments/comment';
import { reactionSchema } from '@streamside/domain/comments/reaction';
import { conversationSchema } from '@streamside/domain/conversations/conversation';
import { messageSchema } from '@streamside/domain/conversations/message';
import { readMarkSchema } from '@streamside/domain/conversations/readMark';
import {
  accessListSchema,
  groupInviteSchema,
  groupSchema,
  joinRequestSchema,
  membershipSchema,
} from '@streamside/domain/groups/group';
import { directoryEntrySchema } from '@streamside/domain/groups/groupDirectory';
import { memberNamesSchema } from '@streamside/domain/groups/memberNames';
import { noteRecordSchema } from '@streamside/domain/journal/sermonNote';
import { reportSchema, reportSubmissionSchema } from '@streamside/domain/moderation/report';
import { accountStandingSchema } from '@streamside/domain/moderation/restriction';
import { activityNotificationSchema } from '@streamside/domain/notifications/activityNotification';
import { notificationPrefsSchema } from '@streamside/domain/notifications/notificationPrefs';
import { postRecordSchema } from '@streamside/domain/posts/post';
import { readStateSchema } from '@streamside/domain/posts/readState';
import { profileSchema } from '@streamside/domain/profiles/profile';
import { releaseSchema } from '@streamside/domain/release';
import { readingMonthSchema } from '@streamside/domain/schedules/reading';
import { sharingSummarySchema, sharingWeekSchema } from '@streamside/domain/schedules/sharingMarks';
import { highlightRecordSchema } from '@streamside/domain/scripture/highlight';
import { scriptureChapterSchema } from '@streamside/domain/scripture/scriptureText';
import {
  scriptureBookSchema,
  translationManifestSchema,
} from '@streamside/domain/scripture/translationManifest';

const SCHEMAS_BY_COLLECTION = {
  accessLists: accessListSchema.and(accountStandingSchema),
  activitySummaries: activitySummarySchema,
  appConfig: releaseSchema,
  comments: commentSchema,
  conversations: conversationSchema,
  groupDirectory: directoryEntrySchema,
  groupInvites: groupInviteSchema,
  groups: groupSchema,
  highlights: highlightRecordSchema,
  joinRequests: joinRequestSchema,
  memberNames: memberNamesSchema,
  memberships: membershipSchema,
  messages: messageSchema,
  notificationPrefs: notificationPrefsSchema,
  notifications: activityNotificationSchema,
  posts: postRecordSchema,
  reactions: reactionSchema,
  readMarks: readMarkSchema,
  readStates: readStateSchema,
  readingMonths: readingMonthSchema,
  reportSubmissions: reportSubmissionSchema,
  reports: reportSchema,
  scriptureBooks: scriptureBookSchema,
  scriptureChapters: scriptureChapterSchema,
  scriptureManifests: translationManifestSchema,
  sermonNotes: noteRecordSchema,
  sharingSummaries: sharingSummarySchema,
  sharingWeeks: sharingWeekSchema,
  userSettings: userSettingsSchema,
  users: profileSchema,
};

/** A fixture writes a time as `{ "timestamp": ISO }`. */
export function decodeDocuments(
  fixture: object,
  createTime: (isoTime: string) => unknown = (isoTime) => new Date(isoTime),
): Record<string, object> {
  return JSON.parse(JSON.stringify(fixture), (_key, value) =>
    value?.timestamp ? createTime(value.timestamp) : value,
  );
}

/** The schema errors of the fixture's documents, each with its document's path. */
export function listParseIssues(fixture: object) {
  return Object.entries(decodeDocuments(fixture, Date.parse)).flatMap(([path, data]) => {
    const [collectionId, id] = path.split('/').slice(-2);
    const issues = SCHEMAS_BY_COLLECTION[collectionId]?.safeParse({ ...data, id }).error?.issues;
    return issues ? [{ path, issues }] : [];
  });
}
