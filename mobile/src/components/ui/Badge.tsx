import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/layout';
import type { Tint } from '@/constants/theme';
import { useTheme } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

import { AppText, getTextProps } from './AppText';
import { getIconProps } from './Icon';

interface BadgeProps {
  label: string;
  icon?: IconName;
  /** Defaults to the accent. */
  tint?: Tint;
}

export function Badge({ label, icon, tint }: BadgeProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { colors } = theme;
  const color = tint?.foreground ?? colors.accent;
  return (
    <View style={[styles.badge, { backgroundColor: tint?.background ?? colors.accentSurface }]}>
      {icon && <Text {...getIconProps(icon, 13, color)} />}
      <Text
        {...getTextProps(theme, {
          variant: 'caption',
          weight: 'semibold',
          style: [styles.label, { color }],
        })}
      >
        {label}
      </Text>
    </View>
  );
}

/** Renders nothing for a count of 0. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.count}>
      <AppText weight="bold" color="onAccent" allowFontScaling={false} style={styles.countLabel}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, textScale }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
  label: { fontSize: Math.round(12 * textScale) },
  count: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  countLabel: { fontSize: 12, lineHeight: 16 },
}));
