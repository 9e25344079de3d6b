import { screen, waitFor } from '@testing-library/react-native';

import { getPersonalSpaceId } from '@streamside/domain/groups/group';
import { LIMITS } from '@streamside/domain/limits';

import { createTestGroup, createTestPost, createTestUser } from '../support/fixtures';
import { setAppState } from '../support/nativeState';
import {
  choosePassage,
  choosePostAction,
  openMeditationComposer,
  waitForStoredPosts,
} from '../support/postActions';
import { enterText, pressButton, pressControl, renderApp } from '../support/renderApp';

const DRAFT = { status: 'draft', publishedAt: null };

async function setUpGroupMember() {
  const user = await createTestUser();
  const { groupId } = await createTestGroup(user);
  return { user, groupId, launch: () => renderApp({ user }) };
}

describe('audience', () => {
  it('replaces Only me with a chosen group', async () => {
    const { launch } = await setUpGroupMember();
    await launch();
    await openMeditationComposer();
    await pressControl('checkbox', 'Only me');
    expect(screen.getByRole('button', { name: 'Post privately' })).toBeOnTheScreen();

    await pressControl('checkbox', 'Tuesday QT');

    expect(screen.getByRole('checkbox', { name: 'Only me' })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Post' })).toBeOnTheScreen();
  });

  it('starts on the group that was used last', async () => {
    const { launch } = await setUpGroupMember();
    await launch();
    await openMeditationComposer();
    await choosePassage('John 15:4');
    await enterText('Rhema', 'Remain in me');
    await pressControl('checkbox', 'Tuesday QT');
    await pressButton('Post');

    await openMeditationComposer();

    expect(screen.getByRole('checkbox', { name: 'Tuesday QT' })).toBeChecked();
  });

  it('starts on Only me when the group used last has been left', async () => {
    await renderApp({ user: await createTestUser('Hannah', { lastTargetGroupIds: ['former'] }) });
    await openMeditationComposer();
    expect(screen.getByRole('checkbox', { name: 'Only me' })).toBeChecked();
  });
});

describe('validation', () => {
  it.each([
    ['no passage', null, 'Words', 'Choose a passage first.'],
    ['only whitespace', 'John 15:4', ' \n ', 'Write at least one of the four parts.'],
    [
      'a part past the limit',
      'John 15:4',
      '가'.repeat(LIMITS.postTextLength + 1),
      'Each part can have up to 5,000 characters.',
    ],
  ])('refuses %s and keeps the text', async (_description, reference, text, expectedMessage) => {
    await renderApp({ user: await createTestUser() });
    await openMeditationComposer();
    if (reference) await choosePassage(reference);
    await enterText('Observation', text);

    await pressButton('Post privately');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Observation').props.value).toBe(text);
  });

  it('sets no native length limit, which would cut a Hangul syllable', async () => {
    await renderApp({ user: await createTestUser() });
    await openMeditationComposer();
    expect(screen.getByLabelText('Rhema').props.maxLength).toBeUndefined();
  });
});

describe('drafts', () => {
  it('sends the draft to the server when the composer closes', async () => {
    const user = await createTestUser();
    await renderApp({ user });
    await openMeditationComposer();
    await enterText('Observation', 'Half a thought');

    await pressButton('Close');

    await waitForStoredPosts(user, [{ status: 'draft', observation: 'Half a thought' }]);
  });

  it('sends the draft when the app goes to the background', async () => {
    const user = await createTestUser();
    await renderApp({ user });
    await openMeditationComposer();
    await enterText('Observation', 'Half a thought');

    setAppState('background');

    await waitForStoredPosts(user, [{ status: 'draft', observation: 'Half a thought' }]);
  });

  it('offers the drafts of another device, newest first', async () => {
    const user = await createTestUser();
    await createTestPost(user, { ...DRAFT, rhema: 'Older draft' }, new Date(Date.now() - 60_000));
    await createTestPost(user, { ...DRAFT, rhema: 'Newer draft' });
    await renderApp({ user });

    await pressButton('Write');
    await pressButton(/Reflect on a passage/);

    const previews = await screen.findAllByText(/er draft$/);
    expect(previews.map(({ props }) => props.children)).toEqual(['Newer draft', 'Older draft']);
  });

  it('keeps the earlier draft when the user starts a new one', async () => {
    const user = await createTestUser();
    await createTestPost(user, { ...DRAFT, rhema: 'Earlier' });
    await renderApp({ user });
    await pressButton('Write');
    await pressButton(/Reflect on a passage/);

    await pressButton('Start a new one');
    await enterText('Rhema', 'Later');
    await pressButton('Close');

    await waitForStoredPosts(user, [{ rhema: 'Earlier' }, { rhema: 'Later' }]);
  });

  it('deletes a draft once the user confirms Discard', async () => {
    const user = await createTestUser();
    await createTestPost(user, DRAFT);
    await renderApp({ user });
    await pressButton('Write');
    await pressButton(/Reflect on a passage/);

    await pressButton('Discard draft');
    await pressButton('Discard');

    await waitForStoredPosts(user, [{ status: 'deleted' }]);
  });
});

describe('my own post', () => {
  it('shows an edit on Post Detail and stores it', async () => {
    const user = await createTestUser();
    await createTestPost(user, { rhema: 'First words' });
    await renderApp({ user });

    await choosePostAction('First words', 'Edit');
    await enterText('Rhema', 'Better words');
    await pressButton('Save');

    expect(await screen.findByText('Better words')).toBeOnTheScreen();
    await waitForStoredPosts(user, [{ rhema: 'Better words', revision: 2 }]);
  });

  it('asks before closing an edit that is not saved', async () => {
    const user = await createTestUser();
    await createTestPost(user, { rhema: 'First words' });
    await renderApp({ user });
    await choosePostAction('First words', 'Edit');
    await enterText('Rhema', 'Better words');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('restores an unsaved edit after the app is killed', async () => {
    const user = await createTestUser();
    await createTestPost(user, { rhema: 'First words' });
    const device = await renderApp({ user });
    await choosePostAction('First words', 'Edit');
    await enterText('Rhema', 'Better words');

    await device.restart();
    await choosePostAction('First words', 'Edit');

    expect((await screen.findByLabelText('Rhema')).props.value).toBe('Better words');
  });

  it('leaves the feed when deleted, and the server keeps none of its text', async () => {
    const user = await createTestUser();
    await createTestPost(user, { rhema: 'First words' });
    await renderApp({ user });

    await choosePostAction('First words', 'Delete');
    await screen.findByText('Delete this post?');
    await pressButton('Delete');

    await waitFor(() => expect(screen.queryByText('First words')).toBeNull());
    const [tombstone] = await waitForStoredPosts(user, [{ status: 'deleted' }]);
    expect(tombstone.rhema).toBeUndefined();
  });

  it('moves to the personal space with Make private', async () => {
    const { user, groupId, launch } = await setUpGroupMember();
    await createTestPost(user, { rhema: 'First words', targetGroupIds: [groupId] });
    await launch();

    await choosePostAction('First words', 'Make private');
    await screen.findByText('Make this post private?');
    await pressButton('Make private');

    await waitForStoredPosts(user, [{ targetGroupIds: [getPersonalSpaceId(user.userId)] }]);
  });

  it('is shared as a trimmed copy, and the original stays private', async () => {
    const { user, groupId, launch } = await setUpGroupMember();
    const postId = await createTestPost(user, { rhema: 'First words', application: 'Secret' });
    await launch();

    await choosePostAction('First words', 'Share with a group');
    await screen.findByText(/Your original stays as it is/);
    await enterText('Application', '');
    await pressButton('Post');

    await waitForStoredPosts(user, [
      { application: 'Secret', targetGroupIds: [getPersonalSpaceId(user.userId)] },
      { application: '', targetGroupIds: [groupId], sourcePostId: postId },
    ]);
  });
});
