import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Comment } from '@streamside/domain/comments/comment';

import { SIZE, SPACING } from '@/constants/layout';
import type { CommentActions } from '@/hooks/comments/useCommentActions';
import type { DeliveryState } from '@/hooks/comments/useUnsentComments';
import { useDisplayName } from '@/hooks/profiles/useProfile';

import { AppText, Caption } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const HIT_SLOP = { top: SPACING.sm, bottom: SPACING.sm };

interface CommentFooterProps {
  comment: Comment;
  deliveryState: DeliveryState;
  canReply: boolean;
  actions: CommentActions;
}

/** Every state has the same height, so that Retry appears where the list has scrolled to. */
export function CommentFooter({
  comment,
  deliveryState,
  canReply,
  actions,
}: CommentFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const name = useDisplayName(comment.authorId);

  if (deliveryState === 'sending') {
    return (
      <View style={styles.footer}>
        <Icon name="time-outline" size={15} color="textSecondary" />
        <Caption>{t('comments.sending')}</Caption>
      </View>
    );
  }
  if (deliveryState === 'failed') {
    return (
      <Touchable
        hitSlop={HIT_SLOP}
        onPress={() => actions.retryComment(comment)}
        style={styles.footer}
      >
        <Icon name="alert-circle" size={15} color="danger" />
        <AppText variant="caption" weight="semibold" color="danger" style={styles.label}>
          {`${t('comments.notSent')} · ${t('common.retry')}`}
        </AppText>
      </Touchable>
    );
  }
  if (!canReply) return null;
  return (
    <Touchable
      aria-label={t('comments.replyTo', { name })}
      hitSlop={HIT_SLOP}
      onPress={() => actions.startReply(comment)}
      style={styles.footer}
    >
      <Caption weight="semibold">{t('comments.reply')}</Caption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget - HIT_SLOP.top - HIT_SLOP.bottom,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
