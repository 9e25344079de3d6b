import type { ReactElement } from 'react';

import type { Conversation } from '@streamside/domain/conversations/conversation';

import { useMarkThreadAsRead } from '@/hooks/conversations/useMarkThreadAsRead';
import { useThread } from '@/hooks/conversations/useThread';

import { ThreadFooter } from './ThreadFooter';
import { ThreadMessages } from './ThreadMessages';

/** The messages and the input, which share one open thread. */
export function ThreadContent({ conversation }: { conversation: Conversation }): ReactElement {
  const thread = useThread(conversation.id);
  useMarkThreadAsRead(
    conversation.id,
    thread.isUnreadStartLoaded ? thread.messages.at(-1) : undefined,
  );
  return (
    <>
      <ThreadMessages conversation={conversation} thread={thread} />
      <ThreadFooter conversation={conversation} thread={thread} />
    </>
  );
}
