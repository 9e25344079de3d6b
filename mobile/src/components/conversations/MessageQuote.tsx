import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Message } from '@streamside/domain/conversations/message';

import { SPACING } from '@/constants/layout';
import { useQuote, type QuoteSource } from '@/hooks/conversations/useQuote';
import { useSession, useTheme } from '@/hooks/core/appContexts';
import { useAction } from '@/hooks/core/useAction';
import { useSenderName } from '@/hooks/profiles/useProfile';
import type { ThreadStore } from '@/stores/conversations/threadStore';
import { showToast } from '@/stores/overlayStore';

import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface MessageQuoteProps extends QuoteSource {
  /** True inside the user's own bubble. */
  isOnAccent: boolean;
  onReveal: ThreadStore['revealMessage'];
  onLongPress(): void;
}

/** The original at the top of a reply. It is two lines in every state, so loading moves nothing. */
export function MessageQuote({
  isOnAccent,
  onReveal,
  onLongPress,
  ...source
}: MessageQuoteProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { userId } = useSession();
  const { original, text } = useQuote(source);
  const senderName = useSenderName(original?.senderId ?? userId);
  const name = original ? senderName : t('conversations.reply.original');
  const color = isOnAccent ? 'onAccent' : 'textSecondary';

  const reveal = useAction(
    async (message: Message) => {
      const result = await onReveal(message);
      if (result === 'limitReached') showToast(t('conversations.reply.tooFarBack'));
      if (result === 'failed') showToast(t('conversations.thread.olderNeedsConnection'));
    },
    { worksOffline: true },
  );

  return (
    <Touchable
      aria-label={t('conversations.reply.quoteLabel', { name, text })}
      aria-busy={reveal.isPending}
      hitSlop={SPACING.xs}
      onLongPress={onLongPress}
      onPress={original ? () => reveal.run(original) : undefined}
      style={[styles.quote, { borderColor: colors[color] }]}
    >
      <AppText variant="caption" weight="semibold" color={color} numberOfLines={1}>
        {name}
      </AppText>
      <AppText variant="caption" color={color} numberOfLines={1}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  quote: { marginTop: 2, marginBottom: SPACING.xs, paddingLeft: SPACING.sm, borderLeftWidth: 2 },
});
