/** The stored form of a comment. `fields` may override any field. */
export function createCommentData(postId: string, authorId: string, fields = {}) {
  return {
    postId,
    authorId,
    parentCommentId: null,
    body: 'Thank you for sharing',
    createdAt: new Date(),
    editedAt: null,
    deletedAt: null,
    ...fields,
  };
}

/** The stored form of an unread notification. `fields` may override any field. */
export function createNotificationData(recipientId: string, actorId: string, fields = {}) {
  return {
    recipientId,
    actorId,
    type: 'prayerAnswered',
    postId: null,
    commentId: null,
    groupId: null,
    reactionType: null,
    createdAt: new Date(),
    readAt: null,
    isHidden: false,
    ...fields,
  };
}
