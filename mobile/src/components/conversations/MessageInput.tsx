import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';

import { LIMITS } from '@streamside/domain/limits';

import type { Thread } from '@/hooks/conversations/useThread';
import { useSession } from '@/hooks/core/appContexts';
import { useUnsentText } from '@/hooks/core/useUnsentText';
import { useImagePicker } from '@/hooks/photos/useImagePicker';

import { ReplyBanner } from './ReplyBanner';
import { IconButton } from '../ui/IconButton';
import { SendBar } from '../ui/SendBar';

const MAX_PHOTOS_PER_PICK = 5;

interface MessageInputProps {
  conversationId: string;
  thread: Thread;
}

/** Each picked photo becomes a message of its own. */
function PhotoButton({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();

  const { messages } = useSession();
  const openPicker = useImagePicker({
    maxCount: MAX_PHOTOS_PER_PICK,
    async onLaunch(selection) {
      for (const uri of await selection) void messages.sendPhoto(conversationId, uri);
    },
  });

  return (
    <IconButton
      icon="image-outline"
      color="textSecondary"
      label={t('conversations.thread.addPhoto')}
      onPress={openPicker}
    />
  );
}

export function MessageInput({ conversationId, thread }: MessageInputProps): ReactElement {
  const { t } = useTranslation();
  const { messages } = useSession();
  const [text, setText] = useUnsentText(conversationId);
  const replyToId = useStore(messages.replyTargets.state, (targets) => targets[conversationId]);
  const inputRef = useRef<TextInput>(null);
  // Choosing a message opens the keyboard. A reply that was begun before this mount does not.
  const previousReplyToIdRef = useRef(replyToId);
  useEffect(() => {
    if (replyToId && replyToId !== previousReplyToIdRef.current) inputRef.current?.focus();
    previousReplyToIdRef.current = replyToId;
  }, [replyToId]);

  function handleSend(): void {
    void messages.sendMessage(conversationId, text);
    setText('');
  }

  return (
    <SendBar
      inputRef={inputRef}
      banner={
        replyToId && (
          <ReplyBanner
            conversationId={conversationId}
            messageId={replyToId}
            loadedMessage={thread.findMessage(replyToId)}
          />
        )
      }

      text={text}
      placeholder={t('conversations.thread.placeholder')}
      maxLength={LIMITS.messageLength}
      leading={<PhotoButton conversationId={conversationId} />}
      onChangeText={setText}
      onSend={handleSend}
    />
  );
}
