import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  setDoc,
} from 'firebase/firestore';

import { setUpRulesEnvironment } from '../tests/support/rulesEnvironment';

const { seedDocuments, findAllowedRoles } = setUpRulesEnvironment();

describe.each([
  'dailyPassages/2027-01-01_en',
  'scriptureChapters/en_Ps_1',
  'scriptureBooks/en_Ps',
  'scriptureManifests/en',
])('%s', (path) => {
  beforeEach(() => seedDocuments({ [path]: { chapter: 1 } }));

  it('is readable with any sign-in', async () => {
    const allowedRoles = await findAllowedRoles((client) => getDocFromServer(doc(client, path)));

    expect(allowedRoles).toEqual(['owner', 'member', 'leader', 'outsider', 'deleted']);
  });

  it('cannot be written by a client', async () => {
    expect(await findAllowedRoles((client) => setDoc(doc(client, path), {}))).toEqual([]);
  });

  it('cannot be deleted by a client', async () => {
    expect(await findAllowedRoles((client) => deleteDoc(doc(client, path)))).toEqual([]);
  });
});

it.each(['scriptureChapters', 'scriptureBooks'])('lets no client list %s', async (name) => {
  const allowedRoles = await findAllowedRoles((client) =>
    getDocsFromServer(collection(client, name)),
  );

  expect(allowedRoles).toEqual([]);
});
