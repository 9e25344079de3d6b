import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { DocumentData } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { getLocalDate } from '@streamside/domain/dates/localDate';
import type { Locale } from '@streamside/domain/fields';
import { getPersonalSpaceId } from '@streamside/domain/groups/group';
import type { PostContent } from '@streamside/domain/posts/post';
import { createEmptyContent } from '@streamside/domain/posts/postContent';

import {
  getSeedGroupId,
  getSeedPostId,
  getSeedUserId,
  getTimestampMinutesAgo,
  MINUTES_PER_DAY,
  SEED_TIMEZONE,
  type SeedStep,
} from './community';
import { LIFE_TEXTS } from './lifeTexts';
import { MEDITATION_TEXTS } from './meditationTexts';
import type { GroupKey, MemberKey } from './members';
import { READING_MEDITATIONS } from './readingMeditations';
import { READING_TEXTS, TODAY_READING_INDEX } from './readingTexts';

interface PlannedPost {
  author: MemberKey;
  target: GroupKey | 'private';
  kind: PostContent['kind'];
  minutesAgo: number;
}

const TODAY_POSTS: PlannedPost[] = [
  { author: 'grace', target: 'tuesday', kind: 'meditation', minutesAgo: 12 },
  { author: 'daniel', target: 'tuesday', kind: 'life', minutesAgo: 65 },
  { author: 'sujin', target: 'tuesday', kind: 'life', minutesAgo: 80 },
  { author: 'minjun', target: 'tuesday', kind: 'meditation', minutesAgo: 95 },
  { author: 'joseph', target: 'youngAdults', kind: 'meditation', minutesAgo: 130 },
];

/** These fill the days of the schedule on which the others leave the group quiet. */
const MIDWEEK_POSTS: PlannedPost[] = [
  { author: 'minjun', target: 'tuesday', kind: 'meditation', minutesAgo: 2 * MINUTES_PER_DAY },
  { author: 'daniel', target: 'tuesday', kind: 'meditation', minutesAgo: 3 * MINUTES_PER_DAY },
  { author: 'sujin', target: 'tuesday', kind: 'meditation', minutesAgo: 3 * MINUTES_PER_DAY + 40 },
];

const HANNAH_DAYS_AGO = [
  1, 2, 3, 4, 6, 7, 7, 9, 12, 13, 16, 20, 21, 22, 23, 24, 25, 26, 27, 28, 33, 38, 41, 47, 52, 58,
  64, 66, 73, 81, 88, 97, 104, 118, 131, 146, 365,
];

const OTHER_AUTHORS = ['daniel', 'grace', 'sujin', 'grace', 'minjun'] as const;

function planPosts(): PlannedPost[] {
  const hannahPosts = HANNAH_DAYS_AGO.map((dayCount, index): PlannedPost => ({
    author: 'hannah',
    target: index % 3 === 0 && dayCount < 365 ? 'tuesday' : 'private',
    kind: index % 4 === 1 || index === 2 ? 'life' : 'meditation',
    minutesAgo: dayCount * MINUTES_PER_DAY + (index % 2),
  }));
  const otherPosts = Array.from({ length: 20 }, (_, index): PlannedPost => ({
    author: OTHER_AUTHORS[index % OTHER_AUTHORS.length] ?? 'grace',
    target: 'tuesday',
    kind: index % 6 === 5 ? 'life' : 'meditation',
    minutesAgo: Math.round((1.2 + index ** 1.6) * MINUTES_PER_DAY),
  }));
  const numberedPosts = [...TODAY_POSTS, ...hannahPosts, ...otherPosts].sort(
    (a, b) => a.minutesAgo - b.minutesAgo,
  );
  return [...numberedPosts, ...MIDWEEK_POSTS];
}

function createMeditationFields(textIndex: number, locale: Locale): Partial<PostContent> {
  const text = MEDITATION_TEXTS[textIndex % MEDITATION_TEXTS.length];
  const [rhema, observation, application] = text?.[locale] ?? [];
  return { passageRef: text?.passageRef, passageLocale: locale, rhema, observation, application };
}

/** Takes a text on that day's reading out of `unusedTexts`. Empty for a day with none left. */
function takeReadingFields(
  unusedTexts: typeof READING_MEDITATIONS,
  minutesAgo: number,
  locale: Locale,
): Partial<PostContent> {
  const dayCount = differenceInCalendarDays(
    Date.now(),
    getTimestampMinutesAgo(minutesAgo).toDate(),
  );
  const readingIndex = TODAY_READING_INDEX - dayCount;
  const text = unusedTexts[readingIndex]?.shift();
  if (!text) return {};
  const [rhema, observation, application] = text[locale];
  return { passageRef: READING_TEXTS[readingIndex]?.[0], rhema, observation, application };
}

function createLifeFields(textIndex: number, locale: Locale): Partial<PostContent> {
  const text = LIFE_TEXTS[textIndex % LIFE_TEXTS.length];
  return { category: text?.category, body: text?.[locale] };
}

export function createSeedPost(
  authorId: string,
  content: PostContent,
  minutesAgo: number,
): DocumentData {
  const createdAt = getTimestampMinutesAgo(minutesAgo);
  return {
    ...content,
    authorId,
    status: 'published',
    createdAt,
    publishedAt: createdAt,
    updatedAt: createdAt,
    localDate: getLocalDate(createdAt.toMillis(), SEED_TIMEZONE),
    revision: 1,
    writeId: 'seed',
    deviceId: 'seed',
  };
}

export const seedPosts: SeedStep = async (firestore, community) => {
  const batch = firestore.batch();
  const textCounts = { meditation: 0, life: 0 };
  const unusedTexts = structuredClone(READING_MEDITATIONS);
  planPosts().forEach(({ author, target, kind, minutesAgo }, postIndex) => {
    const authorId = getSeedUserId(community, author);
    const targetGroupId =
      target === 'private' ? getPersonalSpaceId(authorId) : getSeedGroupId(community, target);
    const createFields = kind === 'meditation' ? createMeditationFields : createLifeFields;
    const isOnReading = postIndex > 0 && kind === 'meditation' && target === 'tuesday';
    const content = {
      ...createEmptyContent(kind, [targetGroupId]),
      ...createFields(textCounts[kind]++, community.locale),
      ...(isOnReading && takeReadingFields(unusedTexts, minutesAgo, community.locale)),
    };
    batch.set(
      firestore.collection(COLLECTIONS.posts).doc(getSeedPostId(community, postIndex)),
      createSeedPost(authorId, content, minutesAgo),
    );
  });
  await batch.commit();
};
