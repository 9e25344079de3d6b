import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';

import { BOOKS } from '@streamside/domain/scripture/books';
import { HIGHLIGHT_COLORS } from '@streamside/domain/scripture/highlight';

import { createHighlightData } from '../tests/support/highlightFixtures';
import { setUpRulesEnvironment } from '../tests/support/rulesEnvironment';

const { seedDocuments, isAllowed, findAllowedRoles } = setUpRulesEnvironment();

const PATH = 'highlights/highlight';
const TOMBSTONE = { ownerId: 'owner', status: 'deleted', writeId: 'write', deviceId: 'device' };

const writeData =
  (data, path = PATH) =>
  (client) =>
    setDoc(doc(client, path), { ...data, updatedAt: serverTimestamp() });
const writeHighlight = (fields = {}, path = PATH) =>
  writeData(createHighlightData('owner', fields), path);
const listHighlights = (client) =>
  getDocsFromServer(query(collection(client, 'highlights'), where('ownerId', '==', 'owner')));

describe('a new highlight', () => {
  it.each(['member', 'deleted'])(
    'is refused in another name or without an account: %s',
    async (role) => {
      const ownerId = role === 'deleted' ? role : 'owner';

      expect(await isAllowed(role, writeHighlight({ ownerId }))).toBe(false);
    },
  );

  it('takes every book and color', async () => {
    const writes = BOOKS.map(({ id }, index) =>
      writeHighlight(
        { bookId: id, color: HIGHLIGHT_COLORS[index % HIGHLIGHT_COLORS.length] },
        `highlights/${id}`,
      ),
    );

    expect(
      await isAllowed('owner', (client) => Promise.all(writes.map((write) => write(client)))),
    ).toBe(true);
  });

  it.each([
    { bookId: 'Xyz' },
    { chapter: 0 },
    { chapter: 1.5 },
    { verse: 177 },
    { verse: '4' },
    { color: 'black' },
    { passageLocale: null },
    { createdAt: 1 },
    { status: 'draft' },
    { revision: 2 },
    { note: 'Text' },
  ])('is refused with %j', async (fields) => {
    expect(await isAllowed('owner', writeHighlight(fields))).toBe(false);
  });
});

describe('a stored highlight', () => {
  beforeEach(() => seedDocuments({ [PATH]: createHighlightData('owner') }));

  it.each([
    ['read', (client) => getDocFromServer(doc(client, PATH))],
    ['listed', listHighlights],
    ['replaced with a tombstone', writeData({ ...TOMBSTONE, revision: 2 })],
  ])('is %s only by its owner', async (_action, operation) => {
    expect(await findAllowedRoles(operation)).toEqual(['owner']);
  });

  it.each([
    ['edited', writeHighlight({ revision: 2, color: 'red' })],
    ['hard-deleted', (client) => deleteDoc(doc(client, PATH))],
  ])('cannot be %s', async (_action, operation) => {
    expect(await findAllowedRoles(operation)).toEqual([]);
  });

  it('cannot be replaced with another user’s tombstone', async () => {
    expect(
      await isAllowed('member', writeData({ ...TOMBSTONE, ownerId: 'member', revision: 2 })),
    ).toBe(false);
  });
});
