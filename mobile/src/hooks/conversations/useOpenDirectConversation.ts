import { getDirectConversationId } from '@streamside/domain/conversations/conversation';
import { openDirectConversationContract } from '@streamside/domain/conversations/conversationCallables';

import { invokeCallable } from '@/services/firebase/requests';

import { useSession } from '../core/appContexts';
import { useAction, type Action } from '../core/useAction';
import { useAppNavigation } from '../core/useAppNavigation';

/** Opens the thread with a user. Only a first conversation with them needs the server. */
export function useOpenDirectConversation(
  transition: 'navigate' | 'replace' = 'navigate',
): Action<[userId: string]> {
  const session = useSession();
  const navigation = useAppNavigation();

  function openThread(conversationId: string): void {
    if (transition === 'replace') navigation.replace('Thread', { conversationId });
    else navigation.navigate('Thread', { conversationId });
  }

  const creation = useAction(async (userId: string) => {
    const result = await invokeCallable(session, openDirectConversationContract, { userId });
    openThread(result.conversationId);
  });

  return {
    ...creation,
    async run(userId) {
      const conversationId = getDirectConversationId(session.userId, userId);
      const conversations = session.messages.conversations.getData();
      if (!conversations?.some(({ id }) => id === conversationId)) return creation.run(userId);
      openThread(conversationId);
      return true;
    },
  };
}
