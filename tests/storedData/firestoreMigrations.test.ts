import { Timestamp } from 'firebase-admin/firestore';

import { getLocalDate } from '@streamside/domain/dates/localDate';
import { getWeekStart } from '@streamside/domain/dates/week';

import version1Fixture from './firestore.v1.json';
import version2Fixture from './firestore.v2.json';
import { decodeDocuments, listParseIssues } from './storedDocuments';
import { runMigrations } from '../../scripts/migrations/runMigrations';
import { createIsolatedFirestore } from '../support/adminFirestore';

const FIXTURE_DATE = '2027-01-10';
const POST_NOTIFICATION_PATH = 'notifications/groupPost_prayer_grace_hannah';
const today = getLocalDate(Date.now(), 'UTC');

const createPhoto = (key: string) => ({ key, width: 800, height: 600, brightness: 0 });
const oldUpload = { ownerId: 'hannah', createdAt: { timestamp: '2020-01-01T00:00:00.000Z' } };

/** The fixture has no photo. These uploads are old enough for the migration's sweep. */
const PHOTO_DOCUMENTS = {
  'posts/draft': {
    ...version1Fixture['posts/prayer'],
    authorId: 'hannah',
    status: 'draft',
    publishedAt: null,
    photos: [createPhoto('posts/draft/photos/picnic')],
  },
  'posts/draft/photos/picnic': oldUpload,
  'posts/draft/photos/picnic-thumbnail': oldUpload,
  'conversations/group_tuesday/messages/photo': {
    senderId: 'hannah',
    body: '',
    photo: createPhoto('conversations/group_tuesday/photos/picnic'),
    sentAt: oldUpload.createdAt,
    erasedAt: null,
  },
  'conversations/group_tuesday/photos/picnic': oldUpload,
  'conversations/group_tuesday/photos/picnic-thumbnail': oldUpload,
};

async function restoreDatabase(fixture: object) {
  const firestore = createIsolatedFirestore();
  const documents = decodeDocuments(fixture, (isoTime) => Timestamp.fromDate(new Date(isoTime)));
  await Promise.all(Object.entries(documents).map(([path, data]) => firestore.doc(path).set(data)));
  return {
    documents,
    migrateData: () => runMigrations(firestore, { isDryRun: false, printLine() {} }),
    async readDocuments(paths: string[]) {
      const snapshots = await firestore.getAll(...paths.map((path) => firestore.doc(path)));
      return Object.fromEntries(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
    },
  };
}

describe('the database of version 1.0, migrated twice', () => {
  async function migrateTwice() {
    // Only recent posts get a sharing mark, so the fixture's day becomes today.
    const json = JSON.stringify({ ...version1Fixture, ...PHOTO_DOCUMENTS });
    const database = await restoreDatabase(JSON.parse(json.replaceAll(FIXTURE_DATE, today)));
    await database.migrateData();
    return { ...database, secondChangeCount: await database.migrateData() };
  }

  it('keeps every document and field, except the notification of a new post', async () => {
    const { documents, readDocuments } = await migrateTwice();

    expect(await readDocuments(Object.keys(documents))).toMatchObject({
      ...documents,
      [POST_NOTIFICATION_PATH]: undefined,
    });
  });

  it('has what version 1.1 derives from it', async () => {
    const { readDocuments } = await migrateTwice();
    const expectedDocuments = {
      'appConfig/release': { minimumAppVersion: '1.1.0' },
      'groupDirectory/tuesday': { isListed: true },
      'memberNames/tuesday': { namesByUserId: { grace: 'Grace Kim', hannah: 'Hannah Lee' } },
      'notifications/memberJoined_tuesday_grace_hannah': { expiresAt: expect.any(Timestamp) },
      'readMarks/group_tuesday_grace': { lastReadAt: expect.any(Timestamp) },
      'sharingSummaries/tuesday': {
        lastActiveTimes: { grace: expect.any(Number), hannah: expect.any(Number) },
      },
      [`sharingWeeks/tuesday_${getWeekStart(today)}`]: {
        postIds: { grace: { [today]: 'prayer' }, hannah: { [today]: 'shared' } },
      },
    };

    expect(await readDocuments(Object.keys(expectedDocuments))).toMatchObject(expectedDocuments);
  });

  it('is unchanged by the second run', async () => {
    expect((await migrateTwice()).secondChangeCount).toBe(0);
  });
});

describe('the database of version 1.1', () => {
  it('parses', () => {
    expect(listParseIssues(version2Fixture)).toEqual([]);
  });

  it('needs no migration', async () => {
    const { migrateData } = await restoreDatabase(version2Fixture);

    expect(await migrateData()).toBe(0);
  });
});
