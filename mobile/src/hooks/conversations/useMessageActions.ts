import { useTranslation } from 'react-i18next';

import type { DeliveryStatus, Message } from '@streamside/domain/conversations/message';

import { playLightHaptic } from '@/platform/haptics';
import { showMenu, type MenuAction } from '@/stores/overlayStore';

import { useSession } from '../core/appContexts';
import { createCopyAction, createDeleteAction } from '../core/menuActions';
import { useModerationActions } from '../moderation/useModerationActions';

interface MessageActions {
  canReply: boolean;
  startReply(): void;
  openMenu(): void;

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

  const canReply = status !== 'refused' && message.erasedAt === null;

  function startReply(): void {
    playLightHaptic();
    void messages.replyTargets.putRecords({ [conversationId]: message.id });
  }

  function openMenu(): void {
    const replyAction: MenuAction = {
      label: t('conversations.reply.action'),
      icon: 'arrow-undo-outline',
      onPress: startReply,
    };
    const isOwn = message.senderId === userId;
    playLightHaptic();
    showMenu({
      actions: [
        ...(canReply ? [replyAction] : []),
        ...(message.body === '' ? [] : [createCopyAction(message.body)]),
        ...(isOwn ? [deleteAction] : getMessageActions(conversationId, message)),
      ],
    });
  }

  return {
    canReply,
    startReply,
    openMenu,

    confirmDeletion: deleteAction.onPress,
  };
}
