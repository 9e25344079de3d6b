import { useStore } from 'zustand';

import { findOverlongField } from '@streamside/domain/journal/noteContent';
import type { SermonNote } from '@streamside/domain/journal/sermonNote';

import { useSession } from '../core/appContexts';
import { useIsOnline } from '../core/useIsOnline';

type BackupState = 'waiting' | 'limited' | 'refused' | 'tooLong';

/** Why the server lacks the note's latest text; null when it has it or is about to. */
export function useBackupState(note: SermonNote): BackupState | null {
  const { queue } = useSession().notes;
  const isOnline = useIsOnline();
  const write = useStore(queue.state, (writes) => writes[note.id]);
  const hasFailed = useStore(queue.failureCounts, (counts) => note.id in counts);
  const isDeferred = useStore(queue.deferredIds, (ids) => note.id in ids);
  if (!write) return null;
  if (findOverlongField(note)) return 'tooLong';
  if (write.isRefused) return 'refused';
  if (isDeferred) return 'limited';
  return isOnline && !hasFailed ? null : 'waiting';
}
