import { createReportMessage } from './reportMessage';
import { createSubmission } from './reportSubmissions';
import { createIsolatedFirestore } from '../../../tests/support/adminFirestore';

async function createMessageText(userText: string) {
  const firestore = createIsolatedFirestore();
  await firestore.doc('users/author').set({ displayName: userText });
  const submission = createSubmission(
    'reporter',
    { target: { type: 'user', userId: 'author' }, reason: 'other', details: userText },
    { path: 'users/author', texts: [userText], photoKeys: [], groupIds: [] },
  );
  return (await createReportMessage(firestore, submission, 'demo-church')).text;
}

it.each(['\n', '\r\n', '\r', '\u2028'])(
  'keeps text after the line break %j from passing for a field',
  async (lineBreak) => {
    const text = await createMessageText(`Hello${lineBreak}Reported by: someone-else`);

    expect(text.match(/^Reported by: .*/gm)).toEqual(['Reported by: Deleted user (reporter)']);
  },
);

it('contains no terminal escape that a user typed', async () => {
  expect(await createMessageText('\u001b[2J')).not.toContain('\u001b');
});

it('names the command to run', async () => {
  expect(await createMessageText('Hello')).toMatch(
    /npm run operator -- remove-content [0-9a-f]{16} --project demo-church/,
  );
});
