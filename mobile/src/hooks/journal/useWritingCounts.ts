import { useStore } from 'zustand';

import { isInPeriod, type Period } from '@streamside/domain/journal/period';

import type { MirrorStatus } from '@/stores/core/mirror';

import { useSession } from '../core/appContexts';

interface WritingCounts {
  posts: number;
  notes: number;
  drafts: number;
  /** False while the device may lack some of the user's posts or notes. */
  isComplete: boolean;
}

const isMirrorComplete = ({ isLoaded, isComplete }: MirrorStatus): boolean =>
  isLoaded && isComplete;

/** How much of the user's writing is on this device. `period` does not apply to drafts. */
export function useWritingCounts(period: Period): WritingCounts {
  const { posts, notes } = useSession();
  const { publishedPosts, drafts } = useStore(posts.ownPosts);
  const hasAllPosts = useStore(posts.mirror.status, isMirrorComplete);
  const hasAllNotes = useStore(notes.mirror.status, isMirrorComplete);
  return {
    posts: publishedPosts.filter(({ localDate }) => isInPeriod(localDate, period)).length,
    notes: useStore(notes.ownNotes).filter(({ serviceDate }) => isInPeriod(serviceDate, period))
      .length,
    drafts: drafts.length,
    isComplete: hasAllPosts && hasAllNotes,
  };
}
