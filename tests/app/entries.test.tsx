import { screen, waitFor, within } from '@testing-library/react-native';

import { createSharedPost } from '../support/commentFixtures';
import { createTestGroup, createTestPost, createTestUser } from '../support/fixtures';
import { attachPhotos } from '../support/lifeComposer';
import { nativeState } from '../support/nativeState';
import {
  choosePassage,
  choosePostAction,
  openMeditationComposer,
  waitForStoredPosts,
} from '../support/postActions';
import { REQUEST_FIELDS } from '../support/prayerFixtures';
import { enterText, pressButton, pressTab, renderApp } from '../support/renderApp';

const CHRISTMAS = new Date('2025-12-25T12:00:00Z');

it('jumps to a month of an earlier year', async () => {
  const user = await createTestUser();
  await createTestPost(user, { rhema: 'Earlier words' }, CHRISTMAS);
  await createTestPost(user, { rhema: 'Later words' }, new Date('2026-03-05T12:00:00Z'));
  await renderApp({ user });
  await pressTab('Journal');
  await pressButton(/March 2026/);

  await pressButton('Previous year');
  await pressButton('December 2025');

  const entries = within(screen.getByLabelText('Entries'));
  expect(entries.getByText('Earlier words')).toBeOnTheScreen();
  expect(entries.queryByText('Later words')).toBeNull();
});

describe('a private entry', () => {
  it('pages to the previous private entry, titled with its date', async () => {
    const user = await createTestUser();
    const { groupId } = await createTestGroup(user);
    await createTestPost(user, { rhema: 'Earlier words' }, CHRISTMAS);
    await createTestPost(user, { targetGroupIds: [groupId] }, new Date('2026-01-05T12:00:00Z'));
    await createTestPost(user, { rhema: 'Latest words' });
    await renderApp({ user });
    await pressTab('Journal');
    await screen.findByText('December 2025');
    await pressButton(/Latest words/);

    await pressButton('Previous entry');

    expect(await screen.findByRole('heading', { name: 'Thursday, December 25' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous entry' })).toBeDisabled();
  });
});

describe('a meditation’s photos', () => {
  async function openComposerWithPhoto() {
    const user = await createTestUser();
    await renderApp({ user });
    await openMeditationComposer();
    await choosePassage('John 15:4');
    await attachPhotos(1);
    return user;
  }

  it('are posted with it', async () => {
    const user = await openComposerWithPhoto();

    await enterText('Rhema', 'From my booklet');
    await pressButton('Post privately');

    await waitForStoredPosts(user, [{ status: 'published', photos: [expect.anything()] }]);
  });

  it('do not replace the four parts', async () => {
    await openComposerWithPhoto();

    await pressButton('Post privately');

    expect(await screen.findByText(/at least one/)).toBeOnTheScreen();
  });
});

describe('sharing as text', () => {
  it('copies my own post from its menu', async () => {
    const user = await createTestUser();
    await createTestPost(user, { rhema: 'Be still', application: 'Walk early' }, CHRISTMAS);
    await renderApp({ user });

    await choosePostAction('Be still', 'Copy text');

    await waitFor(() =>
      expect(nativeState.clipboardText).toBe(
        'Psalm 1:1–6 · Dec 25, 2025\n\n[Rhema]\nBe still\n\n[Application]\nWalk early',
      ),
    );
  });

  it('is offered right after posting', async () => {
    const { fakes } = await renderApp({ user: await createTestUser() });
    await openMeditationComposer();
    await choosePassage('John 15:4');
    await enterText('Rhema', 'Remain in me');
    await pressButton('Post privately');

    await pressButton('Share as text');

    expect(fakes.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining('Remain in me'),
    );
  });

  it('is not offered for another member’s post', async () => {
    await renderApp({ user: (await createSharedPost()).reader });
    await pressButton(/Planted by the water/);

    await pressButton('More');

    await screen.findByRole('button', { name: /^Report/ });
    expect(screen.queryByRole('button', { name: /Copy text|Share as text/ })).toBeNull();
  });
});

it('opens a book’s meditations from Activity', async () => {
  const user = await createTestUser();
  await createTestPost(user, { passageRef: 'Mark.2.4', rhema: 'Through the roof' }, CHRISTMAS);
  await renderApp({ user });
  await pressTab('Activity');
  await pressButton(/1 of 66 books/);

  await pressButton('Mark, 1 meditation');

  expect(
    await within(screen.getByLabelText('Mark')).findByText('Through the roof'),
  ).toBeOnTheScreen();
});

it('opens the month’s review from Activity', async () => {
  const user = await createTestUser();
  const answer = { answeredAt: new Date(), answerNote: 'I start Monday' };
  await createTestPost(user, { ...REQUEST_FIELDS, body: 'A job', ...answer }, CHRISTMAS);
  await renderApp({ user });
  await pressTab('Activity');

  await pressButton(/in review/);

  expect(await screen.findByText(/^Asked .+ · Answered /)).toBeOnTheScreen();
});
