import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import type { Comment } from '@streamside/domain/comments/comment';
import { LIMITS } from '@streamside/domain/limits';
import type { Post } from '@streamside/domain/posts/post';

import type { IconName } from '@/constants/icons';
import { SCREEN_GUTTER, SIZE, SPACING } from '@/constants/layout';
import { useCommentInput } from '@/hooks/comments/useCommentInput';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useAudienceLabel } from '@/hooks/posts/useAudienceLabel';
import { usePostRestriction } from '@/hooks/posts/usePostRestriction';
import { useDisplayName } from '@/hooks/profiles/useProfile';
import { getCommentTextPrefix } from '@/i18n/postText';

import { UnsentCommentNotice } from './UnsentCommentNotice';
import { Audience } from '../posts/Audience';
import { Caption } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { SendBar } from '../ui/SendBar';

interface CommentInputProps {
  post: Post;
  inputRef: Ref<TextInput>;
  autoFocus: boolean;
  /** Replaces the placeholder that names the audience. */
  placeholder?: string;
  /** Shown at the top of the bar. */
  header?: ReactNode;
  /** A control after the input. */
  trailing?: ReactNode;
  onCommentAdded(comment: Comment): void;
}

interface InputBannerProps {
  icon: IconName;
  message: string;
  onCancel?(): void;
}

function InputBanner({ icon, message, onCancel }: InputBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" collapsable={false} style={styles.banner}>
      <Icon name={icon} size={15} color="textSecondary" />
      <Caption style={styles.message}>{message}</Caption>
      {onCancel && (
        <IconButton
          icon="close"
          size={18}
          color="textSecondary"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      )}
    </View>
  );
}

function ReplyBanner({ userId, onCancel }: { userId: string; onCancel(): void }): ReactElement {
  const { t } = useTranslation();
  const message = t('comments.replyingTo', { name: useDisplayName(userId) });
  return <InputBanner icon="arrow-undo-outline" message={message} onCancel={onCancel} />;
}

/** Holds the text itself, so that a keystroke does not render the comments again. */
export function CommentInput({
  post,
  inputRef,
  autoFocus,
  placeholder,
  header,
  trailing,
  onCommentAdded,
}: CommentInputProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const groupCount = post.targetGroupIds.length;
  const groupLabel = useAudienceLabel(post.targetGroupIds);
  const audience = groupCount > 1 ? t('audience.groupCount', { groupCount }) : groupLabel;
  const restriction = usePostRestriction(post);
  const textPrefix = getCommentTextPrefix(post);
  const { text, target, isSaving, setText, clearTarget, submitText } = useCommentInput(
    post,
    onCommentAdded,
  );

  if (restriction) {
    return (
      <View style={styles.restriction}>
        {header && <View style={styles.notice}>{header}</View>}
        <UnsentCommentNotice postId={post.id} />
        <Notice
          icon="lock-closed-outline"
          message={t(`audience.restrictions.${restriction}`)}
          action={trailing}
          style={styles.notice}
        />
      </View>
    );
  }

  // The default placeholder names one group, and only until the user types.
  const isAudienceShown = groupCount > 1 || text !== '';

  return (
    <SendBar
      inputRef={inputRef}
      autoFocus={autoFocus && isOnline}
      text={text}
      trailing={trailing}
      placeholder={placeholder ?? t(`${textPrefix}.placeholder`, { audience })}
      maxLength={LIMITS.commentLength}
      isSendDisabled={!isOnline || isSaving}
      onChangeText={setText}
      onSend={submitText}
      banner={
        <>
          {header}

          {isAudienceShown && (
            <View style={styles.audience}>
              <Audience targetGroupIds={post.targetGroupIds} />
            </View>
          )}
          {!isOnline && (
            <InputBanner icon="cloud-offline-outline" message={t(`${textPrefix}.offline`)} />
          )}
          {target?.mode === 'reply' && (
            <ReplyBanner userId={target.userId} onCancel={clearTarget} />
          )}
          {target?.mode === 'edit' && (
            <InputBanner
              icon="create-outline"
              message={t(isSaving ? 'common.saveState.saving' : `${textPrefix}.editing`)}
              onCancel={clearTarget}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  restriction: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  notice: { marginHorizontal: SCREEN_GUTTER },
  audience: { flexDirection: 'row', paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  banner: {
    minHeight: SIZE.touchTarget,
    marginTop: -SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.sm,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
});
