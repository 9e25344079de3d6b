import {
  MEDITATION_PARTS,
  type LifeCategory,
  type MeditationPart,
  type PostContent,
  type PostKind,
} from './post';
import { isBlank } from '../fields';
import { LIMITS } from '../limits';
import { getPhotoId } from '../photos/photoKeys';

const POST_TEXT_FIELDS = [...MEDITATION_PARTS, 'body'] as const;

/** What a post's badge and tile show: a meditation, or the category of a life post. */
export type PostTopic = 'meditation' | LifeCategory;

export function getPostTopic(content: Pick<PostContent, 'category'>): PostTopic {
  return content.category ?? 'meditation';
}

export function createEmptyContent(kind: PostKind, targetGroupIds: string[]): PostContent {
  return {
    kind,
    passageRef: null,
    passageLocale: null,
    rhema: '',
    observation: '',
    interpretation: '',
    application: '',
    category: kind === 'life' ? 'grace' : null,
    body: '',
    photos: [],
    answeredAt: null,
    answerNote: '',
    isArchived: false,
    targetGroupIds,
    sourcePostId: null,
  };
}

/** The non-blank text fields, in display order. */
export function getPostTexts(content: PostContent): string[] {
  return POST_TEXT_FIELDS.map((field) => content[field].trim()).filter(Boolean);
}

const PREVIEW_PARTS = ['application', 'observation', 'interpretation'] as const;

/** The part that a feed row shows under the rhema. */
export function findPreviewPart(content: PostContent): MeditationPart | undefined {
  return PREVIEW_PARTS.find((part) => content[part] !== '');
}

export function hasWrittenContent(content: PostContent): boolean {
  return content.photos.length > 0 || POST_TEXT_FIELDS.some((field) => !isBlank(content[field]));
}

export function trimPostTexts(content: PostContent): PostContent {
  const trimmedContent = { ...content };
  for (const field of POST_TEXT_FIELDS) trimmedContent[field] = content[field].trim();
  return trimmedContent;
}

/** Ignores the targets and the answer, which change without the composer. */
export function isSameWriting(first: PostContent, second: PostContent): boolean {
  const serializeWriting = (content: PostContent): string =>
    JSON.stringify([
      content.passageRef,
      content.category,
      POST_TEXT_FIELDS.map((field) => content[field]),
      content.photos.map(({ key, brightness }) => [getPhotoId(key), brightness]),
    ]);
  return serializeWriting(first) === serializeWriting(second);
}

/** The server refuses such content, as a draft too. */
export function hasOverlongText(content: PostContent): boolean {
  return POST_TEXT_FIELDS.some((field) => content[field].length > LIMITS.postTextLength);
}

/** A copy repeats earlier writing, so it never counts as the meditation of its day. */
export function isOriginalMeditation(post: Pick<PostContent, 'kind' | 'sourcePostId'>): boolean {
  return post.kind === 'meditation' && post.sourcePostId === null;
}

export type PublishError =
  'passageMissing' | 'meditationEmpty' | 'lifePostEmpty' | 'textTooLong' | 'targetMissing';

/** Returns null when `content` can be published. */
export function findPublishError(content: PostContent): PublishError | null {
  if (content.kind === 'meditation' && content.passageRef === null) return 'passageMissing';
  if (content.kind === 'meditation' && getPostTexts(content).length === 0) return 'meditationEmpty';
  if (!hasWrittenContent(content)) return 'lifePostEmpty';
  if (hasOverlongText(trimPostTexts(content))) return 'textTooLong';
  return content.targetGroupIds.length === 0 ? 'targetMissing' : null;
}
