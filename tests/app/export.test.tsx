import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';
import { strFromU8, strToU8, unzipSync } from 'fflate';
import { Bytes } from 'firebase/firestore/lite';

import type { ExportFormat } from '@streamside/domain/journal/journalExport';
import { getVariantKeys } from '@streamside/domain/photos/photoKeys';

import { createExportFile } from '@/tasks/exportFile';

import { writeDocuments } from '../support/database';
import {
  createPostContent,
  createTestGroup,
  createTestPost,
  createTestUser,
} from '../support/fixtures';
import { createHighlightData } from '../support/highlightFixtures';
import { parseTestImage } from '../support/imageMocks';
import { createTestNote } from '../support/noteFixtures';
import { pressButton, pressControl, pressTab, renderApp } from '../support/renderApp';
import { createScheduleDocuments } from '../support/scheduleFixtures';
import { startHeadlessApp } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

const POST_TIME = new Date('2026-12-25T12:00:00Z');
const PHOTO_BYTES = new Uint8Array([0xff, 0xd8, 1, 2, 3, 0xff, 0xd9]);

function createComment(author, postId: string, fields: object) {
  const times = { createdAt: new Date(), editedAt: null, deletedAt: null };
  return writeDocuments({
    [`posts/${postId}/comments/${randomUUID()}`]: {
      postId,
      authorId: author.userId,
      parentCommentId: null,
      ...times,
      ...fields,
    },
  });
}

async function exportFromNewDevice(user, format: ExportFormat, prepareSession?) {
  const device = await startHeadlessApp({ user });
  await prepareSession?.(device.getSession());
  const { uri, omissions } = await createExportFile(device.getSession(), format);
  return { omissions, bytes: await device.fakes.fileStore.readBytes(uri) };
}

async function createPhotoPost(user, { isStored, brightness = 0, bytes = PHOTO_BYTES }) {
  const postId = await createTestPost(user, { kind: 'life' }, POST_TIME);
  const key = `posts/${postId}/photos/photo`;
  const photo = {
    ownerId: user.userId,
    bytes: Bytes.fromUint8Array(bytes),
    createdAt: POST_TIME,
  };
  await writeDocuments({
    [`posts/${postId}`]: { photos: [{ key, width: 800, height: 600, brightness }] },
    ...Object.fromEntries(getVariantKeys(key).map((path) => [path, isStored ? photo : null])),
  });
}

describe('the file', () => {
  it('holds posts, queued drafts, notes and comments from a former group', async () => {
    const user = await createTestUser();
    await createTestPost(user, { rhema: 'My post' });
    await createTestNote(user, { body: 'My note' });
    const otherPostId = await createTestPost({ userId: 'other' }, { targetGroupIds: ['former'] });
    await createComment(user, otherPostId, { body: 'My comment' });
    await createComment(user, otherPostId, { body: '', deletedAt: new Date() });
    const draftContent = createPostContent(user.userId, { rhema: 'My draft' });

    const { bytes } = await exportFromNewDevice(user, 'json', ({ posts }) =>
      posts.saveDraft({ id: randomUUID(), revision: 0 }, draftContent),
    );

    expect(JSON.parse(strFromU8(bytes))).toMatchObject({
      omissions: [],
      posts: [{ rhema: 'My post' }],
      drafts: [{ rhema: 'My draft' }],
      sermonNotes: [{ body: 'My note' }],
      comments: [{ body: 'My comment' }],
    });
  });

  it.each([
    ['json', '"passageRef": "John.15.4"'],
    ['markdown', '- John 15:4 · Green highlight'],
  ])('holds highlights as %s', async (format, expectedText) => {
    const user = await createTestUser();
    await writeDocuments({ [`highlights/${randomUUID()}`]: createHighlightData(user.userId) });

    const { bytes } = await exportFromNewDevice(user, format);

    expect(strFromU8(bytes)).toContain(expectedText);
  });

  it.each(['json', 'markdown'])('holds the personal reading schedule as %s', async (format) => {
    const user = await createTestUser();
    const day = { passageRefs: ['Ps.4.1'], question: 'What keeps me awake' };
    await writeDocuments(createScheduleDocuments(`personal_${user.userId}`, { 0: day }));

    const { bytes } = await exportFromNewDevice(user, format, ({ groups }) =>
      waitUntil(() => expect(groups.getData()).toBeDefined()),
    );

    expect(strFromU8(bytes)).toContain('What keeps me awake');
  });

  it('holds nothing of other users', async () => {
    const user = await createTestUser();
    const postId = await createTestPost(user, { reactionUserIds: { amen: ['friend'] } });
    await createComment({ userId: 'friend' }, postId, { body: 'From a friend' });

    const { bytes } = await exportFromNewDevice(user, 'json');

    expect(strFromU8(bytes)).not.toContain('friend');
  });

  it('writes Markdown in which the user’s text stays text', async () => {
    const user = await createTestUser();
    await createTestPost(user, { rhema: '# 선한 목자', application: '{{count}}' }, POST_TIME);
    await createTestNote(user, { title: '<b>A & B</b>', preacher: '$t(key)', body: '- 아멘' });

    const { bytes } = await exportFromNewDevice(user, 'markdown');

    expect(strFromU8(bytes).trim().split('\n\n').slice(2)).toEqual([
      '## Posts',
      '### Friday, December 25, 2026 · Psalm 1:1–6',
      '*Meditation · Only me*',
      '**Rhema**',
      '\\# 선한 목자',
      '**Application**',
      '{{count}}',
      '## Sermon notes',
      '### Sunday, January 3, 2027 · \\<b\\>A \\& B\\</b\\>',
      '*Sunday AM · \\$t(key)*',
      '\\- 아멘',
    ]);
  });

  it('puts each comment under its entry, or under the author and date of another’s post', async () => {
    const [user, friend] = await Promise.all([createTestUser(), createTestUser('Grace Kim')]);
    const { groupId } = await createTestGroup(user, [friend]);
    const entryId = await createTestPost(user, { rhema: 'First entry' }, POST_TIME);
    await createTestPost(user, { rhema: 'Second entry' });
    const friendPostId = await createTestPost(friend, { targetGroupIds: [groupId] }, POST_TIME);
    const formerPostId = await createTestPost(friend, { targetGroupIds: ['former'] });
    await createComment(user, entryId, { body: 'A week later' });
    await createComment(user, friendPostId, { body: 'Amen, Grace' });
    await createComment(user, formerPostId, { body: 'Farewell' });

    const markdown = strFromU8((await exportFromNewDevice(user, 'markdown')).bytes);

    expect(markdown).toMatch(/First entry\n\n#### Follow-up note .*\n\nA week later\n\n### /);
    expect(markdown).toMatch(
      /Grace Kim’s post of Friday, December 25, 2026\n\n#### .*\n\nAmen, Grace/,
    );
    expect(markdown).toMatch(/no longer available\n\n#### .*\n\nFarewell/);
  });

  it('prints a page in which the user’s text stays text', async () => {
    const user = await createTestUser();
    const markup = '<script>"A" & B</script>';
    const { groupId } = await createTestGroup(user, [], { name: markup });
    const postId = await createTestPost(user, {
      rhema: markup,
      application: markup,
      targetGroupIds: [groupId],
    });
    await createComment(user, postId, { body: markup });
    await createTestNote(user, { title: markup, preacher: markup, body: markup });

    const html = strFromU8(
      (
        await exportFromNewDevice(user, 'pdf', ({ groups }) =>
          waitFor(() => expect(groups.getData()).toHaveLength(2)),
        )
      ).bytes,
    );

    expect(html).not.toContain('<script');
    expect(html.match(/&lt;script&gt;&quot;A&quot; &amp; B&lt;\/script&gt;/g)).toHaveLength(7);
  });

  it('prints each photo’s thumbnail inside the page', async () => {
    const user = await createTestUser();
    await createPhotoPost(user, { isStored: true });

    const html = strFromU8((await exportFromNewDevice(user, 'pdf')).bytes);

    expect(html).toContain(`base64,${Bytes.fromUint8Array(PHOTO_BYTES).toBase64()}"`);
  });

  it('archives each photo where both documents point to it', async () => {
    const user = await createTestUser();
    await createPhotoPost(user, { isStored: true });
    const photoPath = 'photos/2026-12-25-1.jpg';

    const files = unzipSync((await exportFromNewDevice(user, 'zip')).bytes);

    expect([...files[photoPath]]).toEqual([...PHOTO_BYTES]);
    expect(strFromU8(files['journal.md'])).toContain(`![](${photoPath})`);
    expect(JSON.parse(strFromU8(files['journal.json'])).posts[0].photos[0].path).toBe(photoPath);
  });

  it('archives a darkened photo as dark as the app shows it', async () => {
    const user = await createTestUser();
    const bytes = strToU8(JSON.stringify({ width: 800, height: 600 }));
    await createPhotoPost(user, { isStored: true, brightness: -100, bytes });

    const files = unzipSync((await exportFromNewDevice(user, 'zip')).bytes);

    expect(parseTestImage(files['photos/2026-12-25-1.jpg']).grayLevel).toBe(127);
  });

  it('says when a photo could not be archived', async () => {
    const user = await createTestUser();
    await createPhotoPost(user, { isStored: false });

    const { bytes, omissions } = await exportFromNewDevice(user, 'zip');

    expect(omissions).toEqual(['photos']);
    expect(strFromU8(unzipSync(bytes)['journal.md'])).toContain('Some photos are missing.');
  });
});

describe('the Export screen', () => {
  async function openExport() {
    const user = await createTestUser();
    await createTestPost(user, { rhema: 'This month' });
    await createTestPost(user, { rhema: 'Long ago' }, new Date('2020-05-05T12:00:00Z'));
    const device = await renderApp({ user });
    await pressTab('Journal');
    await screen.findAllByText('May 2020');
    await pressButton('Journal options');
    await pressButton('Export your writing');
    return { device, shareFile: device.fakes.shareSheet.shareFile };
  }

  it('prints the chosen period as a PDF', async () => {
    const { device, shareFile } = await openExport();

    await pressControl('radio', 'This month');
    await pressButton('Export');

    await waitFor(() =>
      expect(shareFile).toHaveBeenCalledWith(expect.any(String), 'application/pdf'),
    );
    const [html] = device.fakes.pdfPrinter.printToFile.mock.calls[0];
    expect(html).toContain('This month');
    expect(html).not.toContain('Long ago');
  });

  it('hands the chosen format to the share sheet', async () => {
    const { shareFile } = await openExport();

    await pressControl('radio', /^JSON/);
    await pressButton('Export');

    await waitFor(() =>
      expect(shareFile).toHaveBeenCalledWith(expect.any(String), 'application/json'),
    );
  });

  it('offline, names what is missing before it shares the rest', async () => {
    const { device, shareFile } = await openExport();
    act(device.goOffline);

    await pressButton('Export');
    await screen.findByText(/Some of your comments may be missing/);
    expect(shareFile).not.toHaveBeenCalled();
    await pressButton('Export the rest');

    await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(1));
  });
});
