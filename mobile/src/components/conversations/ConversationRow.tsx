import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ConversationSummary } from '@streamside/domain/conversations/conversationSummary';

import { SIZE, SPACING } from '@/constants/layout';
import { useConversationMute } from '@/hooks/conversations/useConversation';
import { useSession } from '@/hooks/core/appContexts';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useToday } from '@/hooks/core/useClock';
import { useGroup } from '@/hooks/groups/useMyGroups';
import { useDisplayName } from '@/hooks/profiles/useProfile';
import { formatConversationTime } from '@/i18n/conversationText';
import { showMenu, type MenuAction } from '@/stores/overlayStore';

import { ConversationPreview } from './ConversationPreview';
import { GroupTile } from '../groups/GroupTile';
import { UserAvatar } from '../profiles/UserAvatar';
import { AppText } from '../ui/AppText';
import { CountBadge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface ConversationRowProps {
  summary: ConversationSummary;
}

function StatusText({ summary }: ConversationRowProps): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const { deliveryStatus, lastMessage, lastMessageAt, unreadCount, refusedCount } = summary;
  if (refusedCount > 0 && deliveryStatus !== 'refused') {
    return (
      <AppText variant="caption" color="danger">
        {t('conversations.list.refusedCount', { count: refusedCount })}
      </AppText>
    );
  }
  if (!lastMessage) return null;
  if (deliveryStatus === 'sent') {
    return (
      <AppText variant="caption" color={unreadCount > 0 ? 'accent' : 'textSecondary'}>
        {formatConversationTime(lastMessageAt, today)}
      </AppText>
    );
  }
  return (
    <AppText variant="caption" color={deliveryStatus === 'refused' ? 'danger' : 'textSecondary'}>
      {t(`conversations.message.${deliveryStatus}`)}
    </AppText>
  );
}

function RowLayout({
  summary,
  title,
  leading,
}: ConversationRowProps & { title: string; leading: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { messages } = useSession();
  const { id: conversationId, unreadCount } = summary;
  const { isMuted, toggleLabel, toggleMute } = useConversationMute(conversationId);

  function openMenu(): void {
    const muteAction: MenuAction = {
      label: toggleLabel,
      icon: isMuted ? 'notifications-outline' : 'notifications-off-outline',
      onPress: toggleMute,
    };
    const readAction: MenuAction = {
      label: t('conversations.markAsRead'),
      icon: 'checkmark-done-outline',
      onPress: () => messages.markAllAsRead(conversationId),
    };
    showMenu({ title, actions: unreadCount > 0 ? [readAction, muteAction] : [muteAction] });
  }

  return (
    <Touchable
      accessibilityActions={[{ name: 'longpress', label: t('common.more') }]}
      onAccessibilityAction={openMenu}
      onLongPress={openMenu}
      onPress={() => navigation.navigate('Thread', { conversationId })}
      style={styles.row}
    >
      {leading}
      <View style={styles.texts}>
        <View style={styles.line}>
          <View style={styles.heading}>
            <AppText variant="label" numberOfLines={1} style={styles.title}>
              {title}
            </AppText>
            {isMuted && (
              <View collapsable={false} role="img" aria-label={t('conversations.list.muted')}>
                <Icon name="notifications-off-outline" size={15} color="textSecondary" />
              </View>
            )}
          </View>
          <StatusText summary={summary} />
        </View>
        <View style={styles.line}>
          <ConversationPreview summary={summary} />
          {unreadCount > 0 && (
            <View
              collapsable={false}
              role="img"
              aria-label={t('common.unreadCount', { count: unreadCount })}
            >
              <CountBadge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}

function GroupRow({ summary }: ConversationRowProps): ReactElement {
  const title = useGroup(summary.groupId)?.name ?? '…';
  const leading = <GroupTile groupId={summary.groupId ?? summary.id} />;
  return <RowLayout summary={summary} title={title} leading={leading} />;
}

function DirectRow({
  summary,
  partnerId,
}: ConversationRowProps & { partnerId: string }): ReactElement {
  const leading = <UserAvatar userId={partnerId} size={SIZE.tile} />;
  return <RowLayout summary={summary} title={useDisplayName(partnerId)} leading={leading} />;
}

export const ConversationRow = memo(function ConversationRow({
  summary,
}: ConversationRowProps): ReactElement {
  const { partnerId } = summary;
  return partnerId === null ? (
    <GroupRow summary={summary} />
  ) : (
    <DirectRow summary={summary} partnerId={partnerId} />
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
});
