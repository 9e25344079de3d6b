import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';

import { createPostData } from '../tests/support/fixtures';
import { GROUP_ID, setUpRulesEnvironment } from '../tests/support/rulesEnvironment';

const { seedDocuments, isAllowed, findAllowedRoles } = setUpRulesEnvironment();

const editRequest = (fields: object) => (firestore) =>
  updateDoc(doc(firestore, 'posts/request'), {
    ...fields,
    revision: 2,
    updatedAt: serverTimestamp(),
  });

beforeEach(() =>
  seedDocuments({
    'posts/request': createPostData('owner', {
      kind: 'life',
      category: 'prayer',
      targetGroupIds: [GROUP_ID],
    }),
  }),
);

it('lets only the author archive a request', async () => {
  expect(await findAllowedRoles(editRequest({ isArchived: true }))).toEqual(['owner']);
});

it('denies an isArchived that is not a boolean', async () => {
  expect(await isAllowed('owner', editRequest({ isArchived: 'yes' }))).toBe(false);
});

it('lets nobody write latestUpdate', async () => {
  const latestUpdate = { id: 'comment', body: 'News', createdAt: new Date() };
  expect(await findAllowedRoles(editRequest({ latestUpdate }))).toEqual([]);
});
