import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { createPostData } from '../support/fixtures';
import { createMemberProject } from '../support/memberProject';
import { enterText, pressButton, pressControl, pressTab } from '../support/renderApp';
import { createScheduleDocuments } from '../support/scheduleFixtures';
import { createChapterData } from '../support/scriptureFixtures';

const REFERENCE_LABEL = 'Passage reference';
const ENGLISH_CHAPTER = { 'scriptureChapters/en_John_15': createChapterData('en', 'John', 15) };
const KOREAN_CHAPTER = { 'scriptureChapters/ko_John_15': createChapterData('ko', 'John', 15) };

// Scripture is global data, so each test has a project of its own.
async function launchWithDocuments(documents = {}) {
  const project = await createMemberProject();
  await project.writeDocuments(documents);
  return project.launchApp();
}

async function openSelector() {
  await pressButton('Meditate');
  await pressButton('Choose a passage');
}

async function openComposerOn(reference: string) {
  await openSelector();
  await enterText(REFERENCE_LABEL, reference);
  await pressButton(/^Use /);
}

describe('the selector', () => {
  it('selects the range between two tapped verses, in either order', async () => {
    await launchWithDocuments();
    await openSelector();

    for (const label of ['John', '15', '8', '4']) await pressButton(label);

    expect(await screen.findByRole('button', { name: 'Use John 15:4–8' })).toBeOnTheScreen();
  });

  it('takes a Korean reference in the English app, offline', async () => {
    const device = await launchWithDocuments();
    device.goOffline();

    await openComposerOn('요한복음 3장 16~18절');

    expect(await screen.findByText('John 3:16–18')).toBeOnTheScreen();
    expect(screen.getByText('The text will appear once you’re connected.')).toBeOnTheScreen();
  });

  it('withdraws the passage and says why when the typed reference becomes invalid', async () => {
    await launchWithDocuments();
    await openSelector();
    await enterText(REFERENCE_LABEL, 'John 3:3');

    await enterText(REFERENCE_LABEL, 'John 3:37');

    expect(await screen.findByText('John 3 has verses 1 to 36.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Use / })).toBeNull();
  });

  it('offers the range that encloses separate verses', async () => {
    await launchWithDocuments();

    await openComposerOn('롬 8:28,31');

    expect(await screen.findByLabelText('Romans 8:28–31, change passage')).toBeOnTheScreen();
  });

  it('opens on the current passage', async () => {
    const project = await createMemberProject();
    await project.writeDocuments({ 'posts/own': createPostData(project.userId) });
    await project.launchApp();
    await pressButton(/Planted by the water/);
    await pressButton('Read Psalm 1:1–6');
    await pressButton('Meditate on this passage');

    await pressButton('Psalm 1:1–6, change passage');

    expect(await screen.findByRole('button', { name: '6', selected: true })).toBeOnTheScreen();
    await pressTab('Psalms');
    expect(await screen.findByRole('button', { name: 'Psalms', selected: true })).toBeOnTheScreen();
  });
});

describe('the composer’s passage', () => {
  it('quotes a tapped verse under what the rhema already has', async () => {
    await launchWithDocuments(ENGLISH_CHAPTER);
    await openComposerOn('John 15:4-5');
    await enterText('Rhema', 'My words');

    await pressControl('link', 'Sample John 15:5.');

    await waitFor(() =>
      expect(screen.getByLabelText('Rhema')).toHaveDisplayValue(
        'My words\nSample John 15:5. (15:5)',
        {
          normalizer: (text) => text,
        },
      ),
    );
  });

  it('shows and credits the other language’s text when this one has none', async () => {
    await launchWithDocuments(KOREAN_CHAPTER);

    await openComposerOn('John 15:4');

    expect(await screen.findByRole('link', { name: '예시 John 15:4.' })).toBeOnTheScreen();
    expect(screen.getByText(/^예시역 · 예시회/)).toBeOnTheScreen();
  });

  it('lets the user post when no translation has the text', async () => {
    await launchWithDocuments();
    await openComposerOn('John 15:4');
    await screen.findByText(/^The text of this passage isn’t available/);

    await enterText('Rhema', 'From my own Bible');
    await pressControl('checkbox', 'Only me');
    await pressButton('Post privately');

    expect(await screen.findByText('Saved to your personal space')).toBeOnTheScreen();
  });

  it('shows an opened chapter after a restart with no network', async () => {
    const device = await launchWithDocuments(ENGLISH_CHAPTER);
    await openComposerOn('John 15:4');
    await screen.findByRole('link', { name: 'Sample John 15:4.' });
    device.goOffline();
    await device.restart();

    await openComposerOn('John 15:9');

    expect(await screen.findByRole('link', { name: 'Sample John 15:9.' })).toBeOnTheScreen();
  });

  it('shows the group’s question for the day under it', async () => {
    const day = { passageRefs: ['John.15.1-John.15.8'], question: 'Where do you need pruning?' };
    await launchWithDocuments(createScheduleDocuments('group-0', { 1: day }));

    await openComposerOn('John 15:4');

    expect(await screen.findByText('Question from Group 0')).toBeOnTheScreen();
    expect(screen.getByText(day.question)).toBeOnTheScreen();
  });

  it('opens above the keyboard, which stays open', async () => {
    await launchWithDocuments(ENGLISH_CHAPTER);
    await openComposerOn('John 15:1-14');
    fireEvent(screen.getByLabelText('Application'), 'focus');
    jest.mocked(KeyboardController.dismiss).mockClear();

    await pressButton('Read John 15:1–14');

    const dock = within(screen.getByTestId('passage-dock'));
    expect(await dock.findAllByRole('link')).toHaveLength(14);
    expect(KeyboardController.dismiss).not.toHaveBeenCalled();
  });
});

it('shows a post’s passage in the translation that its author read', async () => {
  const project = await createMemberProject();
  const fields = { passageRef: 'John.15.4', passageLocale: 'ko', targetGroupIds: project.groupIds };
  await project.writeDocuments({
    ...ENGLISH_CHAPTER,
    ...KOREAN_CHAPTER,
    'posts/shared': createPostData(project.otherUserIds[0], fields),
  });
  await project.launchApp();
  await pressButton(/Planted by the water/);

  await pressButton('Read John 15:4');

  expect(await screen.findByText('예시 John 15:4.')).toBeOnTheScreen();
  expect(screen.getByText('예시역 · 예시회')).toBeOnTheScreen();
});
