import { createBlock, deleteBlock } from '@/services/moderation/blocks';
import type { LiveValue } from '@/stores/core/liveValue';
import type { Session } from '@/stores/session';

function getOtherUserIds(userIds: LiveValue<string[]>, excludedId: string): string[] {
  return (userIds.state.getState().value ?? []).filter((userId) => userId !== excludedId);
}

/** Every list hides the user as soon as the server has the block; a trigger ends the follows. */
export async function blockUser(session: Session, userId: string): Promise<void> {
  const { blockedUserIds, followeeIds } = session;
  await createBlock(session, userId);
  blockedUserIds.setValue([...getOtherUserIds(blockedUserIds, userId), userId]);
  followeeIds.setValue(getOtherUserIds(followeeIds, userId));
}

export async function unblockUser(session: Session, userId: string): Promise<void> {
  await deleteBlock(session, userId);
  session.blockedUserIds.setValue(getOtherUserIds(session.blockedUserIds, userId));
}
