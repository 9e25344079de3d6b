import { screen, waitFor } from '@testing-library/react-native';

import { COMMENT_INPUT_LABEL, launchOnPost, openSharedPost } from '../support/commentActions';
import { createCommentData } from '../support/commentDocuments';
import { createSharedPost, createTestComment } from '../support/commentFixtures';
import { writeDocuments } from '../support/database';
import { nativeState } from '../support/nativeState';
import { enterText, pressButton } from '../support/renderApp';

describe('reading comments', () => {
  it('shows the author’s new comment live, marked as theirs', async () => {
    const { author, reader, postId } = await createSharedPost();
    await launchOnPost(reader);
    await screen.findByText(/Be the first/);

    await createTestComment(postId, author, { body: 'One more thought' });

    expect(await screen.findByText('One more thought')).toBeOnTheScreen();
    expect(screen.getByText(/^Author · /)).toBeOnTheScreen();
  });

  it('hides the comments of a blocked user, and counts them as the feed does', async () => {
    const { author, reader, postId } = await createSharedPost();
    await createTestComment(postId, { userId: 'daniel' }, { body: 'Unkind words' });
    await createTestComment(postId, author, { body: 'Kind words' });
    const block = { blockerId: reader.userId, blockedId: 'daniel', createdAt: new Date() };
    await writeDocuments({ [`blocks/${reader.userId}_daniel`]: block });

    await launchOnPost(reader);

    await screen.findByText('Kind words');
    await waitFor(() => expect(screen.queryByText('Unkind words')).toBeNull());
    expect(screen.getByText(/^Hidden comment/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '2 comments' })).toBeOnTheScreen();
  });

  it('shows the newest comments with the parents of their replies, and earlier ones on request', async () => {
    const { author, reader, postId } = await createSharedPost();
    // Deleted comments fill the page without making the triggers count and notify.
    const comments = [
      { body: 'Old parent' },
      { body: 'Old comment' },
      ...Array.from({ length: 30 }, () => ({ body: '', deletedAt: new Date() })),
      { body: 'New reply', parentCommentId: 'comment-0' },
    ].map((fields, index) => [
      `posts/${postId}/comments/comment-${index}`,
      createCommentData(postId, author.userId, { ...fields, createdAt: new Date(index * 1000) }),
    ]);
    await writeDocuments(Object.fromEntries(comments));
    await launchOnPost(reader);
    await screen.findByText('Old parent');
    expect(screen.queryByText('Old comment')).toBeNull();

    await pressButton('Show earlier comments');

    await screen.findByText('Old comment');
    expect(screen.queryByText('Show earlier comments')).toBeNull();
  });

  it('keeps comments visible offline, and says why sending is disabled', async () => {
    const { author, reader, postId } = await createSharedPost();
    await createTestComment(postId, author, { body: 'One more thought' });
    const device = await launchOnPost(reader);
    await screen.findByText('One more thought');
    device.goOffline();
    await device.restart();

    await openSharedPost();
    await enterText(COMMENT_INPUT_LABEL, 'I needed this');

    expect(await screen.findByText('One more thought')).toBeOnTheScreen();
    expect(screen.getByText(/You can comment once you’re connected/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('words the author’s comments on a private post as dated notes, and keeps other names', async () => {
    const { author, reader, postId } = await createSharedPost();
    await createTestComment(postId, reader);
    await createTestComment(postId, author, { createdAt: new Date(2026, 2, 8, 12) });
    await writeDocuments({
      [`posts/${postId}`]: { targetGroupIds: [`personal_${author.userId}`] },
    });

    await launchOnPost(author);

    expect(await screen.findByText('Mar 8, 2026')).toBeOnTheScreen();
    expect(await screen.findByText('Hannah Lee')).toBeOnTheScreen();
    expect(screen.getByLabelText('Add a follow-up note…')).toBeOnTheScreen();
    expect(await screen.findByRole('heading', { name: '2 comments' })).toBeOnTheScreen();
  });

  it.each([
    ['deleted', () => ({ status: 'deleted' })],
    ['made private', (authorId) => ({ targetGroupIds: [`personal_${authorId}`] })],
  ])('says so when the open post is %s, and offers the unsent text', async (_name, getFields) => {
    const { author, reader, postId } = await createSharedPost();
    await createTestComment(postId, author, { body: 'One more thought' });
    await launchOnPost(reader);
    await screen.findByText('One more thought');
    await enterText(COMMENT_INPUT_LABEL, 'Half a thought');

    await writeDocuments({ [`posts/${postId}`]: getFields(author.userId) });

    await screen.findByText('This post isn’t available');
    await pressButton('Copy');
    await waitFor(() => expect(nativeState.clipboardText).toBe('Half a thought'));
  });
});
