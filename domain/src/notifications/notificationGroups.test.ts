import type { ActivityNotification } from './activityNotification';
import { groupNotifications } from './notificationGroups';

function createAmen(actorId: string, fields: Partial<ActivityNotification> = {}) {
  return {
    id: actorId,
    recipientId: 'hannah',
    actorId,
    type: 'reaction',
    reactionType: 'amen',
    postId: 'post',
    commentId: null,
    groupId: null,
    groupName: null,
    createdAt: 0,
    readAt: null,
    isHidden: false,
    ...fields,
  } satisfies ActivityNotification;
}

const groupByUnread = (notifications: ActivityNotification[]) =>
  groupNotifications(notifications, ({ readAt }) => readAt === null);

it('merges the reactions to one post', () => {
  expect(groupByUnread([createAmen('grace'), createAmen('daniel')])).toMatchObject([
    { actorIds: ['grace', 'daniel'], reactionType: 'amen' },
  ]);
});

it('counts a user with two reactions once, and names neither type', () => {
  const heart = createAmen('grace', { reactionType: 'heart' });
  expect(groupByUnread([createAmen('grace'), heart])).toMatchObject([
    { actorIds: ['grace'], reactionType: null },
  ]);
});

it.each<[string, Partial<ActivityNotification>]>([
  ['another post', { postId: 'other' }],
  ['another type', { type: 'comment', reactionType: null }],
])('keeps a notification about %s apart', (_name, fields) => {
  expect(groupByUnread([createAmen('grace'), createAmen('daniel', fields)])).toHaveLength(2);
});

it('lists new notifications before read ones, and apart from them', () => {
  expect(groupByUnread([createAmen('grace', { readAt: 1 }), createAmen('daniel')])).toMatchObject([
    { actorIds: ['daniel'], isNew: true },
    { actorIds: ['grace'], isNew: false },
  ]);
});

it('gives each comment on one post its own row', () => {
  const comments = ['grace', 'daniel', 'esther'].map((actorId) =>
    createAmen(actorId, { type: 'comment', reactionType: null, commentId: actorId }),
  );
  const commentIds = groupByUnread(comments).map(({ latest }) => latest.commentId);
  expect(commentIds).toEqual(['grace', 'daniel', 'esther']);
});
