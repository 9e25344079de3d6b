import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readDocument, readDocuments, where } from '../support/database';
import { createTestUser } from '../support/fixtures';
import { nativeState, setAppState } from '../support/nativeState';
import { createTestNote } from '../support/noteFixtures';
import { choosePassage } from '../support/postActions';
import { enterText, pressButton, pressTab, renderApp } from '../support/renderApp';

const SEARCH_LABEL = /^Search title/;

async function openNotes(...notes: object[]) {
  const user = await createTestUser();
  const noteIds = await Promise.all(notes.map((fields) => createTestNote(user, fields)));
  const device = await renderApp({ user });
  await pressTab('Journal');
  await pressTab('Sermon notes');
  await screen.findAllByText(notes.length > 0 ? /Sunday AM/ : 'Write your first note');
  const readNotes = () => readDocuments('sermonNotes', where('ownerId', '==', user.userId));
  return { device, noteIds, readNotes };
}

describe('the list', () => {
  it('sorts notes by service date under their months', async () => {
    await openNotes(
      { title: 'Note in December', serviceDate: '2026-12-27' },
      { title: 'Note in January', serviceDate: '2027-01-03' },
    );

    const [first, second, third, fourth] = screen.getAllByText(/^Note in|^\w+ 202\d$/);

    expect(first).toHaveTextContent('January 2027');
    expect(second).toHaveTextContent('Note in January');
    expect(third).toHaveTextContent('December 2026');
    expect(fourth).toHaveTextContent('Note in December');
  });

  it('shows a service date of January 3 as January 3 in Los Angeles', async () => {
    nativeState.timezone = 'America/Los_Angeles';

    await openNotes({ serviceDate: '2027-01-03' });

    expect(screen.getByRole('button', { name: /Good Shepherd/ })).toHaveTextContent(/^Sun3/);
  });

  it('finds a note offline by each of its fields, and highlights the match', async () => {
    const { device } = await openNotes(
      {
        preacher: 'Pastor Jung',
        passageRef: 'John.10.11-John.10.18',
        body: `${'Earlier words. '.repeat(100)}He knows my name.`,
      },
      { title: 'Living Water' },
    );
    act(device.goOffline);

    for (const [input, expectedMatch] of [
      ['good', 'Good'],
      ['jung', 'Jung'],
      ['요 10:14', 'John 10:11–18'],
      ['knows', 'knows'],
    ]) {
      await enterText(SEARCH_LABEL, input);
      await waitFor(() =>
        expect(screen.getByTestId('search-match')).toHaveTextContent(expectedMatch),
      );
      expect(screen.getByText('1 result')).toBeOnTheScreen();
    }
  });
});

describe('the editor', () => {
  it('saves a new note with its date, service, preacher and text', async () => {
    const { readNotes } = await openNotes();
    await pressButton('New note');

    await pressButton(/^\w{3}, \w{3} \d+$/);
    const picker = await waitFor(() => screen.UNSAFE_getByType('DateTimePicker'));
    fireEvent(picker, 'valueChange', {}, new Date('2026-12-25T23:30Z'));
    await pressButton('Done');
    await pressButton(/^(Sunday [AP]M|Wednesday|Friday prayer|Dawn|Other)$/);
    await pressButton('Dawn');
    await enterText('Title', 'Immanuel ');
    await enterText('Preacher', 'Pastor Jung');
    await enterText('Notes', 'God with us');
    await pressButton('Back');

    await waitFor(async () =>
      expect(await readNotes()).toMatchObject([
        {
          serviceDate: '2026-12-25',
          serviceType: 'dawn',
          title: 'Immanuel',
          preacher: 'Pastor Jung',
          body: 'God with us',
        },
      ]),
    );
  });

  it('stores nothing for an untouched note', async () => {
    await openNotes();

    await pressButton('New note');
    await pressButton('Back');

    expect(await screen.findByText('Write your first note')).toBeOnTheScreen();
  });

  it('autosaves without touching the text of the field', async () => {
    await openNotes();
    await pressButton('New note');

    await enterText('Notes', '선한 목ㅈ ');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('선한 목ㅈ ', { normalizer: String });
  });

  it('sends the note when the app goes to the background', async () => {
    const { readNotes } = await openNotes({});
    await pressButton(/Good Shepherd/);
    await enterText('Notes', 'Typed just before the call');

    act(() => setAppState('background'));

    await waitFor(async () =>
      expect(await readNotes()).toMatchObject([{ body: 'Typed just before the call' }]),
    );
  });

  it('saves the passage that was chosen', async () => {
    const { readNotes } = await openNotes();
    await pressButton('Write your first note');

    await choosePassage('John 10:11-18');
    await pressButton('Back');

    await waitFor(async () =>
      expect(await readNotes()).toMatchObject([{ passageRef: 'John.10.11-John.10.18' }]),
    );
  });

  it('suggests a recent preacher', async () => {
    await openNotes({ preacher: 'Rev. Hope Han' });
    await pressButton('New note');

    await pressButton(/^Rev. Hope Han$/);

    expect(screen.getByLabelText('Preacher')).toHaveDisplayValue('Rev. Hope Han');
  });

  it('says that a note past a limit is only on this device', async () => {
    await openNotes({});
    await pressButton(/Good Shepherd/);

    await enterText('Title', 'a'.repeat(101));
    expect(await screen.findByText(/^Title is over 100 characters/)).toBeOnTheScreen();
    await pressButton('Back');

    expect(await screen.findByText('Too long to back up')).toBeOnTheScreen();
  });

  it('deletes a note after asking', async () => {
    const { noteIds } = await openNotes({});
    await pressButton(/Good Shepherd/);

    await pressButton('More');
    await pressButton('Delete note');
    await screen.findByText('Delete this note?');
    await pressButton('Delete');

    await screen.findByText('Write your first note');
    await waitFor(async () =>
      expect((await readDocument(`sermonNotes/${noteIds[0]}`)).status).toBe('deleted'),
    );
  });
});
