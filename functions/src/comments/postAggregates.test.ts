import type { Firestore } from 'firebase-admin/firestore';

import { updatePostAggregates } from './postAggregates';
import { runPostTask } from './postTask';
import { getReactionRef, projectReaction } from './projectReaction';
import { recountComments } from './recountComments';
import { createIsolatedFirestore } from '../../../tests/support/adminFirestore';
import { createCommentData } from '../../../tests/support/commentDocuments';
import { createPostData } from '../../../tests/support/fixtures';

const TOMBSTONE = { authorId: 'grace', status: 'deleted' };
const AMEN = { userId: 'daniel', type: 'amen' } as const;
const USER_IDS = Array.from({ length: 50 }, (_, index) => `user-${index}`);

let firestore: Firestore;
const getPostRef = () => firestore.doc('posts/post');
const readPostField = async (field: string) => (await getPostRef().get()).get(field);
const handleReaction = (reaction, postRef = getPostRef()) =>
  runPostTask(postRef, (post) => projectReaction(post, reaction));
const handleComment = () => runPostTask(getPostRef(), recountComments);

beforeEach(async () => {
  firestore = createIsolatedFirestore();
  await getPostRef().set(createPostData('grace', { targetGroupIds: ['tuesday'] }));
});

describe('projectReaction', () => {
  it('ends exact when 50 users toggle at once', async () => {
    const keepsReaction = (index: number) => index % 3 !== 0;

    await Promise.all(
      USER_IDS.map(async (userId, index) => {
        const reaction = { userId, type: 'amen' } as const;
        const ref = getReactionRef(firestore, 'post', reaction);
        await ref.set(reaction);
        const projections = [handleReaction(reaction)];
        if (!keepsReaction(index)) {
          await ref.delete();
          projections.push(handleReaction(reaction));
        }
        await Promise.all(projections);
      }),
    );

    const expectedIds = USER_IDS.filter((_, index) => keepsReaction(index));
    expect((await readPostField('reactionUserIds.amen')).sort()).toEqual(expectedIds.sort());
  });

  it('counts a duplicated event once', async () => {
    await getReactionRef(firestore, 'post', AMEN).set(AMEN);

    await handleReaction(AMEN);
    await handleReaction(AMEN);

    expect(await readPostField('reactionUserIds.amen')).toEqual(['daniel']);
  });

  it('ignores a creation event that arrives after the reaction was removed', async () => {
    await handleReaction(AMEN);

    expect(await readPostField('reactionUserIds.amen')).toEqual([]);
  });

  it('does not create an absent post', async () => {
    await handleReaction(AMEN, firestore.doc('posts/absent'));

    expect((await firestore.doc('posts/absent').get()).exists).toBe(false);
  });
});

describe('recountComments', () => {
  const writeComment = (id: string, fields = {}) =>
    firestore.doc(`posts/post/comments/${id}`).set(createCommentData('post', 'daniel', fields));

  it('ends exact when users comment at once and each event is duplicated', async () => {
    await Promise.all(
      USER_IDS.slice(0, 10).map(async (userId) => {
        await writeComment(userId);
        await Promise.all([handleComment(), handleComment()]);
      }),
    );

    expect(await readPostField('commentCount')).toBe(10);
  });

  it('leaves deleted comments out', async () => {
    await Promise.all([writeComment('kept'), writeComment('erased', { deletedAt: new Date() })]);

    await handleComment();

    expect(await readPostField('commentCount')).toBe(1);
  });
});

describe('a deleted post', () => {
  it('gains no field from a late event', async () => {
    await getPostRef().set(TOMBSTONE);
    await getReactionRef(firestore, 'post', AMEN).set(AMEN);

    await handleReaction(AMEN);
    await handleComment();

    expect((await getPostRef().get()).data()).toEqual(TOMBSTONE);
  });

  it('keeps no field from an update that was running when it was deleted', async () => {
    await runPostTask(getPostRef(), (post) =>
      updatePostAggregates(post, async () => {
        await getPostRef().set(TOMBSTONE);
        return { 'reactionUserIds.amen': ['daniel'] };
      }),
    );

    expect((await getPostRef().get()).data()).toEqual(TOMBSTONE);
  });
});
