import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';

import type { Message } from '@streamside/domain/conversations/message';
import type { Photo } from '@streamside/domain/photos/photo';
import { listLinkUrls } from '@streamside/domain/text/links';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useSenderName } from '@/hooks/profiles/useProfile';

import { PhotoImage } from '../photos/PhotoImage';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { LinkedText, openLink } from '../ui/LinkedText';
import { Touchable } from '../ui/Touchable';

const PHOTO_WIDTH = 210;
const MIN_PHOTO_ASPECT_RATIO = 0.75;
const MAX_PHOTO_ASPECT_RATIO = 2;
// Brings a one-line bubble up to the minimum touch target.
const BUBBLE_HIT_SLOP = 2;

interface MessageBubbleProps {
  message: Message;
  isOwn: boolean;
  /** The original, if the message is a reply. */
  quote: ReactNode;
  onOpenMenu(): void;
  onOpenPhoto(photo: Photo): void;
}

function getPhotoAspectRatio({ width, height }: Photo): number {
  return Math.min(Math.max(width / height || 1, MIN_PHOTO_ASPECT_RATIO), MAX_PHOTO_ASPECT_RATIO);
}

export function MessageBubble({
  message: { senderId, body, photo, erasedAt, isRemoved },
  isOwn,
  quote,
  onOpenMenu,
  onOpenPhoto,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const prefix = t('conversations.list.senderPrefix', { name: useSenderName(senderId) });

  if (erasedAt !== null) {
    return (
      <View style={[styles.bubble, styles.erased]}>
        <Icon name="ban-outline" size={15} color="textSecondary" />
        <AppText variant="secondary" color="textSecondary" style={styles.shrinkable}>
          {t(isRemoved ? 'conversations.message.removed' : 'conversations.message.erased')}
        </AppText>
      </View>
    );
  }

  // The bubble is one accessible element, so a screen reader opens its links through actions.
  const linkUrls = listLinkUrls(body);

  function handleAccessibilityAction({
    nativeEvent: { actionName },
  }: AccessibilityActionEvent): void {
    if (linkUrls.includes(actionName)) openLink(actionName);
    else onOpenMenu();
  }

  const bubbleStyle = [styles.bubble, isOwn ? styles.own : styles.received];
  const content = (
    <Touchable
      role={photo ? 'button' : undefined}
      aria-label={prefix + (body || t('conversations.message.photo'))}
      accessibilityActions={[
        { name: 'longpress', label: t('conversations.message.options') },
        ...linkUrls.map((url) => ({ name: url, label: t('common.openLink', { url }) })),
      ]}
      hitSlop={BUBBLE_HIT_SLOP}
      onAccessibilityAction={handleAccessibilityAction}
      onLongPress={onOpenMenu}
      onPress={photo ? () => onOpenPhoto(photo) : undefined}
      style={[styles.shrinkable, styles.content]}
    >
      {photo && (
        <PhotoImage
          photo={photo}
          style={[styles.photo, { aspectRatio: getPhotoAspectRatio(photo) }]}
        />
      )}
      {body !== '' && (
        <View style={!quote && bubbleStyle}>
          <LinkedText
            text={body}
            color={isOwn ? 'onAccent' : 'text'}
            onLinkLongPress={onOpenMenu}
          />
        </View>
      )}
    </Touchable>
  );

  // The quote is beside the content, not inside it, so that a screen reader can reach both.
  if (!quote) return content;
  return (
    <View style={[styles.shrinkable, bubbleStyle]}>
      {quote}
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shrinkable: { flexShrink: 1 },
  content: { gap: SPACING.xs },
  bubble: { paddingHorizontal: 14, paddingVertical: SPACING.sm, borderRadius: RADIUS.card },
  own: { backgroundColor: colors.accent },
  received: { backgroundColor: colors.surface },
  erased: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderWidth: 1,
    borderColor: colors.border,
  },
  photo: { width: PHOTO_WIDTH, maxWidth: '100%', borderRadius: RADIUS.button },
}));
