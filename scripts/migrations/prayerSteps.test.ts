import { runMigrations } from './runMigrations';
import { createIsolatedFirestore } from '../../tests/support/adminFirestore';
import { createCommentData } from '../../tests/support/commentDocuments';
import { createPostData } from '../../tests/support/fixtures';

it('copies the latest update of a stored prayer request', async () => {
  const firestore = createIsolatedFirestore();
  const ref = firestore.doc('posts/request');
  await ref.set(createPostData('grace', { kind: 'life', category: 'prayer', commentCount: 1 }));
  await ref
    .collection('comments')
    .add(createCommentData('request', 'grace', { body: 'Home again' }));

  await runMigrations(firestore, { isDryRun: false, printLine() {} });

  expect((await ref.get()).get('latestUpdate.body')).toBe('Home again');
});
