import {
  doc,
  serverTimestamp,
  Timestamp,
  type DocumentData,
  type DocumentReference,
} from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { getPersonalSpaceId } from '@streamside/domain/groups/group';
import {
  postContentSchema,
  postRecordSchema,
  type Post,
  type PostFields,
  type PostRecord,
} from '@streamside/domain/posts/post';
import { restrictTargets } from '@streamside/domain/posts/postTargets';

import { listenToDocument, type Observer, type Unsubscribe } from '../firebase/listeners';
import { commitTransaction, fetchReadableDocument, parseSnapshot } from '../firebase/requests';
import {
  fetchCommittedDocument,
  type DocumentChange,
  type RecordSource,
} from '../firebase/revisions';
import type { ServiceContext } from '../firebase/serviceContext';

export function getPostRef({ firestore }: ServiceContext, postId: string): DocumentReference {
  return doc(firestore, COLLECTIONS.posts, postId);
}

function serializeContent(fields: PostFields): DocumentData {
  return {
    ...postContentSchema.parse(fields),
    answeredAt: fields.answeredAt === null ? null : Timestamp.fromMillis(fields.answeredAt),
  };
}

function createPostChange(
  authorId: string,
  fields: PostFields,
  stored: PostRecord | null,
): DocumentChange {
  if (stored?.status === 'published') {
    // The stored targets may have shrunk since the edit began; an edit never widens them.
    const targetGroupIds = restrictTargets(fields.targetGroupIds, stored.targetGroupIds, authorId);
    return { mode: 'update', data: { ...serializeContent(fields), targetGroupIds } };
  }
  return {
    mode: 'replace',
    data: {
      ...serializeContent(fields),
      authorId,
      status: fields.status,
      localDate: fields.localDate,
      createdAt: Timestamp.fromMillis(fields.createdAt),
      publishedAt: fields.status === 'published' ? serverTimestamp() : null,
    },
  };
}

export const POST_SOURCE: RecordSource<PostRecord, PostFields> = {
  collectionName: COLLECTIONS.posts,
  ownerField: 'authorId',
  schema: postRecordSchema,
  createChange: createPostChange,
};

/** Returns null when the server holds no published post with this id. */
export async function writePrivateTarget(
  context: ServiceContext,
  postId: string,
): Promise<PostRecord | null> {
  const ref = getPostRef(context, postId);
  const isPublished = await commitTransaction(context.firestore, async (transaction) => {
    const stored = parseSnapshot(await transaction.get(ref), postRecordSchema);
    if (stored?.status !== 'published') return false;
    transaction.update(ref, {
      targetGroupIds: [getPersonalSpaceId(context.userId)],
      updatedAt: serverTimestamp(),
    });
    return true;
  });
  return isPublished ? fetchCommittedDocument(ref, postRecordSchema) : null;
}

export function listenToPost(
  context: ServiceContext,
  postId: string,
  observer: Observer<PostRecord | null>,
): Unsubscribe {
  return listenToDocument(getPostRef(context, postId), postRecordSchema, observer);
}

/** Null when the post is deleted or not published, or the user may not read it. */
export async function fetchReadablePost(
  context: ServiceContext,
  postId: string,
): Promise<Post | null> {
  const record = await fetchReadableDocument(getPostRef(context, postId), postRecordSchema);
  return record?.status === 'published' ? record : null;
}
