import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createPostData } from '../support/fixtures';
import { nativeState } from '../support/nativeState';
import { createNoteData } from '../support/noteFixtures';
import {
  createReaderProject,
  findVerse,
  goToReference,
  openReader,
  pressVerse,
} from '../support/readerActions';
import { pressButton } from '../support/renderApp';
import { createTranslationDocuments } from '../support/scriptureFixtures';
import { waitUntil } from '../support/waitUntil';

async function launchReader(reference: string, createDocuments = (_userId: string) => ({})) {
  const project = await createReaderProject();
  await project.writeDocuments(createDocuments(project.userId));
  const device = await project.launchApp();
  await openReader(reference);
  return device;
}

const createKoreanRuth = () => createTranslationDocuments('ko', ['Ruth']);

it('turns back across books on a swipe', async () => {
  await launchReader('Rev 1');
  await screen.findByText('Sample Rev 1:1.');

  act(() =>
    fireGestureHandler(getByGestureTestId('swipe-pager'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, translationX: 200 },
    ]),
  );

  expect(await screen.findByText('Sample Jude 1:1.')).toBeOnTheScreen();
});

it('goes to a chosen book and chapter', async () => {
  await (await createReaderProject()).launchApp();
  await pressButton('Bible');

  await pressButton(/go to another chapter$/);
  await pressButton('Ruth');
  await pressButton('3');

  expect(await screen.findByText('Sample Ruth 3:1.')).toBeOnTheScreen();
});

it('resumes offline at the verse where the user stopped', async () => {
  const device = await launchReader('Ruth 2:18');
  await screen.findByText('Sample Ruth 2:18.');
  device.goOffline();
  await device.restart();

  await pressButton('Bible');

  expect(await screen.findByText('Sample Ruth 2:18.')).toBeOnTheScreen();
});

it('loads a chapter that failed offline once the device reconnects', async () => {
  const device = await launchReader('Ruth 1');
  act(device.goOffline);
  await goToReference('Rev 5');
  await screen.findByText('This chapter isn’t on your phone');

  act(device.goOnline);

  expect(await screen.findByText('Sample Rev 5:1.')).toBeOnTheScreen();
});

it('copies a run of verses with its reference and translation', async () => {
  await launchReader('Ruth 1');
  await pressVerse('Ruth 1:1');
  await pressVerse('Ruth 1:3');

  await pressButton('Copy');

  await waitUntil(() =>
    expect(nativeState.clipboardText).toBe(
      'Sample Ruth 1:1. Sample Ruth 1:2. Sample Ruth 1:3.\n\nRuth 1:1–3 (Sample Version)',
    ),
  );
});

it('shares a verse of the other translation in that language, with its credit', async () => {
  const device = await launchReader('Ruth 1', createKoreanRuth);
  await pressButton('More');
  await pressButton('Translations and downloads');
  await pressButton(/^예시역/);
  await pressButton(/예시 Ruth 1:2\./);

  await pressButton('Share');

  await waitUntil(() =>
    expect(device.fakes.shareSheet.shareText).toHaveBeenCalledWith(
      '예시 Ruth 1:2.\n\n룻기 1:2 (예시역 · 예시회)',
    ),
  );
});

it('opens the composer with the selected passage and its quotation', async () => {
  await launchReader('Ruth 1');
  await pressVerse('Ruth 1:2');

  await pressButton('Meditate');

  expect(await screen.findByLabelText('Ruth 1:2, change passage')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rhema')).toHaveDisplayValue('Sample Ruth 1:2. (1:2)');
});

it('shows a heading above a verse that has two numbers', async () => {
  const verses = [{ verse: 1, lastVerse: 2, heading: 'A famine', text: 'They left.' }];

  await launchReader('Ruth 1', () => ({ 'scriptureChapters/en_Ruth_1': { verses } }));

  expect(await screen.findByRole('heading', { name: 'A famine' })).toBeOnTheScreen();
  expect(screen.getByLabelText('1–2 They left.')).toBeOnTheScreen();
});

it('removes a highlight on a second tap of its color', async () => {
  await launchReader('Ruth 1');
  await pressVerse('Ruth 1:2');
  await pressButton('Red highlight');
  fireEvent.press(await findVerse('Ruth 1:2', 'Red highlight'));

  await pressButton('Remove highlight');

  expect(await screen.findByLabelText('2 Sample Ruth 1:2.')).toBeOnTheScreen();
});

it('marks where the user’s entries begin, and lists those that cover a verse', async () => {
  await launchReader('Ruth 1', (userId) => ({
    'posts/covering': createPostData(userId, { passageRef: 'Ruth.1.2-Ruth.1.4', rhema: 'Staying' }),
    'posts/earlier': createPostData(userId, { passageRef: 'Ruth.1.1', rhema: 'Leaving' }),
    'sermonNotes/note': createNoteData(userId, {
      passageRef: 'Ruth.1.2-Ruth.2.1',
      title: 'Famine',
    }),
  }));
  await findVerse('Ruth 1:2', 'You wrote about this');

  fireEvent.press(screen.getByLabelText('3 Sample Ruth 1:3.'));

  expect(await screen.findByLabelText(/^Sermon note, .*Famine$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Meditation, .*Staying$/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Meditation, .*Leaving$/)).toBeNull();
});

it('explains a translation that has not been imported', async () => {
  await launchReader('Ruth 1');

  await pressButton('More');
  await pressButton('Translations and downloads');

  expect(await screen.findByText(/^A Korean Bible hasn’t been added/)).toBeOnTheScreen();
});

it('offers the download in place of search, and searches once it is stored', async () => {
  await launchReader('Ruth 1');
  await pressButton('Search the Bible');

  await pressButton('Download Sample Version');

  expect(await screen.findByLabelText('Words or a phrase')).toBeOnTheScreen();
});

it('explains a chapter that has not been imported', async () => {
  await launchReader('John 3');

  expect(await screen.findByText('This chapter isn’t here yet')).toBeOnTheScreen();
});

it('returns to a note’s open editor, and opens no second one', async () => {
  await launchReader('Ruth 1', (userId) => ({
    'sermonNotes/note': createNoteData(userId, {
      passageRef: 'Ruth.1.2',
      passageLocale: 'en',
      title: 'Famine',
    }),
  }));
  await pressVerse('Ruth 1:2');
  await pressButton(/^Sermon note, /);
  await pressButton(/^Read/);
  await pressButton('Open in the Bible');
  await pressVerse('Ruth 1:2');

  await pressButton(/^Sermon note, /);

  expect(
    await screen.findAllByDisplayValue('Famine', { includeHiddenElements: true }),
  ).toHaveLength(1);
});
