import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '@streamside/domain/conversations/conversation';
import type { ThreadRow } from '@streamside/domain/conversations/threadRows';
import type { Photo } from '@streamside/domain/photos/photo';

import { SPACING } from '@/constants/layout';
import type { Thread } from '@/hooks/conversations/useThread';
import { FOLLOW_THRESHOLD, useThreadScroll } from '@/hooks/conversations/useThreadScroll';

import { MessageRow } from './MessageRow';
import { OlderMessagesHeader } from './OlderMessagesHeader';
import { ScrollToLatestButton } from './ScrollToLatestButton';
import { PhotoViewer } from '../photos/PhotoViewer';

interface MessageListProps {
  conversation: Conversation;
  thread: Thread;
}

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
};

const getRowKey = ({ message }: ThreadRow): string => message.id;
const getRowType = ({ message }: ThreadRow): string => (message.photo ? 'photo' : 'text');

/** Opens at the thread's anchor. */
export function MessageList({ conversation, thread }: MessageListProps): ReactElement {
  const { rows } = thread;
  const {
    listRef,
    initialIndex,
    highlightedId,
    isScrolledUp,
    newMessageCount,
    handleScroll,
    scrollToLatest,
  } = useThreadScroll(thread);
  const [openPhoto, setOpenPhoto] = useState<Photo | null>(null);
  const photos = rows.flatMap(({ message }) => message.photo ?? []);
  const openPhotoIndex = photos.findIndex(({ key }) => key === openPhoto?.key);

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={({ item }) => (
          <MessageRow
            {...item}
            conversationId={conversation.id}
            hasSenderName={conversation.kind === 'group'}
            quotedMessage={thread.findMessage(item.message.replyToId)}
            isHighlighted={item.message.id === highlightedId}
            onRevealMessage={thread.revealMessage}
            onOpenPhoto={setOpenPhoto}
          />
        )}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        initialScrollIndex={initialIndex}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onScroll={handleScroll}
        onStartReached={thread.loadOlder}
        onStartReachedThreshold={0.5}
        ListHeaderComponent={<OlderMessagesHeader thread={thread} />}
      />
      {isScrolledUp && (
        <ScrollToLatestButton newMessageCount={newMessageCount} onPress={scrollToLatest} />
      )}
      {openPhotoIndex >= 0 && (
        <PhotoViewer
          photos={photos}
          initialIndex={openPhotoIndex}
          onClose={() => setOpenPhoto(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: SPACING.md },
});
