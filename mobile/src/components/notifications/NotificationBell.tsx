import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useVisibleItems } from '@/hooks/moderation/useVisibility';
import { useUnreadNotifications } from '@/hooks/notifications/useUnreadNotifications';

import { IconButton } from '../ui/IconButton';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const hasUnread = useVisibleItems(useUnreadNotifications(), 'actorId').length > 0;

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={t(hasUnread ? 'notifications.bellUnread' : 'notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {hasUnread && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 13,
    height: 13,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
