import { fireEvent, screen } from '@testing-library/react-native';

import { LIMITS } from '@streamside/domain/limits';

import { readDocument } from '../support/database';
import { createTestGroup, createTestPost, createTestUser } from '../support/fixtures';
import { enterText, pressButton, pressControl, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const PRAYER = { kind: 'life', category: 'prayer', body: 'Wisdom about the job offer' };
const ANSWER = { answeredAt: new Date('2020-01-08T12:00Z'), answerNote: 'We felt at peace' };
const NO_ANSWER = { answeredAt: null, answerNote: '' };

async function openOwnPrayer(fields = {}) {
  const user = await createTestUser();
  const postId = await createTestPost(user, { ...PRAYER, ...fields });
  await renderApp({ user });
  fireEvent.press(await screen.findByText(PRAYER.body));
  return {
    waitForStoredFields: (expectedFields) =>
      waitUntil(async () =>
        expect(await readDocument(`posts/${postId}`)).toMatchObject(expectedFields),
      ),
  };
}

describe('an answered prayer request', () => {
  it.each(['', 'We felt at peace'])(
    'is marked by its author with the note %j',
    async (answerNote) => {
      const { waitForStoredFields } = await openOwnPrayer();

      await pressButton('Mark as answered');
      await enterText('Note', ` ${answerNote} `);
      await pressButton('Mark as answered');

      expect(await screen.findByText(/^Answered on/)).toBeOnTheScreen();
      await waitForStoredFields({ answeredAt: expect.anything(), answerNote });
    },
  );

  it('keeps a note past the limit in the form, with the reason', async () => {
    await openOwnPrayer();
    const longNote = '가'.repeat(LIMITS.answerNoteLength + 1);

    await pressButton('Mark as answered');
    await enterText('Note', longNote);
    await pressButton('Mark as answered');

    expect(await screen.findByRole('alert', { name: /1,000/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(longNote);
  });

  it('keeps its date when the note is edited', async () => {
    const { waitForStoredFields } = await openOwnPrayer(ANSWER);

    await pressButton('Edit note');
    await enterText('Note', 'We stayed');
    await pressButton('Save');

    await waitForStoredFields({ answerNote: 'We stayed' });
    expect(screen.getByText('Answered on Jan 8, 2020')).toBeOnTheScreen();
  });

  it('can be reopened', async () => {
    const { waitForStoredFields } = await openOwnPrayer(ANSWER);

    await pressButton('Reopen request');
    await pressButton('Reopen');

    await waitForStoredFields(NO_ANSWER);
  });

  it('loses its answer when it becomes another category', async () => {
    const { waitForStoredFields } = await openOwnPrayer(ANSWER);

    await pressButton('More');
    await pressButton('Edit');
    await pressControl('radio', 'Thanks');
    await pressButton('Save');
    await pressButton('Remove and save');

    await waitForStoredFields({ category: 'thanks', ...NO_ANSWER });
  });

  it('shows another member the answer and no way to change it', async () => {
    const [author, reader] = await Promise.all([createTestUser('Grace Kim'), createTestUser()]);
    const { groupId } = await createTestGroup(author, [reader]);
    await createTestPost(author, { ...PRAYER, ...ANSWER, targetGroupIds: [groupId] });
    await renderApp({ user: reader });

    fireEvent.press(await screen.findByText(ANSWER.answerNote));

    await screen.findByRole('button', { name: 'More' });
    expect(screen.getByText('Answered on Jan 8, 2020')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit note|Reopen request/ })).toBeNull();
  });
});
