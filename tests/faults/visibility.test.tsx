// MODEL_STEPS=300 runs a longer sequence; MODEL_SEED picks another one.
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  serverTimestamp,
} from 'firebase/firestore';

import {
  deleteGroupContract,
  joinGroupByCodeContract,
  leaveGroupContract,
  removeMemberContract,
} from '@streamside/domain/groups/groupCallables';

import { requestAccountDeletion } from '@/services/accounts/account';
import { isPermissionDenied } from '@/services/firebase/errors';
import { commitTransaction, invokeCallable } from '@/services/firebase/requests';
import { writeRevision } from '@/services/firebase/revisions';
import { fetchFeedPage } from '@/services/posts/feedPages';
import { POST_SOURCE, writePrivateTarget } from '@/services/posts/postDocuments';

import { createVisibilityModel } from './visibilityModel';
import {
  createPostContent,
  createSignedInUser,
  createTestGroup,
  type TestUser,
} from '../support/fixtures';
import { createSeededRandom } from '../support/seededRandom';
import { waitUntil } from '../support/waitUntil';

const STEP_COUNT = Number(process.env.MODEL_STEPS ?? 36);
const SEED = Number(process.env.MODEL_SEED ?? 20270110);
const USER_COUNT = 3;

function ignoreDenial(error: unknown) {
  if (!isPermissionDenied(error)) throw error;
}

/** The targets and comments of each post that the rules let `user` read. */
async function readAccessiblePosts({ firestore }: TestUser, postIds: string[]) {
  const entries = await Promise.all(
    postIds.map(async (postId) => {
      const ref = doc(firestore, 'posts', postId);
      const [post, comments] = await Promise.all([
        getDocFromServer(ref).catch(ignoreDenial),
        getDocsFromServer(collection(ref, 'comments')).catch(ignoreDenial),
      ]);
      const targets = post?.get('targetGroupIds');
      const bodies = comments?.docs.map((comment) => comment.get('body')).filter(Boolean) ?? [];
      return targets || bodies.length > 0 ? [[postId, { targets, bodies: bodies.sort() }]] : [];
    }),
  );
  return Object.fromEntries(entries.flat());
}

async function readFeedPostIds(user: TestUser, groupIds: string[], cursor = null) {
  const audience = { groupIds, followeeIds: [] };
  const { posts, nextCursor } = await fetchFeedPage(user, { type: 'all' }, audience, cursor);
  const laterIds = nextCursor ? await readFeedPostIds(user, groupIds, nextCursor) : [];
  return [...posts.map(({ id }) => id), ...laterIds];
}

it(
  'lets each user read exactly what the visibility rule allows, after every step',
  async () => {
    const { getInteger, pickItem } = createSeededRandom(SEED);
    const model = createVisibilityModel();
    const users = await Promise.all(Array.from({ length: USER_COUNT }, () => createSignedInUser()));
    const getLedGroups = ({ userId }) => model.groups.filter(({ leaderId }) => leaderId === userId);

    // Each returns false when it does not apply to `user`.
    const operations = {
      async join(user: TestUser) {
        const isCandidate = ({ memberIds, removedIds }) =>
          ![...memberIds, ...removedIds].includes(user.userId);
        const group = pickItem(model.groups.filter(isCandidate));
        if (group) {
          await invokeCallable(user, joinGroupByCodeContract, { inviteCode: group.inviteCode });
          return group.memberIds.push(user.userId);
        }
        if (model.groups.length === 3) return false;
        const { groupId: id, inviteCode } = await createTestGroup(user);
        model.groups.push({
          id,
          inviteCode,
          leaderId: user.userId,
          memberIds: [user.userId],
          removedIds: [],
        });
      },
      async leave(user: TestUser) {
        const group = pickItem(
          model.getGroupsOf(user.userId).filter(({ leaderId }) => leaderId !== user.userId),
        );
        if (!group) return false;
        await invokeCallable(user, leaveGroupContract, { groupId: group.id });
        model.removeMember(group, user.userId);
      },
      async remove(user: TestUser) {
        const group = pickItem(getLedGroups(user));
        const userId = pickItem(group?.memberIds.filter((id) => id !== user.userId) ?? []);
        if (!userId) return false;
        await invokeCallable(user, removeMemberContract, { groupId: group.id, userId });
        model.removeMember(group, userId);
        group.removedIds.push(userId);
      },
      async post(user: TestUser) {
        const groupIds = model
          .getGroupsOf(user.userId)
          .flatMap(({ id }) => (getInteger(4) ? id : []));
        const post = { id: crypto.randomUUID(), authorId: user.userId, groupIds, comments: [] };
        const content = createPostContent(user.userId, { targetGroupIds: model.getTargets(post) });
        const fields = {
          ...content,
          status: 'published',
          createdAt: Date.now(),
          localDate: '2027-01-10',
        };
        await writeRevision(user, POST_SOURCE, post.id, fields, {
          writeId: post.id,
          deviceId: 'device',
          baseRevision: 0,
        });
        model.posts.push(post);
        model.allPostIds.push(post.id);
      },
      async comment({ firestore, userId }: TestUser) {
        const post = pickItem(model.getVisiblePosts(userId));
        if (!post) return false;
        const comment = { authorId: userId, body: crypto.randomUUID() };
        const defaults = { parentCommentId: null, editedAt: null, deletedAt: null };
        await commitTransaction(firestore, (transaction) => {
          const data = { ...comment, ...defaults, postId: post.id, createdAt: serverTimestamp() };
          transaction.set(doc(firestore, 'posts', post.id, 'comments', comment.body), data);
        });
        post.comments.push(comment);
      },
      async makePrivate(user: TestUser) {
        const post = pickItem(
          model.posts.filter((own) => own.authorId === user.userId && own.groupIds.length > 0),
        );
        if (!post) return false;
        await writePrivateTarget(user, post.id);
        post.groupIds = [];
      },
      async deleteGroup(user: TestUser) {
        const group = pickItem(getLedGroups(user));
        if (!group) return false;
        await invokeCallable(user, deleteGroupContract, { groupId: group.id }, 60_000);
        model.deleteGroup(group);
      },
      async deleteAccount(user: TestUser) {
        await requestAccountDeletion(user);
        model.deleteAccount(user.userId);
        users[users.indexOf(user)] = await createSignedInUser();
      },
    };

    async function expectVisibility(user: TestUser) {
      const expectedPosts = model.getVisiblePosts(user.userId);
      const expectedEntries = expectedPosts.map((post) => [
        post.id,
        { targets: model.getTargets(post), bodies: post.comments.map(({ body }) => body).sort() },
      ]);
      expect(await readAccessiblePosts(user, model.allPostIds)).toEqual(
        Object.fromEntries(expectedEntries),
      );
      const groupIds = model.getGroupsOf(user.userId).map(({ id }) => id);
      expect(await readFeedPostIds(user, groupIds)).toEqual(
        expectedPosts.map(({ id }) => id).reverse(),
      );
    }

    const growingNames = ['join', 'join', 'join', 'post', 'post', 'comment', 'comment'];
    const allNames = [...growingNames, ...Object.keys(operations)];
    const history: string[] = [];
    while (history.length < STEP_COUNT || new Set(history).size < Object.keys(operations).length) {
      const name = pickItem(history.length < STEP_COUNT / 4 ? growingNames : allNames);
      if ((await operations[name](pickItem(users))) === false) continue;
      history.push(name);
      const checkAllUsers = () => Promise.all(users.map(expectVisibility));
      // Only a deletion finishes in a trigger; every other step must hold at once.
      await (name.startsWith('delete') ? waitUntil(checkAllUsers) : checkAllUsers());
    }
  },
  120_000 + STEP_COUNT * 5000,
);
