export const COLLECTIONS = {
  accessLists: 'accessLists',
  accountDeletions: 'accountDeletions',
  activitySummaries: 'activitySummaries',
  appConfig: 'appConfig',
  appleTokens: 'appleTokens',
  attendance: 'attendance',
  blocks: 'blocks',
  comments: 'comments',
  conversations: 'conversations',
  dailyPassages: 'dailyPassages',
  dailyUsage: 'dailyUsage',
  emailCodes: 'emailCodes',
  emailIdentities: 'emailIdentities',
  follows: 'follows',
  groupDirectory: 'groupDirectory',
  groupInvites: 'groupInvites',
  groups: 'groups',
  highlights: 'highlights',
  joinRequests: 'joinRequests',
  memberNames: 'memberNames',
  memberships: 'memberships',
  messages: 'messages',
  notificationPrefs: 'notificationPrefs',
  notifications: 'notifications',
  photos: 'photos',
  posts: 'posts',
  rateLimits: 'rateLimits',
  reactions: 'reactions',
  readMarks: 'readMarks',
  reportSubmissions: 'reportSubmissions',
  readingMonths: 'readingMonths',
  reports: 'reports',
  scriptureBooks: 'scriptureBooks',
  scriptureChapters: 'scriptureChapters',
  scriptureManifests: 'scriptureManifests',
  sermonNotes: 'sermonNotes',
  sharingSummaries: 'sharingSummaries',
  sharingWeeks: 'sharingWeeks',
  userSettings: 'userSettings',
  users: 'users',
} as const;

export type CollectionName = keyof typeof COLLECTIONS;

/** The id of a document keyed by two values, such as `memberships/{groupId}_{userId}`. */
export function createCompositeId(firstPart: string, secondPart: string): string {
  return `${firstPart}_${secondPart}`;
}
