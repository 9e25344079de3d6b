import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { IconName } from '@/constants/icons';
import { SCREEN_GUTTER, SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useFittedTextStyle } from '@/hooks/core/useTextScale';
import { playLightHaptic } from '@/platform/haptics';

import { AppText } from './AppText';
import { CountBadge } from './Badge';
import { Icon } from './Icon';
import { TabButton } from './TabButton';

export interface TabItem<Key extends string> {
  key: Key;
  label: string;
  trailingIcon?: IconName;
  count?: number;
  isDisabled?: boolean;
}

interface UnderlineTabsProps<Key extends string> {
  tabs: TabItem<Key>[];
  selectedKey: Key;
  onSelect(key: Key): void;
}

export function UnderlineTabs<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: UnderlineTabsProps<Key>): ReactElement {
  const styles = useStyles();
  const fittedStyle = useFittedTextStyle('label', tabs.length > 3 ? 0.04 : 0.044);
  const widthPercent = 100 / tabs.length;
  const leftPercent = widthPercent * tabs.findIndex((tab) => tab.key === selectedKey);
  const underlineStyle = useAnimatedStyle(() => ({
    left: withTiming(`${leftPercent}%` as const, { duration: 180 }),
  }));

  function handlePress(key: Key): void {
    playLightHaptic();
    onSelect(key);
  }

  return (
    <View style={styles.container}>
      <View role="tablist" style={styles.row}>
        {tabs.map(({ key, label, trailingIcon, count = 0, isDisabled }) => {
          const color = key === selectedKey ? 'text' : 'textSecondary';
          return (
            <TabButton
              key={key}
              aria-selected={key === selectedKey}
              disabled={isDisabled}
              onPress={() => handlePress(key)}
              style={styles.tab}
            >
              <AppText
                variant="label"
                color={color}
                numberOfLines={trailingIcon ? 1 : 2}
                adjustsFontSizeToFit
                isCentered
                style={[styles.label, fittedStyle]}
              >
                {label}
              </AppText>
              {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
              <CountBadge count={count} />
            </TabButton>
          );
        })}
        <Animated.View style={[styles.underline, { width: `${widthPercent}%` }, underlineStyle]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    paddingHorizontal: SCREEN_GUTTER,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  row: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: SIZE.touchTarget + 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
  underline: {
    position: 'absolute',
    bottom: 0,
    height: 3,
    borderRadius: 1.5,
    backgroundColor: colors.accent,
  },
}));
