import { onlineManager, useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import {
  applyReactionChoices,
  REACTION_TYPES,
  type ReactionType,
  type ReactionUserIds,
} from '@streamside/domain/comments/reaction';
import type { Post } from '@streamside/domain/posts/post';

import { formatDisplayName } from '@/i18n/profileText';
import { playLightHaptic } from '@/platform/haptics';
import { getProfileQuery } from '@/services/profiles/profileDocument';
import { showToast } from '@/stores/overlayStore';

import { useSession } from '../core/appContexts';
import { describeError } from '../core/describeError';
import { useRowTranslation } from '../core/useLocale';
import { describeRestriction } from '../moderation/describeRestriction';
import { useBlockedUserIds } from '../moderation/useVisibility';

/** Who reacted, with the user's latest choices applied and without the users they blocked. */
export function useReactionUserIds(post: Post): ReactionUserIds {
  const { userId, reactions } = useSession();
  const choices = useStore(reactions.choices, (state) => state[post.id]);
  const blockedUserIds = useBlockedUserIds();

  useEffect(() => {
    for (const type of REACTION_TYPES) {
      const choice = reactions.choices.getState()[post.id]?.[type];
      const isListed = post.reactionUserIds[type].includes(userId);
      if (choice !== undefined && choice !== isListed) void reactions.verifyChoice(post.id, type);
    }
  }, [post.id, post.reactionUserIds, reactions, userId]);

  const reactionUserIds = applyReactionChoices(post.reactionUserIds, userId, choices ?? {});
  for (const type of REACTION_TYPES) {
    reactionUserIds[type] = reactionUserIds[type].filter((id) => !blockedUserIds.includes(id));
  }
  return reactionUserIds;
}

export function useToggleReaction(post: Post): (type: ReactionType) => void {
  const t = useRowTranslation();
  const session = useSession();
  return (type) => {
    if (!onlineManager.isOnline()) return showToast(t('reactions.offline'));
    playLightHaptic();
    session.newPosts.markAsRead(post);
    session.reactions.toggleReaction(post, type).catch((error) =>
      showToast(
        t('reactions.notSaved', {
          reason: describeRestriction(session, error) ?? describeError(error),
        }),
      ),
    );
  };
}

/** "You", "You and Daniel Park" or "You, Daniel Park and 4 others". */
export function useReactionSummary(userIds: string[]): string {
  const t = useRowTranslation();
  const session = useSession();
  const namedIds = userIds.slice(0, 2);
  const profiles = useQueries({ queries: namedIds.map((id) => getProfileQuery(session, id)) });
  const [first = '', second] = profiles.map(({ data }, index) =>
    namedIds[index] === session.userId ? t('common.you') : formatDisplayName(data),
  );

  const count = userIds.length - namedIds.length;
  if (second === undefined) return first;
  return count === 0
    ? t('reactions.summary.pair', { first, second })
    : t('reactions.summary.many', { first, second, count });
}
