import { isDeepStrictEqual } from 'node:util';

import {
  FieldValue,
  type DocumentReference,
  type Firestore,
  type Query,
  type QuerySnapshot,
} from 'firebase-admin/firestore';

import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';
import { addLocalDays, getLocalDate, parseLocalDate } from '@streamside/domain/dates/localDate';
import { DAYS_PER_WEEK, getWeekStart } from '@streamside/domain/dates/week';
import { timestampSchema } from '@streamside/domain/fields';
import {
  getSharedGroupIds,
  isPersonalSpaceId,
  type Membership,
} from '@streamside/domain/groups/group';
import type { PostRecord } from '@streamside/domain/posts/post';
import {
  SHARING_WEEK_COUNT,
  sharingSummarySchema,
  sharingWeekSchema,
} from '@streamside/domain/schedules/sharingMarks';

import { getDocumentRef, parseSnapshot } from '../core/documents';

type Member = Pick<Membership, 'groupId' | 'userId'>;

// One week more than the app shows, which covers every timezone.
const RETENTION_DAY_COUNT = (SHARING_WEEK_COUNT + 1) * DAYS_PER_WEEK;

export function getMembershipRef(
  firestore: Firestore,
  { groupId, userId }: Member,
): DocumentReference {
  return getDocumentRef(firestore, COLLECTIONS.memberships, createCompositeId(groupId, userId));
}

export function getSharingWeekRef(
  firestore: Firestore,
  groupId: string,
  localDate: string,
): DocumentReference {
  const weekId = createCompositeId(groupId, getWeekStart(localDate));
  return getDocumentRef(firestore, COLLECTIONS.sharingWeeks, weekId);
}

export function getFirstMarkableDate(): string {
  return addLocalDays(getLocalDate(Date.now(), 'UTC'), -RETENTION_DAY_COUNT);
}

/** The author's date can be a day after the date in UTC. */
export function isMarkableDate(localDate: string): boolean {
  const lastDate = addLocalDays(getLocalDate(Date.now(), 'UTC'), 1);
  return localDate >= getFirstMarkableDate() && localDate <= lastDate;
}

function queryLastSharedPost(firestore: Firestore, { groupId, userId }: Member): Query {
  return firestore
    .collection(COLLECTIONS.posts)
    .where('authorId', '==', userId)
    .where('status', '==', 'published')
    .where('targetGroupIds', 'array-contains', groupId)
    .orderBy('publishedAt', 'desc')
    .select('publishedAt', 'localDate')
    .limit(1);
}

/** Runs the query of `result` again, and compares its post. */
async function hasResultChanged(result: QuerySnapshot): Promise<boolean> {
  const listPosts = ({ docs }: QuerySnapshot): unknown =>
    docs.map((post) => [post.id, post.data()]);
  return !isDeepStrictEqual(listPosts(await result.query.get()), listPosts(result));
}

/** Sets the member's mark of `localDate` to the post in `posts`. Resolves to whether it wrote. */
function writeMark(
  firestore: Firestore,
  member: Member,
  localDate: string,
  posts: QuerySnapshot,
): Promise<boolean> {
  const { groupId, userId } = member;
  const weekRef = getSharingWeekRef(firestore, groupId, localDate);

  return firestore.runTransaction(async (transaction) => {
    const [week, membership] = await transaction.getAll(
      weekRef,
      getMembershipRef(firestore, member),
    );
    // Without a membership nothing is added, so a late event cannot undo an erasure.
    const postId = membership?.exists ? posts.docs[0]?.id : undefined;
    const storedId = parseSnapshot(week, sharingWeekSchema)?.postIds[userId]?.[localDate];
    if (postId === storedId) return false;
    transaction.set(
      weekRef,
      {
        groupId,
        userIds: FieldValue.arrayUnion(userId),
        postIds: { [userId]: { [localDate]: postId ?? FieldValue.delete() } },
        expiresAt: parseLocalDate(addLocalDays(getWeekStart(localDate), RETENTION_DAY_COUNT)),
      },
      { merge: true },
    );
    return true;
  });
}

/** Sets or removes the member's item of the group's summary. Resolves to whether it wrote. */
function writeLastActiveTime(
  firestore: Firestore,
  member: Member,
  posts: QuerySnapshot,
): Promise<boolean> {
  const { groupId, userId } = member;
  const sharedAt = timestampSchema.catch(0).parse(posts.docs[0]?.get('publishedAt'));
  const summaryRef = getDocumentRef(firestore, COLLECTIONS.sharingSummaries, groupId);

  return firestore.runTransaction(async (transaction) => {
    const [summary, membership] = await transaction.getAll(
      summaryRef,
      getMembershipRef(firestore, member),
    );
    const joinedAt = timestampSchema.safeParse(membership?.get('joinedAt')).data;
    const activeAt = joinedAt === undefined ? undefined : Math.max(joinedAt, sharedAt);
    if (activeAt === parseSnapshot(summary, sharingSummarySchema)?.lastActiveTimes[userId])
      return false;
    const lastActiveTimes = { [userId]: activeAt ?? FieldValue.delete() };
    transaction.set(summaryRef, { groupId, lastActiveTimes }, { merge: true });
    return true;
  });
}

/**
 * Runs `postQuery` outside the transactions of `writeResult`. It is therefore repeated after a
 * write, and another pass follows if a post changed meanwhile.
 */
async function applyQueryResult(
  postQuery: Query,
  writeResult: (posts: QuerySnapshot) => Promise<boolean>,
): Promise<void> {
  const posts = await postQuery.get();
  if ((await writeResult(posts)) && (await hasResultChanged(posts)))
    await applyQueryResult(postQuery, writeResult);
}

export function refreshMark(
  firestore: Firestore,
  member: Member,
  localDate: string,
): Promise<void> {
  const postQuery = queryLastSharedPost(firestore, member).where('localDate', '==', localDate);
  return applyQueryResult(postQuery, (posts) => writeMark(firestore, member, localDate, posts));
}

export async function refreshLastActiveTime(firestore: Firestore, member: Member): Promise<void> {
  if (isPersonalSpaceId(member.groupId)) return;
  await applyQueryResult(queryLastSharedPost(firestore, member), (posts) =>
    writeLastActiveTime(firestore, member, posts),
  );
}

/** One query serves both while the member's last shared post is of `localDate`, as a new one is. */
function refreshMarkAndActiveTime(
  firestore: Firestore,
  member: Member,
  localDate: string,
): Promise<void> {
  return applyQueryResult(queryLastSharedPost(firestore, member), async (posts) => {
    const hasWrittenTime = await writeLastActiveTime(firestore, member, posts);
    if (posts.docs[0]?.get('localDate') === localDate)
      return (await writeMark(firestore, member, localDate, posts)) || hasWrittenTime;
    await refreshMark(firestore, member, localDate);
    return hasWrittenTime;
  });
}

function listSharedGroupIds(post: PostRecord | null): string[] {
  return post?.status === 'published' ? getSharedGroupIds(post.targetGroupIds) : [];
}

/** Refreshes each group that the post entered or left. It does no I/O for any other change. */
export async function updateSharingMarks(
  firestore: Firestore,
  before: PostRecord | null,
  after: PostRecord | null,
): Promise<void> {
  const post = after?.status === 'published' ? after : before;
  if (post?.status !== 'published') return;
  const beforeIds = listSharedGroupIds(before);
  const afterIds = listSharedGroupIds(after);
  const changedIds = [...new Set([...beforeIds, ...afterIds])].filter(
    (groupId) => beforeIds.includes(groupId) !== afterIds.includes(groupId),
  );
  await Promise.all(
    changedIds.map(async (groupId) => {
      const member = { groupId, userId: post.authorId };
      if (isMarkableDate(post.localDate))
        await refreshMarkAndActiveTime(firestore, member, post.localDate);
      else await refreshLastActiveTime(firestore, member);
    }),
  );
}
