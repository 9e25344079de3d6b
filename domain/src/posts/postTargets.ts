import type { Post, PostContent } from './post';
import {
  getPersonalSpaceId,
  getSharedGroupIds,
  isPersonalSpaceId,
  type Group,
} from '../groups/group';

export function isPrivatePost(post: Pick<PostContent, 'targetGroupIds'>): boolean {
  return post.targetGroupIds.every(isPersonalSpaceId);
}

/** The visibility rule, for a viewer who belongs to `viewerGroupIds`. */
export function canViewPost(
  post: Pick<Post, 'authorId' | 'status' | 'targetGroupIds'>,
  viewerId: string,
  viewerGroupIds: string[],
): boolean {
  return (
    post.authorId === viewerId ||
    (post.status === 'published' &&
      post.targetGroupIds.some((groupId) => viewerGroupIds.includes(groupId)))
  );
}

/** Keeps the targets that are in `allowedGroupIds`; with none left, the author's personal space. */
export function restrictTargets(
  targetGroupIds: string[],
  allowedGroupIds: string[],
  authorId: string,
): string[] {
  const remainingIds = targetGroupIds.filter((groupId) => allowedGroupIds.includes(groupId));
  return remainingIds.length > 0 ? remainingIds : [getPersonalSpaceId(authorId)];
}

/** Removes `groupId` from the targets; with none left, the author's personal space. */
export function excludeTarget(
  targetGroupIds: string[],
  groupId: string,
  authorId: string,
): string[] {
  const otherGroupIds = targetGroupIds.filter((id) => id !== groupId);
  return restrictTargets(targetGroupIds, otherGroupIds, authorId);
}

/** The personal space excludes every group, and is what remains when the last group is removed. */
export function toggleTarget(
  targetGroupIds: string[],
  groupId: string,
  authorId: string,
): string[] {
  if (isPersonalSpaceId(groupId)) return [groupId];
  const sharedIds = getSharedGroupIds(targetGroupIds);
  if (!sharedIds.includes(groupId)) return [...sharedIds, groupId];
  return excludeTarget(sharedIds, groupId, authorId);
}

/**
 * The target groups that the author has left, as far as a member of `viewerGroups` can tell. While
 * there is one, the post takes no comment or edit.
 */
export function findFormerGroupIds(
  { authorId, targetGroupIds }: Pick<Post, 'authorId' | 'targetGroupIds'>,
  viewerId: string,
  viewerGroups: Pick<Group, 'id' | 'memberIds'>[],
): string[] {
  return getSharedGroupIds(targetGroupIds).filter((groupId) => {
    const group = viewerGroups.find(({ id }) => id === groupId);
    return group ? !group.memberIds.includes(authorId) : viewerId === authorId;
  });
}
