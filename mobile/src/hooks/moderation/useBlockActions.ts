import { useTranslation } from 'react-i18next';

import { confirmDestructiveAction, showToast } from '@/stores/overlayStore';
import { blockUser, unblockUser } from '@/tasks/blocking';

import { useSession } from '../core/appContexts';
import { useAction, type Action } from '../core/useAction';

type BlockAction = Action<[userId: string, name: string]>;

export function useBlockActions(): { block: BlockAction; unblock: BlockAction } {
  const { t } = useTranslation();
  const session = useSession();

  const block = useAction(async (userId: string, name: string) => {
    const isConfirmed = await confirmDestructiveAction(
      t('moderation.block.title', { name }),
      t('moderation.block.message'),
      t('moderation.block.confirm'),
    );
    if (!isConfirmed) return;
    await blockUser(session, userId);
    showToast(t('moderation.block.done', { name }));
  });

  const unblock = useAction(async (userId: string, name: string) => {
    await unblockUser(session, userId);
    showToast(t('moderation.unblock.done', { name }));
  });

  return { block, unblock };
}
