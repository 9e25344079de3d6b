import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { CommentEntry } from '@streamside/domain/comments/commentThreads';
import type { Post } from '@streamside/domain/posts/post';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';

import { RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/layout';
import type { CommentActions } from '@/hooks/comments/useCommentActions';
import { useDeliveryState } from '@/hooks/comments/useUnsentComments';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useMarkSubjectAsRead } from '@/hooks/notifications/useUnreadNotifications';
import { usePostRestriction } from '@/hooks/posts/usePostRestriction';
import { useDisplayName } from '@/hooks/profiles/useProfile';

import { CommentByline } from './CommentByline';
import { CommentFooter } from './CommentFooter';
import { ProfileLink } from '../profiles/ProfileLink';
import { UserAvatar } from '../profiles/UserAvatar';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { LinkedText } from '../ui/LinkedText';

const AVATAR_SIZE = 34;
const REPLY_AVATAR_SIZE = 30;

interface CommentRowProps {
  post: Post;
  entry: CommentEntry;
  actions: CommentActions;
  isHighlighted?: boolean;
}

function Addressee({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" weight="semibold" color="accent" numberOfLines={1}>
      {t('comments.addressee', { name: useDisplayName(userId) })}
    </AppText>
  );
}

function VisibleComment({ post, entry, actions, isHighlighted }: CommentRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { comment, isReply } = entry;
  const name = useDisplayName(comment.authorId);
  const deliveryState = useDeliveryState(comment.id);
  useMarkSubjectAsRead(post.id, comment.id);
  const isByPostAuthor = comment.authorId === post.authorId;
  const isRestricted = usePostRestriction(post) !== null;
  const isPrivate = isPrivatePost(post);
  const isNote = isPrivate && isByPostAuthor && !isReply;
  const openMenu = (): void => actions.openMenu(comment);

  return (
    // Not one accessible element, so that a screen reader reaches the links and buttons inside.
    <Pressable
      accessible={false}
      onLongPress={openMenu}
      style={({ pressed }) => [
        styles.row,
        isReply && styles.reply,
        pressed && styles.pressed,
        isHighlighted && styles.highlighted,
      ]}
    >
      {isNote ? (
        <View style={styles.noteRule} />
      ) : (
        <ProfileLink userId={comment.authorId} hitSlop={SPACING.sm} style={styles.avatar}>
          <UserAvatar userId={comment.authorId} size={isReply ? REPLY_AVATAR_SIZE : AVATAR_SIZE} />
        </ProfileLink>
      )}
      <View style={styles.texts}>
        <CommentByline comment={comment} isByPostAuthor={isByPostAuthor} isNote={isNote} />
        {comment.addresseeId && <Addressee userId={comment.addresseeId} />}
        <LinkedText
          text={comment.body}
          color={deliveryState === 'stored' ? 'text' : 'textSecondary'}
          onLinkLongPress={openMenu}
        />
        <CommentFooter
          comment={comment}
          deliveryState={deliveryState}
          canReply={!isPrivate && !isRestricted}
          actions={actions}
        />
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        size={16}
        color="textSecondary"
        label={t('comments.options', { name })}
        onPress={openMenu}
        style={styles.options}
      />
    </Pressable>
  );
}

/** Replaces a blocked user's or a reported comment, or a deleted one above its replies. */
function CommentPlaceholder({
  reason,
  isReply,
}: {
  reason: 'deleted' | 'blocked' | 'reported';
  isReply: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.row, isReply && styles.reply, styles.placeholder]}>
      <View style={styles.placeholderIcon}>
        <Icon name="chatbubble-outline" size={16} color="textSecondary" />
      </View>
      <AppText variant="secondary" color="textSecondary" style={styles.texts}>
        {t(`comments.${reason}`)}
      </AppText>
    </View>
  );
}

export function CommentRow(props: CommentRowProps): ReactElement {
  const { placeholder, isReply } = props.entry;
  if (placeholder) return <CommentPlaceholder reason={placeholder} isReply={isReply} />;
  return <VisibleComment {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingLeft: SCREEN_GUTTER,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  reply: { paddingLeft: SCREEN_GUTTER + AVATAR_SIZE + SPACING.md },
  pressed: { backgroundColor: colors.surface },
  highlighted: { backgroundColor: colors.accentSurface },
  avatar: { alignSelf: 'flex-start' },
  noteRule: { width: 3, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  texts: { flex: 1 },
  options: { marginTop: -SPACING.sm, marginLeft: -SPACING.md },
  placeholder: { alignItems: 'center' },
  placeholderIcon: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
