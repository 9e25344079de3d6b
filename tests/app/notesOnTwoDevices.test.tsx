import { screen, waitFor } from '@testing-library/react-native';

import { writeDocuments } from '../support/database';
import { createTestUser } from '../support/fixtures';
import { createTestNote } from '../support/noteFixtures';
import { pressButton, pressTab, renderApp } from '../support/renderApp';

async function openNoteList(fields: object) {
  const user = await createTestUser();
  const noteId = await createTestNote(user, fields);
  await renderApp({ user });
  await pressTab('Journal');
  await pressTab('Sermon notes');
  await screen.findByText('Good Shepherd');
  return `sermonNotes/${noteId}`;
}

it('opens the text that another device wrote while the list was on screen', async () => {
  const path = await openNoteList({ body: 'Original' });
  await writeDocuments({ [path]: { body: 'From the tablet', revision: 2, updatedAt: new Date() } });

  await pressButton(/Good Shepherd/);

  expect(await screen.findByDisplayValue('From the tablet')).toBeOnTheScreen();
});

it('labels another device’s conflict copy with its time until the label is cleared', async () => {
  await openNoteList({ copiedAt: new Date() });
  await pressButton(/Copy from .*\d:\d\d/);

  await pressButton('Clear label');

  await waitFor(() => expect(screen.queryByText(/^Copy from/)).toBeNull());
});
