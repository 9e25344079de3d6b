import { useTranslation } from 'react-i18next';

import type { Post } from '@streamside/domain/posts/post';
import { findFormerGroupIds, isPrivatePost } from '@streamside/domain/posts/postTargets';

import { formatPostText } from '@/i18n/postText';
import { requestConfirmation, showMenu, type MenuAction } from '@/stores/overlayStore';
import { createShareAction } from '@/stores/posts/postToasts';

import { getComposerRoute } from './composerRoute';
import { confirmMakePrivate } from './postConfirmations';
import { useSession } from '../core/appContexts';
import { createCopyAction, createDeleteAction } from '../core/menuActions';
import { useAppNavigation } from '../core/useAppNavigation';
import { useSharedGroups } from '../groups/useMyGroups';
import { useModerationActions } from '../moderation/useModerationActions';

/** Returns a function that opens the menu of the post shown on the current screen. */
export function usePostMenu(): (post: Post) => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useSession();
  const { userId, posts } = session;
  const hasGroups = (useSharedGroups() ?? []).length > 0;
  const moderationActions = useModerationActions();

  async function makePrivate(post: Post): Promise<void> {
    if (await confirmMakePrivate()) posts.makePostPrivate(post);
  }

  async function removeFormerGroups(post: Post, targetGroupIds: string[]): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('audience.removeFormerGroups.title'),
      message: t('audience.removeFormerGroups.message'),
      confirmLabel: t('audience.removeFormerGroups.confirm'),
    });
    if (isConfirmed) posts.editPost(post, { targetGroupIds });
  }

  function deletePost(post: Post): void {
    navigation.goBack();
    posts.deletePost(post);
  }

  function getAuthorActions(post: Post): (MenuAction | false)[] {
    if (posts.ownPosts.getState().pendingChanges.get(post.id)?.type === 'delete') return [];
    const composerRoute = getComposerRoute(post.kind);
    const shareAction = createShareAction(session, post);
    const copyAction = { ...createCopyAction(formatPostText(post)), label: t('entry.copyText') };
    const formerGroupIds = findFormerGroupIds(post, userId, session.groups.getData() ?? []);
    const joinedGroupIds = post.targetGroupIds.filter((id) => !formerGroupIds.includes(id));
    return [
      formerGroupIds.length > 0 &&
        joinedGroupIds.length > 0 && {
          label: t('audience.removeFormerGroups.action'),
          icon: 'exit-outline',
          onPress: () => removeFormerGroups(post, joinedGroupIds),
        },
      formerGroupIds.length === 0 && {
        label: t('common.edit'),
        icon: 'create-outline',
        onPress: () => navigation.navigate(composerRoute, { postId: post.id }),
      },
      hasGroups && {
        label: t(isPrivatePost(post) ? 'posts.shareWithGroup' : 'posts.shareWithOtherGroup'),
        icon: 'people-outline',
        onPress: () => navigation.navigate(composerRoute, { sourcePostId: post.id }),
      },
      ...(shareAction ? [copyAction, shareAction] : []),
      !isPrivatePost(post) && {
        label: t('posts.makePrivate.action'),
        icon: 'lock-closed-outline',
        onPress: () => makePrivate(post),
      },
      createDeleteAction(t('posts.deletion.title'), t('posts.deletion.message'), () =>
        deletePost(post),
      ),
    ];
  }

  return (post) => {
    const { passageRef } = post;
    const actions: (MenuAction | false)[] = [
      passageRef !== null && {
        label: t('posts.meditateOnPassage'),
        icon: 'book-outline',
        onPress: () => navigation.navigate('MeditationComposer', { passageRef }),
      },
      ...(post.authorId === userId
        ? getAuthorActions(post)
        : moderationActions.getPostActions(post)),
    ];
    showMenu({ actions: actions.filter((action) => action !== false) });
  };
}
