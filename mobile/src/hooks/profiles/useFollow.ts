import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { LIMITS } from '@streamside/domain/limits';

import { playLightHaptic } from '@/platform/haptics';
import { isPermissionDenied } from '@/services/firebase/errors';
import { getProfileQuery } from '@/services/profiles/profileDocument';
import { listenToFollowerIds, setFollowing } from '@/services/profiles/relationships';
import { showToast } from '@/stores/overlayStore';
import { setConfirmedFollow } from '@/stores/profiles/relationshipStore';

import { useFolloweeIds } from './useFolloweeIds';
import { useProfile } from './useProfile';
import { useSession } from '../core/appContexts';
import { useAction } from '../core/useAction';
import { useLiveList, type LiveList } from '../core/useLiveList';
import { describeRestriction } from '../moderation/describeRestriction';

const FOLLOWER_PAGE_SIZE = 30;

interface FollowState {
  /** Shows the user's choice at once, and reverts if the server refuses it. */
  isFollowing: boolean;
  toggleFollow(): void;
}

export function useFollow(userId: string): FollowState {
  const { t } = useTranslation();
  const session = useSession();
  const followeeIds = useFolloweeIds();
  const countBeforeChange = useProfile(userId)?.followerCount ?? 0;
  const [lastChoice, setLastChoice] = useState(false);

  /** The server recounts a moment later. An absolute value is right whichever comes first. */
  function showFollowerCount(difference: number): void {
    const followerCount = Math.max(0, countBeforeChange + difference);
    session.queryClient.setQueryData(
      getProfileQuery(session, userId).queryKey,
      (profile) => profile && { ...profile, followerCount },
    );
  }

  const change = useAction(async (shouldFollow: boolean) => {
    if (shouldFollow && followeeIds.length >= LIMITS.followeeCount) {
      setLastChoice(false);
      return showToast(t('profiles.followLimit'));
    }
    setLastChoice(shouldFollow);
    playLightHaptic();
    try {
      await setFollowing(session, userId, shouldFollow);
      setConfirmedFollow(session.followeeIds, userId, shouldFollow);
      showFollowerCount(shouldFollow ? 1 : -1);
    } catch (error) {
      if (!isPermissionDenied(error)) throw error;
      // The rules refuse a deleted user and a blocking one alike.
      showToast(describeRestriction(session, error) ?? t('errors.reasons.userUnavailable'));
    }
  });

  const isFollowing = change.isPending ? lastChoice : followeeIds.includes(userId);
  return { isFollowing, toggleFollow: () => change.run(!isFollowing) };
}

export function useFollowerIds(): LiveList<string> {
  const session = useSession();
  return useLiveList({
    queryKey: ['followerIds'],
    cacheSchema: z.array(z.string()),
    firstPageSize: FOLLOWER_PAGE_SIZE,
    listen: (maxCount, observer) => listenToFollowerIds(session, maxCount, observer),
  });
}
