// MODEL_STEPS=300 runs a longer sequence; MODEL_SEED picks another one.
import { collection, doc, getDocFromServer, getDocsFromServer } from 'firebase/firestore';

import {
  deleteGroupContract,
  joinGroupByCodeContract,
  leaveGroupContract,
  removeMemberContract,
} from '@streamside/domain/groups/groupCallables';

import { requestAccountDeletion } from '@/services/accounts/accountDeletion';
import { createComment } from '@/services/comments/commentDocuments';
import { invokeCallable } from '@/services/firebase/requests';
import { writeRevision } from '@/services/firebase/revisions';
import { fetchFeedPage } from '@/services/posts/feedPages';
import { POST_SOURCE, writePrivateTarget } from '@/services/posts/postDocuments';

import { createVisibilityModel } from './visibilityModel';
import {
  ignoreDenial,
  LEADER_PROBES,
  listReadableIds,
  MEMBER_PROBES,
  OWNER_PROBES,
  SERVER_PROBES,
} from './visibilityProbes';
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
const MEMBERSHIP_STEP_NAMES = ['join', 'leave', 'remove', 'deleteGroup', 'deleteAccount'];
// Random steps seldom produce a former member's post, so every run starts with one.
const OPENING_STEPS: [name: string, userIndex: number][] = [
  ['join', 0],
  ['join', 1],
  ['join', 2],
  ['postToEveryGroup', 1],
  ['postToEveryGroup', 2],
  ['leave', 1],
  ['commentAsFormerMember', 1],
  ['commentToFormerMember', 0],
  ['editAsFormerMember', 1],
  ['dropFormerGroups', 1],
  ['remove', 0],
  ['editAsFormerMember', 2],
];

/** Resolves to false when the rules deny `write`. */
async function isAccepted(write: Promise<unknown>) {
  return (await write.then(() => true).catch(ignoreDenial)) ?? false;
}

function writePost(user: TestUser, postId: string, rhema: string, targetGroupIds: string[]) {
  const content = createPostContent(user.userId, { rhema, targetGroupIds });
  const fields = {
    ...content,
    status: 'published',
    createdAt: Date.now(),
    localDate: '2027-01-10',
  };
  const stamp = { writeId: crypto.randomUUID(), deviceId: 'device', baseRevision: 0 };
  return writeRevision(user, POST_SOURCE, postId, fields, stamp);
}

/** The targets, text and comments of each post that the rules let `user` read. */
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
      const entry = { targets, text: post?.get('rhema'), bodies: bodies.sort() };
      return targets || bodies.length > 0 ? [[postId, entry]] : [];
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

    const getOwnPosts = ({ userId }) => model.posts.filter(({ authorId }) => authorId === userId);
    const isOpen = (post) => model.getFormerGroupIds(post).length === 0;
    const pickClosedPost = (posts) => pickItem(posts.filter((post) => !isOpen(post)));

    async function addPost(user: TestUser, isTarget: () => boolean) {
      const groupIds = model
        .getGroupsOf(user.userId)
        .filter(isTarget)
        .map(({ id }) => id);
      const post = {
        id: crypto.randomUUID(),
        authorId: user.userId,
        groupIds,
        text: 'First words',
        comments: [],
      };
      await writePost(user, post.id, post.text, model.getTargets(post));
      model.posts.push(post);
      model.allPostIds.push(post.id);
    }

    async function tryComment(user: TestUser, post) {
      if (!post) return false;
      const comment = {
        id: crypto.randomUUID(),
        postId: post.id,
        parentCommentId: null,
        body: crypto.randomUUID(),
      };
      expect(await isAccepted(createComment(user, comment))).toBe(isOpen(post));
      if (isOpen(post)) post.comments.push({ authorId: user.userId, body: comment.body });
    }

    async function tryEdit(user: TestUser, post) {
      if (!post) return false;
      const text = crypto.randomUUID();
      expect(await isAccepted(writePost(user, post.id, text, model.getTargets(post)))).toBe(
        isOpen(post),
      );
      if (isOpen(post)) post.text = text;
    }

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
        model.allGroupIds.push(id);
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
      post: (user: TestUser) => addPost(user, () => getInteger(4) > 0),
      postToEveryGroup: (user: TestUser) => addPost(user, () => true),
      comment: (user: TestUser) => tryComment(user, pickItem(model.getVisiblePosts(user.userId))),
      edit: (user: TestUser) => tryEdit(user, pickItem(getOwnPosts(user))),
      commentAsFormerMember: (user: TestUser) =>
        tryComment(user, pickClosedPost(getOwnPosts(user))),
      commentToFormerMember(user: TestUser) {
        const otherPosts = model
          .getVisiblePosts(user.userId)
          .filter(({ authorId }) => authorId !== user.userId);
        return tryComment(user, pickClosedPost(otherPosts));
      },
      editAsFormerMember: (user: TestUser) => tryEdit(user, pickClosedPost(getOwnPosts(user))),
      async dropFormerGroups(user: TestUser) {
        const post = pickClosedPost(getOwnPosts(user));
        if (!post) return false;
        const formerGroupIds = model.getFormerGroupIds(post);
        post.groupIds = post.groupIds.filter((id) => !formerGroupIds.includes(id));
        await writePost(user, post.id, post.text, model.getTargets(post));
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
        {
          targets: model.getTargets(post),
          text: post.text,
          bodies: post.comments.map(({ body }) => body).sort(),
        },
      ]);
      expect(await readAccessiblePosts(user, model.allPostIds)).toEqual(
        Object.fromEntries(expectedEntries),
      );
      const groupIds = model.getGroupsOf(user.userId).map(({ id }) => id);
      expect(await readFeedPostIds(user, groupIds)).toEqual(
        expectedPosts.map(({ id }) => id).reverse(),
      );
    }

    async function expectRecordVisibility(user: TestUser) {
      const userIds = users.map(({ userId }) => userId);
      const listIds = (groups) => groups.map(({ id }) => id);
      const cases = [
        [MEMBER_PROBES, model.allGroupIds, listIds(model.getGroupsOf(user.userId))],
        [LEADER_PROBES, model.allGroupIds, listIds(getLedGroups(user))],
        [OWNER_PROBES, userIds, [user.userId]],
        [SERVER_PROBES, userIds, []],
      ];
      for (const [probes, ids, expectedIds] of cases) {
        expect(await listReadableIds(user, probes, ids)).toEqual(
          Object.fromEntries(Object.keys(probes).map((name) => [name, expectedIds])),
        );
      }
    }

    const growingNames = ['join', 'join', 'join', 'post', 'post', 'comment', 'comment'];
    const allNames = [...growingNames, ...Object.keys(operations)];
    const history: string[] = [];
    async function runStep(name: string, user: TestUser) {
      if ((await operations[name](user)) === false) return;
      history.push(name);
      const checkAllUsers = () => Promise.all(users.map(expectVisibility));
      // Only a deletion finishes in a trigger; every other step must hold at once.
      await (name.startsWith('delete') ? waitUntil(checkAllUsers) : checkAllUsers());
      if (MEMBERSHIP_STEP_NAMES.includes(name))
        await Promise.all(users.map(expectRecordVisibility));
    }

    for (const [name, userIndex] of OPENING_STEPS) await runStep(name, users[userIndex]);
    expect(history).toHaveLength(OPENING_STEPS.length);
    while (history.length < STEP_COUNT || new Set(history).size < Object.keys(operations).length) {
      await runStep(
        pickItem(history.length < STEP_COUNT / 2 ? growingNames : allNames),
        pickItem(users),
      );
    }
  },
  120_000 + STEP_COUNT * 5000,
);
