import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ConversationSummary } from '@streamside/domain/conversations/conversationSummary';

import { SPACING } from '@/constants/layout';
import { useSenderName } from '@/hooks/profiles/useProfile';
import { formatMessagePreview } from '@/i18n/conversationText';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

function SenderPrefix({ senderId }: { senderId: string }): string {
  const { t } = useTranslation();
  return t('conversations.list.senderPrefix', { name: useSenderName(senderId) });
}

/** The last message of a conversation, on one line. */
export function ConversationPreview({ summary }: { summary: ConversationSummary }): ReactElement {
  const { t } = useTranslation();
  const { lastMessage, isLastMessageHidden, deliveryStatus, partnerId, unreadCount } = summary;
  const color = unreadCount > 0 ? 'text' : 'textSecondary';
  const hasPrefix = lastMessage && !lastMessage.isErased && lastMessage.senderId !== partnerId;

  function describeMessage(): string {
    if (isLastMessageHidden) return t('conversations.list.hiddenMessage');
    return lastMessage ? formatMessagePreview(lastMessage) : t('conversations.list.noMessages');
  }

  return (
    <View style={styles.preview}>
      {deliveryStatus === 'queued' && <Icon name="time-outline" size={15} color="textSecondary" />}
      {deliveryStatus === 'refused' && <Icon name="alert-circle" size={15} color="danger" />}
      <AppText variant="secondary" color={color} numberOfLines={1} style={styles.text}>
        {hasPrefix && <SenderPrefix senderId={lastMessage.senderId} />}
        {describeMessage()}
      </AppText>
      {lastMessage?.hasPhoto && <Icon name="image-outline" size={15} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
