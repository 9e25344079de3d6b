import { useTranslation } from 'react-i18next';

import type { Comment } from '@streamside/domain/comments/comment';
import { getGroupConversationId } from '@streamside/domain/conversations/conversation';
import type { Group } from '@streamside/domain/groups/group';
import { canRemoveComment, findModeratedGroups } from '@streamside/domain/moderation/permissions';
import type { ReportTarget } from '@streamside/domain/moderation/report';
import type { Post } from '@streamside/domain/posts/post';

import { getProfileQuery } from '@/services/profiles/profileDocument';
import type { MenuAction } from '@/stores/overlayStore';

import { useBlockActions } from './useBlockActions';
import { useRemovalActions } from './useRemovalActions';
import { useSession } from '../core/appContexts';
import { useAppNavigation } from '../core/useAppNavigation';

/** The report, block and removal entries for menus on another user's content. */
export interface ModerationActions {
  getPostActions(post: Post): MenuAction[];
  getCommentActions(post: Post, comment: Comment): MenuAction[];
  getMessageActions(
    conversationId: string,
    message: { id: string; senderId: string },
  ): MenuAction[];
  getUserActions(userId: string): MenuAction[];
}

/** The entries reflect the stores at the time of the call, so call it when the menu opens. */
export function useModerationActions(): ModerationActions {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();
  const { block, unblock } = useBlockActions();
  const { postRemoval, commentRemoval, messageRemoval } = useRemovalActions();
  const getGroups = (): Group[] => session.groups.getData() ?? [];

  function getBlockAction(userId: string): MenuAction {
    const profile = session.queryClient.getQueryData(getProfileQuery(session, userId).queryKey);
    const name = profile?.displayName ?? t('moderation.unnamedUser');
    if (session.blockedUserIds.getData()?.includes(userId)) {
      return {
        label: t('moderation.unblock.action', { name }),
        icon: 'person-add-outline',
        onPress: () => unblock.run(userId, name),
      };
    }
    return {
      label: t('moderation.block.action', { name }),
      icon: 'ban-outline',
      isDestructive: true,
      onPress: () => block.run(userId, name),
    };
  }

  function getReportAndBlockActions(target: ReportTarget): MenuAction[] {
    if (target.userId === session.userId) return [];
    const reportAction: MenuAction = {
      label: t(`moderation.report.titles.${target.type}`),
      icon: 'flag-outline',
      onPress: () => navigation.navigate('Report', target),
    };
    return [reportAction, getBlockAction(target.userId)];
  }

  return {
    getPostActions: (post) => [
      ...getReportAndBlockActions({ type: 'post', userId: post.authorId, postId: post.id }),
      ...findModeratedGroups(post, getGroups(), session.userId).map((group): MenuAction => ({
        label: t('moderation.postRemoval.action', { name: group.name }),
        icon: 'remove-circle-outline',
        isDestructive: true,
        onPress: () => postRemoval.run(group, post.id),
      })),
    ],

    getCommentActions(post, { id: commentId, authorId: userId }) {
      const postId = post.id;
      const actions = getReportAndBlockActions({ type: 'comment', userId, postId, commentId });
      if (userId !== session.userId && canRemoveComment(post, getGroups(), session.userId)) {
        actions.push({
          label: t('moderation.commentRemoval.action'),
          icon: 'remove-circle-outline',
          isDestructive: true,
          onPress: () => commentRemoval.run(postId, commentId),
        });
      }
      return actions;
    },

    getMessageActions(conversationId, { id: messageId, senderId: userId }) {
      const actions = getReportAndBlockActions({
        type: 'message',
        userId,
        conversationId,
        messageId,
      });
      const group = getGroups().find(({ id }) => getGroupConversationId(id) === conversationId);
      if (group?.leaderIds.includes(session.userId)) {
        actions.push({
          label: t('conversations.removal.action'),
          icon: 'remove-circle-outline',
          isDestructive: true,
          onPress: () => messageRemoval.run(group.id, messageId),
        });
      }
      return actions;
    },

    getUserActions: (userId) => getReportAndBlockActions({ type: 'user', userId }),
  };
}
