import { useTranslation } from 'react-i18next';

import type { DeliveryStatus, Message } from '@streamside/domain/conversations/message';

import { playLightHaptic } from '@/platform/haptics';
import { requestConfirmation, showMenu, type MenuAction } from '@/stores/overlayStore';

import { useSession } from '../core/appContexts';
import { copyText } from '../core/copyText';
import { useModerationActions } from '../moderation/useModerationActions';

interface MessageActions {
  openMenu(): void;
  retrySend(): void;
  confirmDeletion(): Promise<void>;
}

export function useMessageActions(
  conversationId: string,
  message: Message,
  status: DeliveryStatus,
): MessageActions {
  const { t } = useTranslation();
  const { userId, messages } = useSession();
  const { getMessageActions } = useModerationActions();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('conversations.message.deleteTitle'),
      message: t(
        status === 'sent'
          ? 'conversations.message.deleteMessage'
          : 'conversations.message.deleteUnsentMessage',
      ),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) messages.deleteMessage(conversationId, message);
  }

  function openMenu(): void {
    const copyAction: MenuAction = {
      label: t('common.copy'),
      icon: 'copy-outline',
      onPress: () => copyText(message.body),
    };
    const deleteAction: MenuAction = {
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: confirmDeletion,
    };
    const isOwn = message.senderId === userId;
    playLightHaptic();
    showMenu({
      actions: [
        ...(message.body === '' ? [] : [copyAction]),
        ...(isOwn ? [deleteAction] : getMessageActions(conversationId, message)),
      ],
    });
  }

  return { openMenu, retrySend: () => messages.queue.retryWrite(message.id), confirmDeletion };
}
