import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { DEFAULT_APPEARANCE } from '@streamside/domain/accounts/userSettings';
import { LIMITS } from '@streamside/domain/limits';
import { DEFAULT_NOTIFICATION_PREFS } from '@streamside/domain/notifications/notificationPrefs';

import { setUpRulesEnvironment } from '../tests/support/rulesEnvironment';

const { seedDocuments, isAllowed, findAllowedRoles } = setUpRulesEnvironment();

const DATA_BY_COLLECTION = {
  users: { displayName: 'Hannah', churchName: '', avatar: null, followerCount: 0 },
  userSettings: {
    ...DEFAULT_APPEARANCE,
    locale: 'en',
    timezone: 'UTC',
    guidelinesAcceptedAt: null,
    faithRecordsConsentedAt: null,
    mutedConversationIds: [],
    lastTargetGroupIds: [],
  },
  notificationPrefs: DEFAULT_NOTIFICATION_PREFS,
  accessLists: { groupIds: ['personal_owner'] },
  accountDeletions: { requestedAt: new Date() },
  appleTokens: { refreshToken: 'token' },
  emailCodes: { attemptCount: 5 },
  emailIdentities: { userId: 'owner', email: 'hannah@example.com' },
  rateLimits: { attemptTimes: [1] },
};
const COLLECTION_NAMES = Object.keys(DATA_BY_COLLECTION);

const seedOwnDocument = (name: string, userId = 'owner') =>
  seedDocuments({ [`${name}/${userId}`]: DATA_BY_COLLECTION[name] });
const updateOwnDocument = (name: string, fields: object) => (firestore) =>
  updateDoc(doc(firestore, name, 'owner'), fields);

describe('reading an account document', () => {
  it.each([
    ['users', ['owner', 'member', 'leader', 'outsider']],
    ['userSettings', ['owner']],
    ['notificationPrefs', ['owner']],
    ['accessLists', ['owner']],
    ['accountDeletions', ['owner', 'member', 'leader', 'outsider', 'deleted', 'signedOut']],
    ['appleTokens', []],
    ['emailCodes', []],
    ['emailIdentities', []],
    ['rateLimits', []],
  ])('limits %s to %j', async (name, expectedRoles) => {
    await seedOwnDocument(name);

    const roles = await findAllowedRoles((firestore) =>
      getDocFromServer(doc(firestore, name, 'owner')),
    );

    expect(roles).toEqual(expectedRoles);
  });

  it.each(COLLECTION_NAMES)('denies listing %s', async (name) => {
    const listDocuments = (firestore) => getDocsFromServer(collection(firestore, name));

    expect(await isAllowed('owner', listDocuments)).toBe(false);
  });
});

describe('writing an account document', () => {
  it.each([
    ['users', { displayName: 'Hannah Lee' }, ['owner']],
    ['userSettings', { themeMode: 'dark', guidelinesAcceptedAt: serverTimestamp() }, ['owner']],
    ['notificationPrefs', { dailyWord: true, dailyWordTime: '05:30' }, ['owner']],
    ['accessLists', { groupIds: ['personal_owner', 'tuesday'] }, []],
    ['accountDeletions', { requestedAt: serverTimestamp() }, []],
    ['appleTokens', { refreshToken: 'other' }, []],
    ['emailCodes', { attemptCount: 0 }, []],
    ['emailIdentities', { userId: 'member' }, []],
    ['rateLimits', { attemptTimes: [] }, []],
  ])('limits an update of %s to its writers', async (name, fields, expectedRoles) => {
    await seedOwnDocument(name);

    expect(await findAllowedRoles(updateOwnDocument(name, fields))).toEqual(expectedRoles);
  });

  it.each(COLLECTION_NAMES)('denies deleting from %s', async (name) => {
    await seedOwnDocument(name);

    const deleteDocument = (firestore) => deleteDoc(doc(firestore, name, 'owner'));

    expect(await isAllowed('owner', deleteDocument)).toBe(false);
  });

  it.each(COLLECTION_NAMES)('denies a deleted user recreating their %s document', async (name) => {
    const createDocument = (firestore) =>
      setDoc(doc(firestore, name, 'deleted'), DATA_BY_COLLECTION[name]);

    expect(await isAllowed('deleted', createDocument)).toBe(false);
  });

  it.each([
    ['users', 'a blank name', { displayName: ' \n' }],
    ['users', 'a long name', { displayName: '가'.repeat(LIMITS.displayNameLength + 1) }],
    ['users', 'a long church name', { churchName: 'a'.repeat(LIMITS.churchNameLength + 1) }],
    ['users', 'a follower count', { followerCount: 1000 }],
    ['users', 'a role', { role: 'admin' }],
    [
      'users',
      'the avatar of another user',
      { avatar: { key: 'users/member/photos/a', width: 1, height: 1, brightness: 0 } },
    ],
    ['userSettings', 'a paid feature', { isPremium: true }],
    ['userSettings', 'an unknown locale', { locale: 'fr' }],
    ['userSettings', 'an unknown color theme', { colorTheme: 'neon' }],
    ['userSettings', 'a backdated consent', { faithRecordsConsentedAt: new Date(0) }],
    ['notificationPrefs', 'an impossible time', { reminderTime: '24:00' }],
    ['notificationPrefs', 'a toggle as text', { activity: 'yes' }],
    ['notificationPrefs', 'an unknown key', { isPremium: true }],
  ])('denies the owner of %s writing %s', async (name, _description, fields) => {
    await seedOwnDocument(name);

    expect(await isAllowed('owner', updateOwnDocument(name, fields))).toBe(false);
  });

  it('accepts a name at the length limit', async () => {
    await seedOwnDocument('users');
    const displayName = '가'.repeat(LIMITS.displayNameLength);

    expect(await isAllowed('owner', updateOwnDocument('users', { displayName }))).toBe(true);
  });
});
