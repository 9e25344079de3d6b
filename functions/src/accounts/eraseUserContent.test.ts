import { eraseUserContent } from './eraseUserContent';
import { createIsolatedFirestore } from '../../../tests/support/adminFirestore';

async function eraseGraceFrom(path: string, data: object) {
  const firestore = createIsolatedFirestore();
  await firestore.doc(path).set(data);
  await eraseUserContent({ firestore, userId: 'grace' });
  return (await firestore.doc(path).get()).data();
}

it.each([
  ['accessLists/hannah', 'reportedItemKeys'],
  ['groups/tuesday', 'hiddenItemKeys'],
])('removes only the user’s item keys from %s', async (path, field) => {
  const keys = ['grace/post', 'grace2/post', 'daniel/grace', 'grace/comment'];

  expect(await eraseGraceFrom(path, { [field]: keys })).toEqual({
    [field]: ['grace2/post', 'daniel/grace'],
  });
});

it('keeps a reply to the user, without its addressee', async () => {
  const reply = { authorId: 'hannah', body: 'Thank you', deletedAt: null };

  expect(
    await eraseGraceFrom('posts/post/comments/reply', { ...reply, addresseeId: 'grace' }),
  ).toEqual(reply);
});
