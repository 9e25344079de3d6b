// FAULT_OPERATIONS=1000 runs the long version; FAULT_SEED picks another sequence.
import { getGroupConversationId } from '@streamside/domain/conversations/conversation';
import { createEmptyNote } from '@streamside/domain/journal/noteContent';
import { HIGHLIGHT_COLORS } from '@streamside/domain/scripture/highlight';

import { overlayStore } from '@/stores/overlayStore';
import { createComposer } from '@/stores/posts/composerStore';

import { readDocuments, where } from '../support/database';
import { createPostContent, createTestGroup, createTestUser } from '../support/fixtures';
import { setAppState } from '../support/nativeState';
import { readPostsBy } from '../support/postActions';
import { createSeededRandom } from '../support/seededRandom';
import { startHeadlessApp } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

const OPERATION_COUNT = Number(process.env.FAULT_OPERATIONS ?? 80);
const SEED = Number(process.env.FAULT_SEED ?? 20270110);
const TIMEOUT_MS = 120_000 + OPERATION_COUNT * 1000;
const MAX_PAUSE_MS = 120;
const MEAN_BACKLOG_LENGTH = 25;
const HIGHLIGHTED_VERSE_COUNT = 4;

/** A verse that is stored twice has two colors. */
function toColorsByVerse(documents) {
  const colorsByVerse = {};
  for (const { verse, color } of documents.filter(({ status }) => status !== 'deleted')) {
    (colorsByVerse[verse] ??= []).push(color);
  }
  return colorsByVerse;
}

const toTextsById = (documents, field: string) =>
  Object.fromEntries(
    documents.filter((data) => data.status !== 'deleted').map((data) => [data.id, data[field]]),
  );

it(
  `stores ${OPERATION_COUNT} posts, notes, highlights and messages exactly once through random faults`,
  async () => {
    const { getInteger, pickItem } = createSeededRandom(SEED);
    const user = await createTestUser();
    const { groupId } = await createTestGroup(user);
    const conversationId = getGroupConversationId(groupId);
    const device = await startHeadlessApp({ user });
    const expected = { posts: {}, notes: {}, highlights: {}, messages: [], originals: {} };

    async function pickOwnPost() {
      const { posts } = device.getSession();
      await waitUntil(() => expect(posts.mirror.status.getState().isLoaded).toBe(true));
      return posts.ownPosts.getState().postsById[pickItem(Object.keys(expected.posts))];
    }

    // An edit is typed in one operation and saved in a later one, with any faults in between.
    const unsavedTexts = new Map<string, string>();
    async function saveEdits() {
      const session = device.getSession();
      await waitUntil(() => expect(session.posts.mirror.status.getState().isLoaded).toBe(true));
      for (const [postId, rhema] of unsavedTexts) {
        createComposer(session, 'meditation', { postId }).publish();
        expected.posts[postId] = rhema;
      }
      unsavedTexts.clear();
    }

    const bodiesByMessageId = new Map<string, string>();

    async function enqueueMessage(body: string) {
      const { messages } = device.getSession();
      const storePromise = messages.sendMessage(conversationId, body);
      const writes = Object.values(messages.queue.state.getState());
      const { documentId } = writes.find(({ payload }) => payload.message.body === body);
      bodiesByMessageId.set(documentId, body);
      expected.messages.push(body);
      await storePromise;
    }

    const operations = [
      function publishPost(rhema: string) {
        const id = crypto.randomUUID();
        const content = createPostContent(user.userId, { rhema, targetGroupIds: [groupId] });
        device.getSession().posts.publishPost({ id, revision: 0 }, content);
        expected.posts[id] = rhema;
      },
      async function changePost(rhema: string) {
        const post = await pickOwnPost();
        if (!post) return expect(expected.posts).toEqual({});
        if (unsavedTexts.has(post.id)) return saveEdits();
        if (getInteger(4) === 0) {
          device.getSession().posts.deletePost(post);
          delete expected.posts[post.id];
        } else {
          device.getSession().posts.editPost(post, { rhema });
          expected.posts[post.id] = rhema;
        }
      },
      async function typeEdit(rhema: string) {
        const post = await pickOwnPost();
        if (!post) return;
        const composer = createComposer(device.getSession(), 'meditation', { postId: post.id });
        composer.updateContent({ rhema });
        composer.autosave.flushSave();
        unsavedTexts.set(post.id, rhema);
        if (getInteger(2) === 0) await device.restart();
      },
      saveEdits,
      async function saveNote(body: string) {
        const { notes } = device.getSession();
        await waitUntil(() => expect(notes.mirror.status.getState().isLoaded).toBe(true));
        const id =
          (getInteger(2) === 0 && pickItem(Object.keys(expected.notes))) || crypto.randomUUID();
        const version = notes.findNote(id) ?? { id, revision: 0 };
        await notes.saveNote(version, { ...createEmptyNote('2027-01-03', 'other'), body });
        notes.sendNote(version);
        expected.notes[id] = body;
      },
      async function changeHighlight() {
        const { highlights } = device.getSession().scripture;
        await waitUntil(() => expect(highlights.mirror.status.getState().isLoaded).toBe(true));
        const verse = 1 + getInteger(HIGHLIGHTED_VERSE_COUNT);
        const color = pickItem([null, ...HIGHLIGHT_COLORS]);
        await highlights.setHighlights(
          [{ bookId: 'John', chapter: 15, verse, passageLocale: 'en' }],
          color,
        );
        if (color) expected.highlights[verse] = [color];
        else delete expected.highlights[verse];
      },
      enqueueMessage,
      async function sendReply(body: string) {
        const { messages } = device.getSession();
        const replyToId = pickItem([...bodiesByMessageId.keys()]);
        if (replyToId) await messages.replyTargets.putRecords({ [conversationId]: replyToId });
        // The reply target must outlast a restart between choosing it and sending.
        if (getInteger(4) === 0) await device.restart();
        await enqueueMessage(body);
        if (replyToId) expected.originals[body] = bodiesByMessageId.get(replyToId);
      },
    ];

    const faults = [
      device.goOffline,
      device.restart,
      () => device.proxy.setMode('stall'),
      () => device.proxy.setMode('refuse'),
      () => device.proxy.dropCommitResponses(1 + getInteger(3)),
    ];

    function restoreNetwork() {
      device.goOnline();
      setAppState('background');
      setAppState('active');
    }

    async function sendBacklog() {
      device.proxy.dropCommitResponses(0);
      restoreNetwork();
      const { posts, notes, scripture, messages } = device.getSession();
      const getQueuedIds = () =>
        [posts, notes, scripture.highlights, messages].flatMap(({ queue }) =>
          Object.keys(queue.state.getState()),
        );
      await waitUntil(() => expect(getQueuedIds()).toEqual([]), TIMEOUT_MS);
    }

    for (let operationIndex = 0; operationIndex < OPERATION_COUNT; operationIndex++) {
      await pickItem(operations)(`Text ${operationIndex}`);
      // A random pause lets the fault strike at any point of a request.
      await new Promise((resolve) => setTimeout(resolve, getInteger(MAX_PAUSE_MS)));
      const roll = getInteger(10);
      if (roll < 3) await pickItem(faults)();
      else if (roll < 6) restoreNetwork();
      // Otherwise the backlog only grows, and few changes meet a stored document.
      if (getInteger(MEAN_BACKLOG_LENGTH) === 0) await sendBacklog();
    }
    await saveEdits();
    await sendBacklog();

    const storedNotes = await readDocuments('sermonNotes', where('ownerId', '==', user.userId));
    const storedMessages = await readDocuments(`conversations/${conversationId}/messages`);
    storedMessages.sort((first, second) => first.sentAt.toMillis() - second.sentAt.toMillis());
    expect({
      posts: toTextsById(await readPostsBy(user), 'rhema'),
      notes: toTextsById(storedNotes, 'body'),
      highlights: toColorsByVerse(
        await readDocuments('highlights', where('ownerId', '==', user.userId)),
      ),
      messages: storedMessages.map(({ body }) => body),
      originals: Object.fromEntries(
        storedMessages
          .filter(({ replyToId }) => replyToId)
          .map(({ body, replyToId }) => [body, bodiesByMessageId.get(replyToId)]),
      ),
    }).toEqual(expected);
    expect(overlayStore.getState().dialogs).toEqual([]);
  },
  TIMEOUT_MS,
);
