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

import { addLocalDays } from '@streamside/domain/dates/localDate';
import { addLocalDate, NOTE_TEXT_LIMITS } from '@streamside/domain/journal/noteContent';
import { SERVICE_TYPES } from '@streamside/domain/journal/sermonNote';

import { createNoteData } from '../tests/support/noteFixtures';
import { setUpRulesEnvironment } from '../tests/support/rulesEnvironment';

const { seedDocuments, isAllowed, findAllowedRoles } = setUpRulesEnvironment();

const NOTE_PATH = 'sermonNotes/note';
const TOMBSTONE = { ownerId: 'owner', status: 'deleted', writeId: 'write', deviceId: 'device' };

const seedNote = () => seedDocuments({ [NOTE_PATH]: createNoteData('owner') });
const writeData = (data) => (firestore) =>
  setDoc(doc(firestore, NOTE_PATH), { ...data, updatedAt: serverTimestamp() });
const writeNote = (fields = {}) => writeData(createNoteData('owner', fields));

describe('a stored note', () => {
  beforeEach(seedNote);

  it.each([
    ['read', (firestore) => getDocFromServer(doc(firestore, NOTE_PATH))],
    [
      'listed',
      (firestore) =>
        getDocsFromServer(
          query(collection(firestore, 'sermonNotes'), where('ownerId', '==', 'owner')),
        ),
    ],
    ['edited', writeNote({ revision: 2 })],
    ['replaced with a tombstone', writeData({ ...TOMBSTONE, revision: 2 })],
  ])('is %s only by its owner', async (_action, operation) => {
    expect(await findAllowedRoles(operation)).toEqual(['owner']);
  });

  it('cannot be taken over by another user', async () => {
    expect(await isAllowed('member', writeNote({ ownerId: 'member', revision: 2 }))).toBe(false);
  });

  it('cannot be hard-deleted', async () => {
    expect(await findAllowedRoles((firestore) => deleteDoc(doc(firestore, NOTE_PATH)))).toEqual([]);
  });

  it('refuses a write that skips a revision', async () => {
    expect(await isAllowed('owner', writeNote({ revision: 3 }))).toBe(false);
  });
});

it('never restores a deleted note', async () => {
  await seedDocuments({ [NOTE_PATH]: { ...TOMBSTONE, revision: 2, updatedAt: new Date() } });

  expect(await isAllowed('owner', writeNote({ revision: 3 }))).toBe(false);
});

describe('creating a note', () => {
  it('is allowed only in the user’s own name', async () => {
    expect(await findAllowedRoles(writeNote())).toEqual(['owner']);
  });

  it('is denied to a deleted account', async () => {
    expect(await isAllowed('deleted', writeNote({ ownerId: 'deleted' }))).toBe(false);
  });

  it.each(SERVICE_TYPES)('accepts the service type %s', async (serviceType) => {
    expect(await isAllowed('owner', writeNote({ serviceType }))).toBe(true);
  });

  it.each(Object.entries(NOTE_TEXT_LIMITS))('limits %s to %i characters', async (field, limit) => {
    expect(await isAllowed('owner', writeNote({ [field]: '말'.repeat(limit + 1) }))).toBe(false);
    expect(await isAllowed('owner', writeNote({ [field]: '말'.repeat(limit) }))).toBe(true);
  });

  it('accepts as many localDates as the app keeps', async () => {
    const days = Array.from({ length: 400 }, (_, index) => addLocalDays('2026-01-01', index));

    const localDates = addLocalDate(days, '2027-03-01');

    expect(await isAllowed('owner', writeNote({ localDates }))).toBe(true);
  });

  it.each([
    { serviceType: 'picnic' },
    { serviceDate: 'last Sunday' },
    { localDates: ['today'] },
    { isPremium: true },
  ])('refuses %j', async (fields) => {
    expect(await isAllowed('owner', writeNote(fields))).toBe(false);
  });
});
