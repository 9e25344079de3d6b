import { z } from 'zod';

import { reactionUserIdsSchema } from '../comments/reaction';
import { localDateSchema, localeSchema, revisionFields, timestampSchema } from '../fields';
import { photoSchema } from '../photos/photo';

export const MEDITATION_PARTS = ['rhema', 'observation', 'interpretation', 'application'] as const;
export type MeditationPart = (typeof MEDITATION_PARTS)[number];

export const LIFE_CATEGORIES = ['grace', 'thanks', 'prayer'] as const;
export type LifeCategory = (typeof LIFE_CATEGORIES)[number];

/** What the author edits. Text fields of the other `kind` are empty strings. */
export const postContentSchema = z.object({
  kind: z.enum(['meditation', 'life']),
  passageRef: z.string().nullable(),
  passageLocale: localeSchema.nullable(),
  rhema: z.string(),
  observation: z.string(),
  interpretation: z.string(),
  application: z.string(),
  category: z.enum(LIFE_CATEGORIES).nullable(),
  body: z.string(),
  photos: z.array(photoSchema),
  answeredAt: timestampSchema.nullable(),
  answerNote: z.string(),
  /** A prayer request that its author took off the list without an answer. */
  isArchived: z.boolean().default(false),
  targetGroupIds: z.array(z.string()),
  sourcePostId: z.string().nullable(),
});
export type PostContent = z.infer<typeof postContentSchema>;
export type PostKind = PostContent['kind'];

/** Every field that the author's device decides. */
export const postFieldsSchema = postContentSchema.extend({
  status: z.enum(['draft', 'published']),
  /** The device's time when Post was tapped, or when a draft was last saved. */
  createdAt: timestampSchema,
  localDate: localDateSchema,
});
export type PostFields = z.infer<typeof postFieldsSchema>;

export const postSchema = postFieldsSchema.extend({
  id: z.string(),
  authorId: z.string(),
  /** Server time, which orders feeds. Null until the server has stored the post as published. */
  publishedAt: timestampSchema.nullable(),
  reactionUserIds: reactionUserIdsSchema.prefault({}),
  commentCount: z.number().default(0),
  /** The newest top-level comment of a prayer request's author. */
  latestUpdate: z
    .object({ id: z.string(), body: z.string(), createdAt: timestampSchema })
    .nullable()
    .default(null),
  ...revisionFields,
});
export type Post = z.infer<typeof postSchema>;

const postTombstoneSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  status: z.literal('deleted'),
  ...revisionFields,
});

/** A document of the `posts` collection. */
export const postRecordSchema = z.discriminatedUnion('status', [postSchema, postTombstoneSchema]);
export type PostRecord = z.infer<typeof postRecordSchema>;
