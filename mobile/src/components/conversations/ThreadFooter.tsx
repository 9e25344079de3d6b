import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getPartnerId, type Conversation } from '@streamside/domain/conversations/conversation';

import { SPACING } from '@/constants/layout';
import type { Thread } from '@/hooks/conversations/useThread';
import { useSession } from '@/hooks/core/appContexts';
import { useRestriction } from '@/hooks/moderation/useRestriction';
import { useIsBlocked } from '@/hooks/moderation/useVisibility';

import { MessageInput } from './MessageInput';
import { Notice } from '../ui/Notice';

interface ThreadFooterProps {
  conversation: Conversation;
  thread: Thread;
}

/** The message input, or the reason why nothing can be sent. */
export function ThreadFooter({ conversation, thread }: ThreadFooterProps): ReactElement {
  const { t } = useTranslation();
  const partnerId = getPartnerId(conversation, useSession().userId);

  const isPartnerDeleted = partnerId !== null && !conversation.memberIds.includes(partnerId);
  const isPartnerBlocked = useIsBlocked(partnerId);

  if (useRestriction().suspensionReason !== null) {
    return (
      <Notice
        icon="information-circle-outline"
        message={t('restrictions.suspension.messages')}
        style={styles.notice}
      />
    );
  }
  if (!isPartnerDeleted && !isPartnerBlocked) {
    return <MessageInput conversationId={conversation.id} thread={thread} />;
  }
  return (
    <Notice
      icon="information-circle-outline"
      message={t(
        isPartnerDeleted
          ? 'conversations.thread.partnerDeleted'
          : 'conversations.thread.partnerBlocked',
      )}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { margin: SPACING.lg },
});
