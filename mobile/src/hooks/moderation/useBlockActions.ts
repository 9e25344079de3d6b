import { useTranslation } from 'react-i18next';

import { requestConfirmation, showToast } from '@/stores/overlayStore';
import { blockUser, unblockUser } from '@/tasks/blocking';

import { useSession } from '../core/appContexts';
import { useAction, type Action } from '../core/useAction';

type BlockAction = Action<[userId: string, name: string]>;

export function useBlockActions(): { block: BlockAction; unblock: BlockAction } {
  const { t } = useTranslation();
  const session = useSession();

  const block = useAction(async (userId: string, name: string) => {
    const isConfirmed = await requestConfirmation({
      title: t('moderation.block.title', { name }),
      message: t('moderation.block.message'),
      confirmLabel: t('moderation.block.confirm'),
      isDestructive: true,
    });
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
