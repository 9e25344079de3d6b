import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createMessagePreview } from '@streamside/domain/conversations/conversation';
import type { Message } from '@streamside/domain/conversations/message';

import { formatMessagePreview } from '@/i18n/conversationText';
import { listenToMessage } from '@/services/conversations/messages';

import { useSession } from '../core/appContexts';
import { describeError } from '../core/describeError';
import { useIsOnline } from '../core/useIsOnline';
import { useVisibleItems } from '../moderation/useVisibility';

export interface QuoteSource {
  conversationId: string;
  messageId: string;
  /** The original, if the thread has loaded it. */
  loadedMessage: Message | undefined;
}

interface Quote {
  /** Null unless the user can see the original in the thread. */
  original: Message | null;
  text: string;
}

interface ListenerResult {
  messageId: string;
  message?: Message | null;
  error?: Error;
}

/**
 * Draws a quote from its original. One outside the loaded pages is read live and never cached, so
 * no copy on the device can outlast an erasure.
 */
export function useQuote({ conversationId, messageId, loadedMessage }: QuoteSource): Quote {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const [lastResult, setLastResult] = useState<ListenerResult>();
  const isLoaded = loadedMessage !== undefined;
  useEffect(() => {
    if (isLoaded) return;
    return listenToMessage(session, conversationId, messageId, {
      onData: (message) => setLastResult({ messageId, message }),
      onError: (error) => setLastResult({ messageId, error }),
    });
  }, [conversationId, isLoaded, messageId, session]);

  // A recycled row still holds the result for its previous message.
  const result = lastResult?.messageId === messageId ? lastResult : undefined;
  const original = loadedMessage ?? result?.message;
  const isHidden =
    useVisibleItems(original ? [original] : [], 'senderId').length === 0 && !!original;

  function describeMissingOriginal(): string {
    if (isHidden) return t('conversations.list.hiddenMessage');
    // Its sender cancelled the original before it was sent.
    if (original === null) return t('conversations.message.erased');
    if (!isOnline) return t('conversations.reply.needsConnection');
    return result?.error ? describeError(result.error) : '…';
  }

  return original && !isHidden
    ? { original, text: formatMessagePreview(createMessagePreview(original)) }
    : { original: null, text: describeMissingOriginal() };
}
