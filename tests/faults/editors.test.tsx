import { LIMITS } from '@streamside/domain/limits';

import { createNoteEditor } from '@/stores/journal/noteEditorStore';
import { clearOverlays, overlayStore } from '@/stores/overlayStore';
import { createComposer } from '@/stores/posts/composerStore';

import { registerCleanup } from '../support/cleanup';
import { readDocument, readDocuments, where, writeDocuments } from '../support/database';
import { createTestGroup, createTestPost, createTestUser } from '../support/fixtures';
import { createTestNote } from '../support/noteFixtures';
import { waitForStoredPosts } from '../support/postActions';
import { startHeadlessApp } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

const DRAFT = { status: 'draft', publishedAt: null };
const PASSAGE = { passageRef: 'Ps.1.1-Ps.1.6' };

beforeEach(clearOverlays);

async function startSyncedDevice(user) {
  const device = await startHeadlessApp({ user });
  const { posts, notes, groups } = device.getSession();
  await Promise.all([posts.mirror.syncRecords(), notes.mirror.syncRecords()]);
  await waitUntil(() => expect(groups.getData()).toBeDefined());
  return device;
}

function writeFromOtherDevice(path: string, fields: object) {
  return writeDocuments({ [path]: { ...fields, revision: 2, updatedAt: new Date() } });
}

function saveRhema(composer, rhema: string) {
  composer.updateContent({ rhema });
  composer.autosave.flushSave();
}

describe('a post', () => {
  it('is announced as posted only once the server has it', async () => {
    const user = await createTestUser();
    const { groupId } = await createTestGroup(user);
    const device = await startSyncedDevice(user);
    const composer = createComposer(device.getSession(), 'meditation', {
      ...PASSAGE,
      targetGroupId: groupId,
    });
    saveRhema(composer, 'Planted');

    composer.publish();

    expect(overlayStore.getState().toast).toBeNull();
    await waitUntil(() => expect(overlayStore.getState().toast?.message).toBe('Posted'));
  });

  it('stays out of a group that a queued edit removed, when it is edited again', async () => {
    const user = await createTestUser();
    const groupIds = [(await createTestGroup(user)).groupId, (await createTestGroup(user)).groupId];
    const postId = await createTestPost(user, { targetGroupIds: groupIds });
    const device = await startSyncedDevice(user);
    const { posts } = device.getSession();
    const getPost = () => posts.ownPosts.getState().postsById[postId];
    device.goOffline();

    posts.editPost(getPost(), { targetGroupIds: [groupIds[0]] });
    posts.editPost(getPost(), { rhema: 'Edited again' });
    device.goOnline();

    await waitForStoredPosts(user, [{ rhema: 'Edited again', targetGroupIds: [groupIds[0]] }]);
  });

  it('takes an edit that began while it was queued and outlasted a restart', async () => {
    const user = await createTestUser();
    const device = await startSyncedDevice(user);
    const composer = createComposer(device.getSession(), 'meditation', PASSAGE);
    const postId = composer.state.getState().version.id;
    saveRhema(composer, 'First words');
    device.getSession().posts.queue.retryWrite(postId);
    await waitForStoredPosts(user, [{ status: 'draft' }]);
    device.goOffline();
    composer.publish();
    saveRhema(createComposer(device.getSession(), 'meditation', { postId }), 'Better words');
    await device.restart();
    device.goOnline();
    await waitUntil(() => expect(device.getSession().posts.queue.state.getState()).toEqual({}));

    createComposer(device.getSession(), 'meditation', { postId }).publish();

    await waitForStoredPosts(user, [{ status: 'published', rhema: 'Better words' }]);
  });

  it('does not make Only me the default for a user who had no group', async () => {
    const session = (await startSyncedDevice(await createTestUser())).getSession();
    await waitUntil(() => expect(session.settings.state.getState()).toBeDefined());
    const composer = createComposer(session, 'meditation', PASSAGE);
    saveRhema(composer, 'Alone');

    composer.publish();

    expect(session.settings.state.getState().lastTargetGroupIds).toEqual([]);
  });
});

describe('a draft', () => {
  async function openDraft() {
    const user = await createTestUser();
    const postId = await createTestPost(user, DRAFT);
    const session = (await startSyncedDevice(user)).getSession();
    const composer = createComposer(session, 'meditation', { postId });
    return { user, postId, composer, posts: session.posts };
  }

  it('keeps its overlong text as a draft when another device posts it', async () => {
    const { postId, composer, posts } = await openDraft();
    const longText = 'a'.repeat(LIMITS.postTextLength + 60);
    saveRhema(composer, longText);
    composer.close();
    await waitUntil(() => expect(posts.queue.state.getState()[postId].isRefused).toBe(true));

    await writeFromOtherDevice(`posts/${postId}`, { status: 'published', publishedAt: new Date() });
    await posts.mirror.syncChanges();

    expect(posts.ownPosts.getState()).toMatchObject({
      publishedPosts: [{ id: postId, rhema: 'Planted by the water' }],
      drafts: [{ rhema: longText }],
    });
  });

  it('shows and posts the text that another device added while it was open', async () => {
    const { user, postId, composer } = await openDraft();
    registerCleanup(composer.watchChanges());

    await writeFromOtherDevice(`posts/${postId}`, { rhema: 'Continued on the tablet' });
    await waitUntil(() =>
      expect(composer.state.getState().content.rhema).toBe('Continued on the tablet'),
    );
    composer.publish();

    await waitForStoredPosts(user, [{ status: 'published', rhema: 'Continued on the tablet' }]);
  });

  it('keeps unsaved typing when another device changes it', async () => {
    const { postId, composer, posts } = await openDraft();
    registerCleanup(composer.watchChanges());
    registerCleanup(composer.autosave.cancelSave);
    composer.updateContent({ rhema: 'Typing here' });

    await writeFromOtherDevice(`posts/${postId}`, { rhema: 'Continued on the tablet' });
    await posts.mirror.syncChanges();

    expect(composer.state.getState().content.rhema).toBe('Typing here');
  });
});

describe('a sermon note', () => {
  async function openNote() {
    const user = await createTestUser();
    const noteId = await createTestNote(user, { body: 'Original' });
    const { notes } = (await startSyncedDevice(user)).getSession();
    await writeFromOtherDevice(`sermonNotes/${noteId}`, { body: 'From the tablet' });
    const editor = createNoteEditor(notes, noteId);
    const readNotes = () => readDocuments('sermonNotes', where('ownerId', '==', user.userId));
    function saveBody(body: string) {
      editor.updateContent({ body });
      editor.flushChanges();
    }
    return { editor, readNotes, saveBody };
  }

  it('opens on a newer version, so that typing makes no second note', async () => {
    const { editor, readNotes, saveBody } = await openNote();

    registerCleanup(editor.watchChanges());
    await waitUntil(() => expect(editor.content.getState().body).toBe('From the tablet'));
    saveBody('From the tablet!');

    await waitUntil(async () =>
      expect(await readNotes()).toMatchObject([{ body: 'From the tablet!' }]),
    );
  });

  it('stores the time of a conflict copy until the user clears it', async () => {
    const { editor, saveBody } = await openNote();
    const readCopy = () => readDocument(`sermonNotes/${editor.getNoteId()}`);

    saveBody('From the phone');
    await waitUntil(async () => expect((await readCopy()).copiedAt.toMillis()).toBeGreaterThan(0));
    editor.clearCopyLabel();

    await waitUntil(async () => expect(await readCopy()).not.toHaveProperty('copiedAt'));
  });
});

it('keeps a setting from another device over an older one that was queued offline', async () => {
  const user = await createTestUser();
  const device = await startSyncedDevice(user);
  const path = `userSettings/${user.userId}`;
  device.goOffline();
  device.getSession().settings.updateFields({ colorTheme: 'olive', themeMode: 'dark' });
  await writeDocuments({
    [path]: { colorTheme: 'rose', changeTimes: { colorTheme: Date.now() + 1 } },
  });

  device.goOnline();

  await waitUntil(async () =>
    expect(await readDocument(path)).toMatchObject({ colorTheme: 'rose', themeMode: 'dark' }),
  );
});
