import { useTranslation } from 'react-i18next';

import type { DeliveryStatus, Message } from '@streamside/domain/conversations/message';

import { playLightHaptic } from '@/platform/haptics';
import { showMenu } from '@/stores/overlayStore';

import { useSession } from '../core/appContexts';
import { createCopyAction, createDeleteAction } from '../core/menuActions';
import { useModerationActions } from '../moderation/useModerationActions';

interface MessageActions {
  openMenu(): void;
  retrySend(): void;
  confirmDeletion(): void;
}

export function useMessageActions(
  conversationId: string,
  message: Message,
  status: DeliveryStatus,
): MessageActions {
  const { t } = useTranslation();
  const { userId, messages } = useSession();
  const { getMessageActions } = useModerationActions();

  const deleteAction = createDeleteAction(
    t('conversations.message.deleteTitle'),
    t(`conversations.message.${status === 'sent' ? 'deleteMessage' : 'deleteUnsentMessage'}`),
    () => messages.deleteMessage(conversationId, message),
  );

  function openMenu(): void {
    const isOwn = message.senderId === userId;
    playLightHaptic();
    showMenu({
      actions: [
        ...(message.body === '' ? [] : [createCopyAction(message.body)]),
        ...(isOwn ? [deleteAction] : getMessageActions(conversationId, message)),
      ],
    });
  }

  return {
    openMenu,
    retrySend: () => messages.queue.retryWrite(message.id),
    confirmDeletion: deleteAction.onPress,
  };
}
