import { notifyOfComment, updateCommentNotifications } from './commentNotifications';
import { queryVisibleNotifications } from './notificationAccess';
import {
  addComment,
  countUnread,
  createGroups,
  firestore,
  getPostRef,
  listVisible,
  markAllRead,
  publishPost,
  setGroupIds,
  setReaction,
} from '../../../tests/support/notificationScenario';
import { runPostTask } from '../comments/postTask';

beforeEach(createGroups);

it('lets a notification expire after 90 days', async () => {
  await publishPost();
  await setReaction('daniel');
  const [notification] = (await queryVisibleNotifications(firestore).get()).docs;
  const { createdAt, expiresAt } = notification.data();
  expect(expiresAt.toMillis() - createdAt.toMillis()).toBe(90 * 24 * 3_600_000);
});

describe('a reaction', () => {
  beforeEach(() => publishPost());

  it('notifies the author', async () => {
    await setReaction('daniel');
    expect(await listVisible('reaction')).toEqual(['grace reaction']);
  });

  it('notifies nobody when it is the author’s own', async () => {
    await setReaction('grace');
    expect(await listVisible('reaction')).toEqual([]);
  });

  it('notifies nobody when its user has deleted their account', async () => {
    await setReaction('deleted');
    expect(await listVisible('reaction')).toEqual([]);
  });

  it('hides its notification when removed', async () => {
    await setReaction('daniel');
    await setReaction('daniel', false);
    expect(await listVisible('reaction')).toEqual([]);
  });

  it('notifies once when toggled repeatedly', async () => {
    await setReaction('daniel');
    await markAllRead();
    await setReaction('daniel', false);
    await setReaction('daniel');
    expect(await listVisible('reaction')).toEqual(['grace reaction']);
    expect(await countUnread()).toBe(0);
  });
});

describe('a comment', () => {
  beforeEach(() => publishPost());

  it('notifies the post’s author', async () => {
    await addComment('first', 'daniel');
    expect(await listVisible('comment')).toEqual(['grace comment']);
  });

  it('notifies the writer of the comment that it replies to', async () => {
    await addComment('first', 'daniel');
    await addComment('reply', 'grace', 'first');
    expect(await listVisible('reply')).toEqual(['daniel reply']);
  });

  it('tells only its addressee that it replies to them', async () => {
    await addComment('first', 'daniel');
    await addComment('reply', 'hannah', 'first');
    await markAllRead();
    await addComment('answer', 'grace', 'first', { addresseeId: 'hannah' });
    const { docs } = await queryVisibleNotifications(firestore).where('readAt', '==', null).get();
    expect(docs.map((snapshot) => snapshot.data())).toMatchObject([
      { type: 'reply', recipientId: 'hannah' },
      { type: 'threadReply', recipientId: 'daniel' },
    ]);
  });

  it('does not notify an addressee who is not in the thread', async () => {
    await addComment('first', 'daniel');
    await addComment('reply', 'grace', 'first', { addresseeId: 'hannah' });
    expect(await listVisible('reply')).toEqual([]);
  });

  it('notifies the post’s author once when it replies to them', async () => {
    await addComment('first', 'grace');
    await addComment('reply', 'daniel', 'first');
    expect(await listVisible()).toEqual(['grace reply']);
  });

  it('skips a writer who can no longer read the post', async () => {
    await addComment('first', 'daniel');
    await setGroupIds('daniel', []);
    await addComment('reply', 'grace', 'first');
    expect(await listVisible('reply')).toEqual([]);
  });

  it('stays hidden after deletion, even if its creation event arrives again', async () => {
    const comment = await addComment('first', 'daniel');
    await firestore.doc('posts/post/comments/first').update({ deletedAt: new Date() });
    await updateCommentNotifications(
      firestore,
      { postId: 'post', commentId: 'first' },
      { isHidden: true },
    );
    await runPostTask(getPostRef(), (post) => notifyOfComment(post, comment));
    expect(await listVisible('comment')).toEqual([]);
  });
});
