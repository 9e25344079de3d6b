import type { Comment } from './comment';
import { findMissingParentIds, listCommentEntries } from './commentThreads';

function createComment(id: string, fields: Partial<Comment> = {}): Comment {
  const times = { createdAt: 0, editedAt: null, deletedAt: null };
  return {
    id,
    postId: 'post',
    authorId: 'grace',
    parentCommentId: null,
    body: id,
    ...times,
    ...fields,
  };
}

const reply = createComment('reply', { parentCommentId: 'first' });

function listLabels(
  comments: Comment[],
  blockedUserIds: string[] = [],
  hiddenItemKeys: string[] = [],
) {
  return listCommentEntries(comments, blockedUserIds, hiddenItemKeys).map(
    ({ comment, isReply, placeholder }) =>
      placeholder ?? (isReply ? `> ${comment.id}` : comment.id),
  );
}

describe('listCommentEntries', () => {
  it('lists a reply under its parent, before later comments', () => {
    const comments = [createComment('first'), createComment('second'), reply];
    expect(listLabels(comments)).toEqual(['first', '> reply', 'second']);
  });

  it('leaves a placeholder for a deleted comment that has replies', () => {
    const comments = [createComment('first', { deletedAt: 1 }), reply];
    expect(listLabels(comments)).toEqual(['deleted', '> reply']);
  });

  it('leaves a placeholder for a blocked user’s comment that has replies', () => {
    const comments = [createComment('first', { authorId: 'daniel' }), reply];
    expect(listLabels(comments, ['daniel'])).toEqual(['blocked', '> reply']);
  });

  it('leaves a placeholder for a comment that a report hides', () => {
    expect(listLabels([createComment('first'), reply], [], ['grace/first'])).toEqual([
      'reported',
      '> reply',
    ]);
  });

  it('leaves a placeholder for each comment and reply of a blocked user', () => {
    expect(listLabels([createComment('first'), reply], ['grace'])).toEqual(['blocked', 'blocked']);
  });

  it('omits a thread in which everything is deleted', () => {
    const comments = [createComment('first', { deletedAt: 1 }), { ...reply, deletedAt: 1 }];
    expect(listLabels(comments)).toEqual([]);
  });

  it('keeps a reply whose parent has not loaded', () => {
    expect(listLabels([reply])).toEqual(['reply']);
  });
});

describe('findMissingParentIds', () => {
  it('returns each absent parent once', () => {
    expect(findMissingParentIds([reply, { ...reply, id: 'other' }])).toEqual(['first']);
  });

  it('omits a parent that is present', () => {
    expect(findMissingParentIds([reply, createComment('first')])).toEqual([]);
  });
});
