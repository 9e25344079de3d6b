import { fireEvent, screen } from '@testing-library/react-native';

import { writeReaction } from '@/services/comments/reactionDocuments';

import { COMMENT_INPUT_LABEL, launchOnPost } from '../support/commentActions';
import { createSharedPost, createTestComment } from '../support/commentFixtures';
import { readDocument, readDocuments, writeDocuments } from '../support/database';
import { signInUser } from '../support/fixtures';
import { enterText, pressButton, pressControl, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const findReaction = (name: string, checked: boolean) =>
  screen.findByRole('checkbox', { name, checked });

function waitForReactionUserIds(postId: string, expectedUserIds: Record<string, string[]>) {
  return waitUntil(async () =>
    expect((await readDocument(`posts/${postId}`)).reactionUserIds).toMatchObject(expectedUserIds),
  );
}

it('changes the count on the tap, before the server answers', async () => {
  const { reader } = await createSharedPost();
  const device = await renderApp({ user: reader });
  const button = await findReaction('Amen', false);
  device.proxy.setMode('stall');

  fireEvent.press(button);

  expect(screen.getByRole('checkbox', { name: 'Amen 1', checked: true })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Heart', checked: false })).toBeOnTheScreen();
});

it('shows a reaction from Post Detail in the feed', async () => {
  const { reader } = await createSharedPost();
  await launchOnPost(reader);
  await screen.findByLabelText(COMMENT_INPUT_LABEL);

  await pressControl('checkbox', 'Praying');
  await pressButton('Back');

  expect(await findReaction('Praying 1', true)).toBeOnTheScreen();
});

it('keeps the count while the post on the server lacks the reaction', async () => {
  const { reader, postId } = await createSharedPost();
  await launchOnPost(reader);
  await pressControl('checkbox', 'Amen');
  await waitForReactionUserIds(postId, { amen: [reader.userId] });

  await writeDocuments({
    [`posts/${postId}`]: { reactionUserIds: { amen: [] }, rhema: 'Lagging' },
  });
  await screen.findByText('Lagging');

  expect(screen.getByRole('checkbox', { name: 'Amen 1', checked: true })).toBeOnTheScreen();
});

it('ends twenty rapid taps in the state of the last one', async () => {
  const { reader, postId } = await createSharedPost();
  await renderApp({ user: reader });
  const [amen, heart] = [await findReaction('Amen', false), await findReaction('Heart', false)];

  for (let tapIndex = 0; tapIndex < 20; tapIndex++) fireEvent.press(amen);
  for (let tapIndex = 0; tapIndex < 21; tapIndex++) fireEvent.press(heart);

  await waitForReactionUserIds(postId, { amen: [], heart: [reader.userId] });
  expect(await findReaction('Amen', false)).toBeOnTheScreen();
  expect(await findReaction('Heart 1', true)).toBeOnTheScreen();
});

it('rolls a refused reaction back with a message', async () => {
  const { author, reader } = await createSharedPost();
  const block = { blockerId: author.userId, blockedId: reader.userId, createdAt: new Date() };
  await writeDocuments({ [`blocks/${author.userId}_${reader.userId}`]: block });
  await renderApp({ user: reader });

  await pressControl('checkbox', 'Amen');

  expect(await screen.findByText(/Your reaction wasn’t saved/)).toBeOnTheScreen();
  expect(await findReaction('Amen', false)).toBeOnTheScreen();
});

it('rolls back with a message when the request times out', async () => {
  const { reader } = await createSharedPost();
  const device = await renderApp({ user: reader });
  const button = await findReaction('Amen', false);
  device.proxy.setMode('stall');

  fireEvent.press(button);

  expect(await screen.findByText(/wasn’t saved. We couldn’t reach the server/)).toBeOnTheScreen();
  expect(await findReaction('Amen', false)).toBeOnTheScreen();
});

it('says why a reaction is disabled offline', async () => {
  const { reader } = await createSharedPost();
  const device = await renderApp({ user: reader });
  await findReaction('Amen', false);
  device.goOffline();

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Amen', disabled: true }));

  expect(await screen.findByText(/You can react once you’re connected/)).toBeOnTheScreen();
  expect(await findReaction('Amen', false)).toBeOnTheScreen();
});

it('lists who reacted, by type, from the summary line', async () => {
  const { author, reader, postId } = await createSharedPost();
  await writeReaction(await signInUser(author), postId, 'heart', true);
  await launchOnPost(reader);
  await pressControl('checkbox', 'Amen');

  await pressButton('Reactions: You and Grace Kim');

  expect(await screen.findByText('🙌 Amen · 1')).toBeOnTheScreen();
  expect(screen.getByText('❤️ Heart · 1')).toBeOnTheScreen();
  expect(await screen.findByText('Hannah Lee')).toBeOnTheScreen();
});

it('keeps all reactions and comments when the author edits the post', async () => {
  const { author, reader, postId } = await createSharedPost();
  await launchOnPost(author);
  await pressButton('More');
  await pressButton(/Edit/);
  await enterText('Rhema', 'Rooted');
  await writeReaction(await signInUser(reader), postId, 'amen', true);
  await createTestComment(postId, reader);
  const aggregates = { reactionUserIds: { amen: [reader.userId] }, commentCount: 1 };
  const readPost = () => readDocument(`posts/${postId}`);
  await waitUntil(async () => expect(await readPost()).toMatchObject(aggregates));

  await pressButton('Save');

  await waitUntil(async () => expect((await readPost()).rhema).toBe('Rooted'));
  expect(await readPost()).toMatchObject(aggregates);
  expect(await readDocuments(`posts/${postId}/comments`)).toHaveLength(1);
});

it('drops a reaction that was undone on another device', async () => {
  const { reader, postId } = await createSharedPost();
  await launchOnPost(reader);
  await pressControl('checkbox', 'Amen');
  await waitForReactionUserIds(postId, { amen: [reader.userId] });

  await writeReaction(await signInUser(reader), postId, 'amen', false);

  expect(await findReaction('Amen', false)).toBeOnTheScreen();
});
