import { createBlock, deleteBlock } from '@/services/moderation/blocks';
import type { LiveQuery } from '@/stores/core/liveQueries';
import type { Session } from '@/stores/session';

function getOtherUserIds(userIds: LiveQuery<string[]>, excludedId: string): string[] {
  return (userIds.getData() ?? []).filter((userId) => userId !== excludedId);
}

/** Every list hides the user as soon as the server has the block; a trigger ends the follows. */
export async function blockUser(session: Session, userId: string): Promise<void> {
  const { blockedUserIds, followeeIds } = session;
  await createBlock(session, userId);
  blockedUserIds.setData([...getOtherUserIds(blockedUserIds, userId), userId]);
  followeeIds.setData(getOtherUserIds(followeeIds, userId));
}

export async function unblockUser(session: Session, userId: string): Promise<void> {
  await deleteBlock(session, userId);
  session.blockedUserIds.setData(getOtherUserIds(session.blockedUserIds, userId));
}
