import { getPersonalSpaceId } from '@streamside/domain/groups/group';

export interface ModelGroup {
  id: string;
  inviteCode: string;
  leaderId: string;
  /** In order of joining. */
  memberIds: string[];
  removedIds: string[];
}

export interface ModelPost {
  id: string;
  authorId: string;
  groupIds: string[];
  text: string;
  comments: { authorId: string; body: string }[];
}

/** The visibility rule, written without the app's code: the author, or a member of a target. */
export function createVisibilityModel() {
  const model = {
    groups: [] as ModelGroup[],
    posts: [] as ModelPost[],
    /** Every post that ever existed, so that a deleted one is checked too. */
    allPostIds: [] as string[],
    allGroupIds: [] as string[],

    getGroupsOf: (userId: string) =>
      model.groups.filter((group) => group.memberIds.includes(userId)),

    getVisiblePosts: (userId: string) =>
      model.posts.filter(
        (post) =>
          post.authorId === userId ||
          model.getGroupsOf(userId).some((group) => post.groupIds.includes(group.id)),
      ),

    /** A post takes comments and edits only while its author is in each of its groups. */
    getFormerGroupIds: ({ groupIds, authorId }: ModelPost) =>
      groupIds.filter((groupId) => !model.getGroupsOf(authorId).some(({ id }) => id === groupId)),

    getTargets: ({ groupIds, authorId }: ModelPost) =>
      groupIds.length > 0 ? groupIds : [getPersonalSpaceId(authorId)],

    removeMember(group: ModelGroup, userId: string) {
      group.memberIds = group.memberIds.filter((id) => id !== userId);
    },

    deleteGroup(group: ModelGroup) {
      model.groups = model.groups.filter((other) => other !== group);
      for (const post of model.posts) post.groupIds = post.groupIds.filter((id) => id !== group.id);
    },

    deleteAccount(userId: string) {
      for (const group of model.getGroupsOf(userId)) {
        model.removeMember(group, userId);
        if (group.memberIds.length === 0) model.deleteGroup(group);
        else if (group.leaderId === userId) group.leaderId = group.memberIds[0];
      }
      model.posts = model.posts.filter((post) => post.authorId !== userId);
      for (const post of model.posts) {
        post.comments = post.comments.filter((comment) => comment.authorId !== userId);
      }
    },
  };
  return model;
}
