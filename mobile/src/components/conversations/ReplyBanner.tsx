import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '@/constants/layout';
import { useQuote, type QuoteSource } from '@/hooks/conversations/useQuote';
import { useSession } from '@/hooks/core/appContexts';
import { useDisplayName } from '@/hooks/profiles/useProfile';

import { AppText, Caption } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

/** Above the input: the message that the next one will answer. */
export function ReplyBanner(source: QuoteSource): ReactElement {
  const { t } = useTranslation();
  const { userId, messages } = useSession();
  const { original, text } = useQuote(source);
  const name = useDisplayName(original?.senderId ?? userId);
  const title =
    original?.senderId === userId
      ? t('conversations.reply.replyingToSelf')
      : t('conversations.reply.replyingTo', { name });

  return (
    <View aria-live="polite" collapsable={false} style={styles.banner}>
      <View style={styles.icon}>
        <Icon name="arrow-undo" size={18} color="accent" />
      </View>
      <View style={styles.texts}>
        <AppText variant="caption" weight="semibold" color="accent" numberOfLines={1}>
          {original ? title : t('conversations.reply.action')}
        </AppText>
        <Caption numberOfLines={1}>{text}</Caption>
      </View>
      <IconButton
        icon="close"
        size={18}
        color="textSecondary"
        label={t('conversations.reply.cancel')}
        onPress={() => messages.replyTargets.removeRecord(source.conversationId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  icon: { width: SIZE.touchTarget, alignItems: 'center' },
  texts: { flex: 1 },
});
