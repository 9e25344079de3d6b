import { fireEvent, screen } from '@testing-library/react-native';

import {
  COMMENT_INPUT_LABEL,
  launchOnPost,
  openSharedPost,
  sendComment,
} from '../support/commentActions';
import { createSharedPost, createTestComment } from '../support/commentFixtures';
import { readDocument, readDocuments, writeDocuments } from '../support/database';
import { enterText, pressButton } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const readComments = (postId: string) => readDocuments(`posts/${postId}/comments`);

function waitForComments(postId: string, expectedComments: object[]) {
  return waitUntil(async () => expect(await readComments(postId)).toMatchObject(expectedComments));
}

describe('writing a comment', () => {
  it('stores it trimmed, and counts it in the feed', async () => {
    const { reader, postId } = await createSharedPost();
    await launchOnPost(reader);

    await sendComment('  I needed this\n');
    await screen.findByRole('button', { name: 'Reply to Hannah Lee' });
    await waitUntil(async () =>
      expect((await readDocument(`posts/${postId}`)).commentCount).toBe(1),
    );
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: '1 comment' })).toBeOnTheScreen();
    await waitForComments(postId, [{ body: 'I needed this', authorId: reader.userId }]);
  });

  it('counts it in the feed when the user goes back before the server answers', async () => {
    const { reader } = await createSharedPost();
    await launchOnPost(reader);

    await enterText(COMMENT_INPUT_LABEL, 'I needed this');
    const backButton = screen.getByRole('button', { name: 'Back' });

    await pressButton('Send');
    fireEvent.press(backButton);

    expect(await screen.findByRole('button', { name: '1 comment' })).toBeOnTheScreen();
  });

  it('shows the server’s recount in the feed, though the post has closed', async () => {
    const { author, reader, postId } = await createSharedPost();
    await launchOnPost(reader);
    await sendComment('I needed this');
    await pressButton('Back');
    await screen.findByRole('button', { name: '1 comment' });

    await createTestComment(postId, author);

    expect(await screen.findByRole('button', { name: '2 comments' })).toBeOnTheScreen();
  });

  it('shows it before the server answers', async () => {
    const { reader } = await createSharedPost();
    const device = await launchOnPost(reader);
    device.proxy.setMode('stall');

    await sendComment('I needed this');

    expect(await screen.findByText('Sending…')).toBeOnTheScreen();
    expect(screen.getByText('I needed this')).toBeOnTheScreen();
  });

  it('keeps a failed comment across a restart, and sends it on Retry', async () => {
    const { reader, postId } = await createSharedPost();
    const device = await launchOnPost(reader);
    device.proxy.setMode('refuse');
    await sendComment('I needed this');
    await screen.findByText('Not sent · Retry');
    await device.terminateApp();
    device.proxy.setMode('pass');
    await device.restart();
    await openSharedPost();

    await pressButton(/Not sent · Retry/);

    await waitForComments(postId, [{ body: 'I needed this' }]);
  });

  it('returns a refused comment to the input, with no Retry', async () => {
    const { author, reader } = await createSharedPost();
    const block = { blockerId: author.userId, blockedId: reader.userId, createdAt: new Date() };
    await writeDocuments({ [`blocks/${author.userId}_${reader.userId}`]: block });
    await launchOnPost(reader);

    await sendComment('I needed this');

    await screen.findByText(/You can’t comment on this post/);
    expect(screen.getByDisplayValue('I needed this')).toBeOnTheScreen();
    expect(screen.queryByText(/Retry/)).toBeNull();
  });

  it('stores one comment when the acknowledgement is lost', async () => {
    const { reader, postId } = await createSharedPost();
    const device = await launchOnPost(reader);
    device.proxy.dropCommitResponses(3);

    await sendComment('I needed this');

    await screen.findByRole('button', { name: 'Reply to Hannah Lee' });
    expect(screen.getAllByText('I needed this')).toHaveLength(1);
    expect(await readComments(postId)).toHaveLength(1);
  });

  it('refuses 1,001 characters with the limit, and keeps them', async () => {
    await launchOnPost((await createSharedPost()).reader);

    await enterText(COMMENT_INPUT_LABEL, '믿'.repeat(1001));

    expect(screen.getByText('Use at most 1,000 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByLabelText(COMMENT_INPUT_LABEL)).toHaveDisplayValue('믿'.repeat(1001));
  });

  it('keeps an unsent reply, as a reply, after leaving the screen', async () => {
    const { author, reader, postId } = await createSharedPost();
    await createTestComment(postId, author);
    await launchOnPost(reader);
    await pressButton('Reply to Grace Kim');
    await enterText(COMMENT_INPUT_LABEL, 'Half a thought');

    await pressButton('Back');
    await openSharedPost();

    expect(await screen.findByLabelText(COMMENT_INPUT_LABEL)).toHaveDisplayValue('Half a thought');
    expect(screen.getByText('Replying to Grace Kim')).toBeOnTheScreen();
  });

  it('stores a reply to a reply in the same thread, and names its addressee', async () => {
    const { author, reader, postId } = await createSharedPost();
    const parentCommentId = await createTestComment(postId, reader);
    await createTestComment(postId, author, { parentCommentId });
    await launchOnPost(reader);

    await pressButton('Reply to Grace Kim');
    await sendComment('See you then');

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
