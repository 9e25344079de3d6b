import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CountBadge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { TabButton } from '@/components/ui/TabButton';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { useTotalUnreadCount } from '@/hooks/conversations/useTotalUnreadCount';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { playLightHaptic } from '@/platform/haptics';
import type { TabParamList } from '@/types/routes';

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Feed: { active: 'home', inactive: 'home-outline' },
  Groups: { active: 'people', inactive: 'people-outline' },
  Journal: { active: 'journal', inactive: 'journal-outline' },
  Messages: { active: 'chatbubble', inactive: 'chatbubble-outline' },
  Activity: { active: 'stats-chart', inactive: 'stats-chart-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const unreadCount = useTotalUnreadCount();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isActive = index === state.index;
        const color = isActive ? 'text' : 'textSecondary';
        const label = t(`common.tabs.${name}`);
        const count = name === 'Messages' ? unreadCount : 0;

        function handlePress(): void {
          playLightHaptic();
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          // Without its params, the tab would lose the state that they hold.
          if (!isActive) navigation.navigate(name, route.params);
        }

        return (
          <TabButton
            key={route.key}
            aria-label={label}
            aria-selected={isActive}
            aria-valuetext={count > 0 ? t('common.unreadCount', { count }) : undefined}
            onPress={handlePress}
            style={styles.tab}
          >
            <View>
              <Icon
                name={TAB_ICONS[name][isActive ? 'active' : 'inactive']}
                size={24}
                color={color}
              />
              <View style={styles.badge}>
                <CountBadge count={count} />
              </View>
            </View>
            <AppText
              weight="semibold"
              color={color}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {label}
            </AppText>
          </TabButton>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: 6 },
  badge: { position: 'absolute', top: -5, left: 14 },
  label: { fontSize: 11, lineHeight: 15 },
}));
