import type { Group } from '../groups/group';
import type { Post } from '../posts/post';

/** The groups among `groups` from which `userId` can remove `post`. */
export function findModeratedGroups(post: Post, groups: Group[], userId: string): Group[] {
  return groups.filter(
    ({ id, leaderIds }) => post.targetGroupIds.includes(id) && leaderIds.includes(userId),
  );
}

export function canRemoveComment(post: Post, groups: Group[], userId: string): boolean {
  return post.authorId === userId || findModeratedGroups(post, groups, userId).length > 0;
}
