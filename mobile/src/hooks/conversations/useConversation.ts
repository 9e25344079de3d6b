import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Conversation } from '@streamside/domain/conversations/conversation';

import { fetchConversation } from '@/services/conversations/conversations';
import { isPermissionDenied } from '@/services/firebase/errors';
import { showToast } from '@/stores/overlayStore';

import { useSession } from '../core/appContexts';
import type { LoadState } from '../core/useLiveQuery';

interface ConversationResult extends LoadState {
  conversation: Conversation | undefined;
  /** It was deleted, or the user is no longer in it. */
  isUnavailable: boolean;
}

export function useConversation(conversationId: string): ConversationResult {
  const session = useSession();
  const { conversations } = session.messages;
  const conversation = useStore(conversations.state, ({ data }) =>
    data?.find(({ id }) => id === conversationId),
  );
  const listError = useStore(conversations.state, ({ error }) => error);
  // A conversation that is not in the list may be one that the listener has yet to deliver, or a
  // direct one that more recent ones have displaced.
  const accessCheck = useQuery({
    queryKey: ['conversationAccess', conversationId],
    queryFn: () => fetchConversation(session, conversationId),
    enabled: conversation === undefined,
    staleTime: 0,
    gcTime: 0,
  });

  return {
    conversation: conversation ?? (accessCheck.data?.kind === 'dm' ? accessCheck.data : undefined),
    isUnavailable: isPermissionDenied(accessCheck.error),
    error: accessCheck.error ?? listError,
    retry() {
      conversations.retry();
      void accessCheck.refetch();
    },
  };
}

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
