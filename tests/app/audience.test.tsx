import { screen } from '@testing-library/react-native';

import { getPersonalSpaceId } from '@streamside/domain/groups/group';

import { writeDocuments } from '../support/database';
import { createTestGroup, createTestPost, createTestUser } from '../support/fixtures';
import {
  choosePassage,
  choosePostAction,
  openMeditationComposer,
  readPostsBy,
  waitForStoredPosts,
} from '../support/postActions';
import { enterText, pressButton, pressControl, renderApp } from '../support/renderApp';

async function createMember(groupNames: string[]) {
  const user = await createTestUser();
  const groupIds = [];
  for (const name of groupNames) groupIds.push((await createTestGroup(user, [], { name })).groupId);
  const rememberTargets = (lastTargetGroupIds: string[]) =>
    writeDocuments({ [`userSettings/${user.userId}`]: { lastTargetGroupIds } });
  return { user, groupIds, rememberTargets };
}

async function writeMeditation() {
  await openMeditationComposer();
  await choosePassage('John 15:4');
  await enterText('Rhema', 'Remain in me');
}

describe('the composer', () => {
  it('names a remembered group together with a newly chosen one', async () => {
    const { user, groupIds, rememberTargets } = await createMember([
      'Choir',
      'Dawn',
      'Men',
      'Youth',
    ]);
    await rememberTargets([groupIds[3]]);
    await renderApp({ user });
    await openMeditationComposer();

    await pressControl('checkbox', 'Choir');

    expect(screen.getByText('Choir, Youth')).toBeOnTheScreen();
  });

  it('lists every group before it posts to more than the screen names', async () => {
    const groupNames = Array.from({ length: 6 }, (_, index) => `Neighborhood ${index + 24}`);
    const { user, groupIds, rememberTargets } = await createMember(groupNames);
    await rememberTargets(groupIds);
    await renderApp({ user });
    await writeMeditation();

    await pressButton('Post');

    await screen.findByText('Who can see this?');
    // One chip in the bar and one line in the sheet.
    expect(screen.getAllByLabelText('Neighborhood 29')).toHaveLength(2);
    expect(await readPostsBy(user)).toEqual([]);
  });

  it('asks a member with no earlier choice, and preselects nothing', async () => {
    const { user, groupIds } = await createMember(['Choir']);
    await renderApp({ user });
    await writeMeditation();

    await pressButton('Post');
    await screen.findByText('Who can see this?');
    expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
    await pressControl('checkbox', 'Choir');
    await pressButton('Post');

    await waitForStoredPosts(user, [{ status: 'published', targetGroupIds: groupIds }]);
  });

  it('says that an overlong draft stays on this device', async () => {
    await renderApp({ user: await createTestUser() });
    await openMeditationComposer();

    await enterText('Rhema', 'a'.repeat(5060));

    expect(screen.getByText('Saved on this phone only')).toBeOnTheScreen();
  });

  it('shows the audience of each draft', async () => {
    const { user, groupIds } = await createMember(['Choir', 'Youth']);
    await createTestPost(user, { status: 'draft', publishedAt: null, targetGroupIds: groupIds });
    await renderApp({ user });

    await pressButton('Write');
    await pressButton(/Reflect on a passage/);

    expect(await screen.findByText('Choir, Youth')).toBeOnTheScreen();
  });

  it('offers a copy only groups, and asks for one', async () => {
    const { user } = await createMember(['Choir', 'Youth']);
    await createTestPost(user, { rhema: 'First words' });
    await renderApp({ user });
    await choosePostAction('First words', 'Share with a group');

    await pressButton('Post');

    await screen.findByText('Who can see this?');
    expect(screen.queryByRole('checkbox', { name: 'Only me' })).toBeNull();
  });
});

describe('an edit', () => {
  it('asks before it removes the last group', async () => {
    const { user, groupIds } = await createMember(['Choir']);
    await createTestPost(user, { rhema: 'First words', targetGroupIds: groupIds });
    await renderApp({ user });
    await choosePostAction('First words', 'Edit');
    await pressControl('checkbox', 'Choir');

    await pressButton('Save');
    await screen.findByText('Make this post private?');
    await pressButton('Make private');

    await waitForStoredPosts(user, [{ targetGroupIds: [getPersonalSpaceId(user.userId)] }]);
  });

  it('asks before a new category erases the answer note', async () => {
    const user = await createTestUser();
    const answer = { answeredAt: new Date(), answerNote: 'She is home' };
    await createTestPost(user, {
      kind: 'life',
      category: 'prayer',
      body: 'For my mother',
      ...answer,
    });
    await renderApp({ user });
    await choosePostAction('For my mother', 'Edit');
    await pressControl('radio', 'Thanks');

    await pressButton('Save');

    await screen.findByText('Remove the answer?');
    expect(await readPostsBy(user)).toMatchObject([{ answerNote: 'She is home' }]);
  });
});

describe('a post in several groups', () => {
  it('opens the list from its count of further groups', async () => {
    const { user, groupIds } = await createMember(['Choir']);
    await createTestPost(await createTestUser('Grace Kim'), {
      targetGroupIds: [...groupIds, 'other'],
    });
    await renderApp({ user });

    await pressButton('Audience: Choir +1');

    expect(await screen.findByText('1 group that you’re not in')).toBeOnTheScreen();
    expect(screen.getByText('Choir')).toBeOnTheScreen();
  });

  it('names its audience above the comment box too', async () => {
    const { user, groupIds } = await createMember(['Choir', 'Youth']);
    await createTestPost(user, { rhema: 'First words', targetGroupIds: groupIds });
    await renderApp({ user });

    await pressButton(/First words/);

    await screen.findByLabelText(/^Comment to/);
    expect(screen.getAllByText('Choir, Youth')).toHaveLength(2);
  });
});
