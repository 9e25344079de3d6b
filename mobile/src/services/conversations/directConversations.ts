import { openDirectConversationContract } from '@streamside/domain/conversations/conversationCallables';

import { invokeCallable } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

export async function openDirectConversation(
  context: ServiceContext,
  userId: string,
): Promise<string> {
  return (await invokeCallable(context, openDirectConversationContract, { userId })).conversationId;
}
