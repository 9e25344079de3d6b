import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { COMMENT_INPUT_LABEL, launchOnPost, sendComment } from '../support/commentActions';
import { createSharedPost, createTestComment } from '../support/commentFixtures';
import { readDocument } from '../support/database';
import { nativeState } from '../support/nativeState';
import { enterText, pressButton } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

async function chooseFromMenu(commentText: string, action: RegExp) {
  fireEvent(await screen.findByText(commentText), 'longPress');
  await screen.findByRole('button', { name: /Copy/ });
  await pressButton(action);
}

describe('the menu of a comment', () => {
  it('edits one’s own comment, marks it, and restores the unsent text', async () => {
    const { reader, postId } = await createSharedPost();
    await createTestComment(postId, reader, { body: 'I neded this' });
    await launchOnPost(reader);
    await enterText(COMMENT_INPUT_LABEL, 'Half a thought');

    await chooseFromMenu('I neded this', /Edit/);
    await sendComment('I needed this');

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

  it('takes a deleted comment out of the feed’s count', async () => {
    const { reader, postId } = await createSharedPost();
    await createTestComment(postId, reader, { body: 'Too much' });
    await waitUntil(async () =>
      expect((await readDocument(`posts/${postId}`)).commentCount).toBe(1),
    );
    await launchOnPost(reader);
    await chooseFromMenu('Too much', /Delete/);
    await screen.findByText('Delete this comment?');

    await pressButton('Delete');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Write a comment' })).toBeOnTheScreen();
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
