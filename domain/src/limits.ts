/** Text limits count UTF-16 code units, as `size()` does in firestore.rules. */
export const LIMITS = {
  displayNameLength: 30,
  churchNameLength: 40,
  groupNameMinLength: 2,
  groupNameLength: 40,
  groupDescriptionLength: 500,
  introductionLength: 200,
  postTextLength: 5000,
  answerNoteLength: 1000,
  commentLength: 1000,
  messageLength: 2000,
  noteTitleLength: 100,
  notePreacherLength: 40,
  noteBodyLength: 50_000,
  reportDetailsLength: 1000,
  photosPerPost: 5,
  photoLongEdge: 2048,
  thumbnailLongEdge: 720,
  photoBytes: 1_000_000,
  joinedGroupCount: 20,
  groupMemberCount: 500,
  followeeCount: 200,
} as const;

export const REQUEST_TIMEOUT_MS = 15_000;
export const LONG_REQUEST_TIMEOUT_MS = 60_000;
