import { writeDocuments } from '../../../../tests/support/database';
import { createTestUser } from '../../../../tests/support/fixtures';
import { startHeadlessApp } from '../../../../tests/support/testDevice';
import { waitUntil } from '../../../../tests/support/waitUntil';

it('keeps a reported item hidden when the server drops its key', async () => {
  const user = await createTestUser();
  const storeKeys = (reportedItemKeys: string[]) =>
    writeDocuments({ [`accessLists/${user.userId}`]: { reportedItemKeys } });
  await storeKeys(['grace/post']);
  const { hiddenItemKeys, standing } = (await startHeadlessApp({ user })).getSession();
  await waitUntil(() => expect(hiddenItemKeys.getState()).toEqual(['grace/post']));

  await storeKeys([]);

  await waitUntil(() => expect(standing.getData().reportedItemKeys).toEqual([]));
  expect(hiddenItemKeys.getState()).toEqual(['grace/post']);
});
