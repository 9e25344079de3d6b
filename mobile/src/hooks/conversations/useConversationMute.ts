import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { showToast } from '@/stores/overlayStore';

import { useSession } from '../core/appContexts';

interface ConversationMute {
  isMuted: boolean;
  /** Names what `toggleMute` will do. */
  toggleLabel: string;
  toggleMute(): void;
}

export function useConversationMute(conversationId: string): ConversationMute {
  const { t } = useTranslation();
  const { settings } = useSession();
  const isMuted = useStore(
    settings.state,
    (state) => state?.mutedConversationIds.includes(conversationId) ?? false,
  );

  function toggleMute(): void {
    const mutedIds = settings.state.getState()?.mutedConversationIds ?? [];
    const otherIds = mutedIds.filter((id) => id !== conversationId);
    settings.updateFields({
      mutedConversationIds: isMuted ? otherIds : [...otherIds, conversationId],
    });
    showToast(t(isMuted ? 'conversations.unmuteDone' : 'conversations.muteDone'));
  }

  return {
    isMuted,
    toggleLabel: t(isMuted ? 'conversations.unmute' : 'conversations.mute'),
    toggleMute,
  };
}
