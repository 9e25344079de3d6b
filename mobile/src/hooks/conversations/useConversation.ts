import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Conversation } from '@streamside/domain/conversations/conversation';

import { fetchConversation } from '@/services/conversations/conversations';
import { isPermissionDenied } from '@/services/firebase/errors';

import { useSession } from '../core/appContexts';

interface ConversationResult {
  conversation: Conversation | undefined;
  /** It was deleted, or the user is no longer in it. */
  isUnavailable: boolean;
  error: Error | null;
  retry(): void;
}

export function useConversation(conversationId: string): ConversationResult {
  const session = useSession();
  const { conversations } = session.messages;
  const conversation = useStore(conversations.state, ({ data }) =>
    data?.find(({ id }) => id === conversationId),
  );
  const listError = useStore(conversations.state, ({ error }) => error);
  // A conversation that is not in the list may be one that the listener has yet to deliver.
  const accessCheck = useQuery({
    queryKey: ['conversationAccess', conversationId],
    queryFn: () => fetchConversation(session, conversationId),
    enabled: conversation === undefined,
    staleTime: 0,
    gcTime: 0,
  });

  return {
    conversation,
    isUnavailable: isPermissionDenied(accessCheck.error),
    error: accessCheck.error ?? listError,
    retry() {
      conversations.retry();
      void accessCheck.refetch();
    },
  };
}
