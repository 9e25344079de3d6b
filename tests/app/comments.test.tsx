import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createCommentData } from '../support/commentDocuments';
import { createSharedPost, createTestComment } from '../support/commentFixtures';
import { readDocument, readDocuments, writeDocuments } from '../support/database';
import { nativeState } from '../support/nativeState';
import { enterText, pressButton, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const INPUT_LABEL = 'Comment to Tuesday QT…';

const openPost = () => pressButton(/Planted by the water/);
const readComments = (postId: string) => readDocuments(`posts/${postId}/comments`);

async function launchOnPost(user) {
  const device = await renderApp({ user });
  await openPost();
  return device;
}

/** An empty list looks the same before its first snapshot, which would reset the count. */
function waitForFirstSnapshot(postId: string) {
  const keyPattern = new RegExp(`${postId}.*comments.*newest`);
  return waitUntil(async () =>
    expect(await AsyncStorage.getAllKeys()).toContainEqual(expect.stringMatching(keyPattern)),
  );
}

async function sendText(text: string, inputLabel = INPUT_LABEL) {
  await enterText(inputLabel, text);
  await pressButton('Send');
}

async function chooseFromMenu(commentText: string, action: RegExp) {
  fireEvent(await screen.findByText(commentText), 'longPress');
  await screen.findByRole('button', { name: /Copy/ });
  await pressButton(action);
}

function waitForComments(postId: string, expectedComments: object[]) {
  return waitUntil(async () => expect(await readComments(postId)).toMatchObject(expectedComments));
}

describe('writing a comment', () => {
  it('stores it trimmed, and counts it in the feed', async () => {
    const { reader, postId } = await createSharedPost();
    await launchOnPost(reader);
    await waitForFirstSnapshot(postId);

    await sendText('  I needed this\n');
    await screen.findByRole('button', { name: 'Reply to Hannah Lee' });
    await waitUntil(async () =>
      expect((await readDocument(`posts/${postId}`)).commentCount).toBe(1),
    );
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: '1 comment' })).toBeOnTheScreen();
    await waitForComments(postId, [{ body: 'I needed this', authorId: reader.userId }]);
  });

  it('counts it in the feed when the user goes back before the server answers', async () => {
    const { reader, postId } = await createSharedPost();
    await launchOnPost(reader);
    await waitForFirstSnapshot(postId);
    await enterText(INPUT_LABEL, 'I needed this');
    const backButton = screen.getByRole('button', { name: 'Back' });

    await pressButton('Send');
    fireEvent.press(backButton);

    expect(await screen.findByRole('button', { name: '1 comment' })).toBeOnTheScreen();
  });

  it('shows it before the server answers', async () => {
    const { reader } = await createSharedPost();
    const device = await launchOnPost(reader);
    device.proxy.setMode('stall');

    await sendText('I needed this');

    expect(await screen.findByText('Sending…')).toBeOnTheScreen();
    expect(screen.getByText('I needed this')).toBeOnTheScreen();
  });

  it('keeps a failed comment across a restart, and sends it on Retry', async () => {
    const { reader, postId } = await createSharedPost();
    const device = await launchOnPost(reader);
    device.proxy.setMode('refuse');
    await sendText('I needed this');
    await screen.findByText('Not sent · Retry');
    await device.terminateApp();
    device.proxy.setMode('pass');
    await device.restart();
    await openPost();

    await pressButton(/Not sent · Retry/);

    await waitForComments(postId, [{ body: 'I needed this' }]);
  });

  it('returns a refused comment to the input, with no Retry', async () => {
    const { author, reader } = await createSharedPost();
    const block = { blockerId: author.userId, blockedId: reader.userId, createdAt: new Date() };
    await writeDocuments({ [`blocks/${author.userId}_${reader.userId}`]: block });
    await launchOnPost(reader);

    await sendText('I needed this');

    await screen.findByText(/You can’t comment on this post/);
    expect(screen.getByDisplayValue('I needed this')).toBeOnTheScreen();
    expect(screen.queryByText(/Retry/)).toBeNull();
  });

  it('stores one comment when the acknowledgement is lost', async () => {
    const { reader, postId } = await createSharedPost();
    const device = await launchOnPost(reader);
    device.proxy.dropCommitResponses(3);

    await sendText('I needed this');

    await screen.findByRole('button', { name: 'Reply to Hannah Lee' });
    expect(screen.getAllByText('I needed this')).toHaveLength(1);
    expect(await readComments(postId)).toHaveLength(1);
  });

  it('refuses 1,001 characters with the limit, and keeps them', async () => {
    await launchOnPost((await createSharedPost()).reader);

    await enterText(INPUT_LABEL, '믿'.repeat(1001));

    expect(screen.getByText('Use at most 1,000 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('믿'.repeat(1001));
  });

  it('keeps an unsent reply, as a reply, after leaving the screen', async () => {
    const { author, reader, postId } = await createSharedPost();
    await createTestComment(postId, author);
    await launchOnPost(reader);
    await pressButton('Reply to Grace Kim');
    await enterText(INPUT_LABEL, 'Half a thought');

    await pressButton('Back');
    await openPost();

    expect(await screen.findByLabelText(INPUT_LABEL)).toHaveDisplayValue('Half a thought');
    expect(screen.getByText('Replying to Grace Kim')).toBeOnTheScreen();
  });

  it('stores a reply to a reply in the same thread, and names its addressee', async () => {
    const { author, reader, postId } = await createSharedPost();
    const parentCommentId = await createTestComment(postId, reader);
    await createTestComment(postId, author, { parentCommentId });
    await launchOnPost(reader);

    await pressButton('Reply to Grace Kim');
    await sendText('See you then');

    await waitUntil(async () =>
      expect(await readComments(postId)).toContainEqual(
        expect.objectContaining({
          body: 'See you then',
          parentCommentId,
          addresseeId: author.userId,
        }),
      ),
    );
    expect(screen.getByText('To Grace Kim')).toBeOnTheScreen();
  });
});

describe('the menu of a comment', () => {
  it('edits one’s own comment, marks it, and restores the unsent text', async () => {
    const { reader, postId } = await createSharedPost();
    await createTestComment(postId, reader, { body: 'I neded this' });
    await launchOnPost(reader);
    await enterText(INPUT_LABEL, 'Half a thought');

    await chooseFromMenu('I neded this', /Edit/);
    await sendText('I needed this');

    expect(await screen.findByText(/Edited/)).toBeOnTheScreen();
    expect(screen.getByText('I needed this')).toBeOnTheScreen();
    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  it('erases a deleted comment and leaves a placeholder above its replies', async () => {
    const { author, reader, postId } = await createSharedPost();
    const commentId = await createTestComment(postId, reader, { body: 'Too much' });
    await createTestComment(postId, author, { parentCommentId: commentId });
    await launchOnPost(reader);

    await chooseFromMenu('Too much', /Delete/);
    await screen.findByText('Delete this comment?');
    await pressButton('Delete');

    expect(await screen.findByText('This comment was deleted.')).toBeOnTheScreen();
    expect((await readDocument(`posts/${postId}/comments/${commentId}`)).body).toBe('');
  });

  it('offers Copy, but neither Edit nor Delete, on another user’s comment', async () => {
    const { author, reader, postId } = await createSharedPost();
    await createTestComment(postId, author, { body: 'Tuesday at seven' });
    await launchOnPost(reader);

    fireEvent(await screen.findByText('Tuesday at seven'), 'longPress');
    const copyButton = await screen.findByRole('button', { name: /Copy/ });
    expect(screen.queryByText(/^(Edit|Delete)$/)).toBeNull();
    fireEvent.press(copyButton);

    await waitFor(() => expect(nativeState.clipboardText).toBe('Tuesday at seven'));
  });
});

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

    await openPost();
    await enterText(INPUT_LABEL, 'I needed this');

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
    await enterText(INPUT_LABEL, 'Half a thought');

    await writeDocuments({ [`posts/${postId}`]: getFields(author.userId) });

    await screen.findByText('This post isn’t available');
    await pressButton('Copy');
    await waitFor(() => expect(nativeState.clipboardText).toBe('Half a thought'));
  });
});
