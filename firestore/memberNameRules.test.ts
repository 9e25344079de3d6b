import { doc, getDocFromServer, setDoc } from 'firebase/firestore';

import { GROUP_ID, setUpRulesEnvironment } from '../tests/support/rulesEnvironment';

const { seedDocuments, findAllowedRoles } = setUpRulesEnvironment();

const PATH = `memberNames/${GROUP_ID}`;
const DATA = { namesByUserId: { owner: 'Hannah' } };

beforeEach(() => seedDocuments({ [PATH]: DATA }));

it('lets only the group’s members read its names', async () => {
  const roles = await findAllowedRoles((firestore) => getDocFromServer(doc(firestore, PATH)));
  expect(roles).toEqual(['owner', 'member', 'leader']);
});

it('lets nobody write them', async () => {
  expect(await findAllowedRoles((firestore) => setDoc(doc(firestore, PATH), DATA))).toEqual([]);
});
