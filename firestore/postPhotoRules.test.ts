import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { createPostData } from '../tests/support/fixtures';
import { GROUP_ID, setUpRulesEnvironment } from '../tests/support/rulesEnvironment';

const { seedDocuments, isAllowed } = setUpRulesEnvironment();

const POST_PATH = 'posts/post';

// A request may evaluate at most 1,000 expressions, and these writes come closest.
describe.each(['meditation', 'life'])('a %s post with five photos', (kind) => {
  const photos = [1, 2, 3, 4, 5].map((number) => ({
    key: `${POST_PATH}/photos/${number}`,
    width: 1,
    height: 1,
    brightness: 0,
  }));
  const fields = { kind, photos, targetGroupIds: [GROUP_ID] };
  const revisionFields = { revision: 2, updatedAt: serverTimestamp() };

  it('can be published from its draft', async () => {
    await seedDocuments({ [POST_PATH]: createPostData('owner', { ...fields, status: 'draft' }) });
    const post = {
      ...createPostData('owner', fields),
      ...revisionFields,
      publishedAt: serverTimestamp(),
    };

    expect(await isAllowed('owner', (firestore) => setDoc(doc(firestore, POST_PATH), post))).toBe(
      true,
    );
  });

  it('can be edited', async () => {
    await seedDocuments({ [POST_PATH]: createPostData('owner', fields) });
    const changes = { ...revisionFields, photos: [...photos].reverse() };

    expect(
      await isAllowed('owner', (firestore) => updateDoc(doc(firestore, POST_PATH), changes)),
    ).toBe(true);
  });
});
