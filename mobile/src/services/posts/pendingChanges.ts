import { getSharedGroupIds } from '@streamside/domain/groups/group';
import type { PostFields, PostRecord } from '@streamside/domain/posts/post';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';

/** What the server has yet to do to a post. Saving a draft is not among them. */
export interface PendingChange {
  type: 'post' | 'edit' | 'removeGroup' | 'makePrivate' | 'delete';
  /** Of the queued write that makes the change. */
  writeId: string;
}

export interface QueuedPostWrite {
  writeId: string;
  /** Null `fields` deletes the post. */
  payload: { fields: PostFields | null };
}

function findWriteType(
  fields: PostFields | null,
  stored: PostRecord | undefined,
): PendingChange['type'] | null {
  if (stored?.status !== 'published') return fields?.status === 'published' ? 'post' : null;
  if (!fields) return 'delete';
  if (fields.status === 'draft') return null;
  const keepsEveryGroup = getSharedGroupIds(stored.targetGroupIds).every((groupId) =>
    fields.targetGroupIds.includes(groupId),
  );
  if (keepsEveryGroup) return 'edit';
  return isPrivatePost(fields) ? 'makePrivate' : 'removeGroup';
}

/** `stored` is the server's copy; the writes are those of the post queue and the privacy queue. */
export function findPendingChange(
  stored: PostRecord | undefined,
  write: QueuedPostWrite | undefined,
  privacyWrite: { writeId: string } | undefined,
): PendingChange | null {
  const isWaiting = write && write.writeId !== stored?.writeId;
  const type = isWaiting ? findWriteType(write.payload.fields, stored) : null;
  const isShared = stored?.status === 'published' && !isPrivatePost(stored);
  if (privacyWrite && isShared && type !== 'delete') {
    return { type: 'makePrivate', writeId: privacyWrite.writeId };
  }
  return write && type ? { type, writeId: write.writeId } : null;
}

/** For a change that is no longer pending: false when it was refused, conflicted or withdrawn. */
export function isChangeStored(change: PendingChange, stored: PostRecord | undefined): boolean {
  if (change.type === 'delete') return stored?.status === 'deleted';
  if (stored?.status !== 'published') return false;
  return change.type === 'makePrivate' ? isPrivatePost(stored) : stored.writeId === change.writeId;
}
