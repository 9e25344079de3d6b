import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message } from '@streamside/domain/conversations/message';
import type { ThreadRow } from '@streamside/domain/conversations/threadRows';
import type { Photo } from '@streamside/domain/photos/photo';

import { SPACING } from '@/constants/layout';
import { useMessageActions } from '@/hooks/conversations/useMessageActions';
import { useSession } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { copyText } from '@/hooks/core/menuActions';
import { useDisplayName } from '@/hooks/profiles/useProfile';
import { formatDate } from '@/i18n/dateText';
import type { ThreadStore } from '@/stores/conversations/threadStore';

import { MessageBubble } from './MessageBubble';
import { MessageQuote } from './MessageQuote';
import { SwipeToReply } from './SwipeToReply';
import { DayLabel, UnreadDivider } from './ThreadLabels';
import { ProfileLink } from '../profiles/ProfileLink';
import { UserAvatar } from '../profiles/UserAvatar';
import { AppText, Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';

const AVATAR_SIZE = 34;
// Brings the avatar up to the minimum touch target.
const AVATAR_HIT_SLOP = 5;

interface MessageRowProps extends ThreadRow {
  conversationId: string;
  hasSenderName: boolean;
  /** The message that this one answers, if the thread has loaded it. */
  quotedMessage: Message | undefined;
  isHighlighted: boolean;
  onRevealMessage: ThreadStore['revealMessage'];
  onOpenPhoto(photo: Photo): void;
}

function SenderName({ userId }: { userId: string }): ReactElement {
  const styles = useStyles();
  return (
    <Caption numberOfLines={1} style={styles.senderName}>
      {useDisplayName(userId)}
    </Caption>
  );
}

function DeliveryMark({
  message,
  status,
  hasTime,
}: Pick<ThreadRow, 'message' | 'status' | 'hasTime'>): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (status === 'refused') return <Icon name="alert-circle" size={18} color="danger" />;
  if (status === 'queued') {
    return (
      <View accessible role="img" aria-label={t('conversations.message.queued')}>
        <Icon name="time-outline" size={15} color="textSecondary" />
      </View>
    );
  }
  if (!hasTime) return null;
  return (
    <AppText color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.time}>
      {formatDate(message.sentAt, 'time')}
    </AppText>
  );
}

export const MessageRow = memo(function MessageRow({
  conversationId,
  hasSenderName,
  quotedMessage,
  isHighlighted,
  onRevealMessage,
  onOpenPhoto,
  ...row
}: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { message, status, dayLabel, isFirstUnread, isGroupStart } = row;
  const { senderId, replyToId } = message;
  const isOwn = senderId === useSession().userId;
  const actions = useMessageActions(conversationId, message, status);

  const quote = replyToId !== null && (
    <MessageQuote
      conversationId={conversationId}
      messageId={replyToId}
      loadedMessage={quotedMessage}
      isOnAccent={isOwn}
      onReveal={onRevealMessage}
      onLongPress={actions.openMenu}
    />
  );

  return (
    <View style={styles.row}>
      {dayLabel !== null && <DayLabel localDate={dayLabel} />}
      {isFirstUnread && <UnreadDivider />}
      <SwipeToReply
        messageId={message.id}
        isEnabled={actions.canReply}
        onReply={actions.startReply}
      >
        {isHighlighted && <View testID="highlighted-message" style={styles.highlight} />}
        <View style={[styles.message, isGroupStart && styles.groupStart]}>
          <View style={styles.avatar}>
            {!isOwn && isGroupStart && (
              <ProfileLink userId={senderId} hitSlop={AVATAR_HIT_SLOP}>
                <UserAvatar userId={senderId} size={AVATAR_SIZE} />
              </ProfileLink>
            )}
          </View>
          <View style={styles.content}>
            {!isOwn && isGroupStart && hasSenderName && <SenderName userId={senderId} />}
            <View style={[styles.line, isOwn && styles.ownLine]}>
              <MessageBubble
                message={message}
                isOwn={isOwn}
                quote={quote}
                onOpenMenu={actions.openMenu}
                onOpenPhoto={onOpenPhoto}
              />
              <View style={[styles.mark, isOwn && styles.ownMark]}>
                <DeliveryMark {...row} />
              </View>
            </View>
          </View>
        </View>
      </SwipeToReply>
      {status === 'refused' && (
        <View style={styles.refusal}>
          <AppText variant="caption" weight="semibold" color="danger">
            {t('conversations.message.refused')}
          </AppText>
          {message.body !== '' && (
            <Button
              label={t('common.copy')}
              variant="outline"
              size="small"
              onPress={() => copyText(message.body)}
            />
          )}
          <Button
            label={t('common.delete')}
            variant="danger"
            size="small"
            onPress={actions.confirmDeletion}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, textScale }) => ({
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: -SPACING.xs,
    left: -SPACING.lg,
    right: -SPACING.lg,
    backgroundColor: colors.accentSurface,
  },
  row: { paddingHorizontal: SPACING.lg },
  message: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.xs },
  groupStart: { paddingTop: SPACING.md },
  avatar: { width: AVATAR_SIZE },
  content: { flex: 1 },
  senderName: { alignSelf: 'flex-start', maxWidth: '100%', paddingBottom: SPACING.xs },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  ownLine: { flexDirection: 'row-reverse' },
  // The width is kept without a time too, so a bubble wraps the same when its mark changes.
  mark: { minWidth: 54 * textScale, paddingBottom: SPACING.xs },
  ownMark: { alignItems: 'flex-end' },
  time: { fontSize: Math.round(11 * textScale), lineHeight: Math.round(15 * textScale) },
  refusal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
}));
