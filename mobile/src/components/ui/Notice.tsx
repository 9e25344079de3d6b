import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { useIosAnnouncement } from '@/hooks/core/useIosAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface NoticeProps {
  icon: IconName;
  title?: string;
  message: string;
  tone?: 'info' | 'warning' | 'danger';
  /** A small button at the trailing edge. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A tinted strip that explains the state of the screen around it. */
export function Notice({
  icon,
  title,
  message,
  tone = 'info',
  action,
  style,
}: NoticeProps): ReactElement {
  const { colors, tints } = useTheme();
  const { foreground: color, background: backgroundColor } = {
    info: { foreground: colors.accent, background: colors.accentSurface },
    warning: tints.thanks,
    danger: { foreground: colors.danger, background: colors.dangerSurface },
  }[tone];
  useIosAnnouncement(tone === 'danger' ? message : undefined);

  return (
    <View
      aria-live="polite"
      collapsable={false}
      style={[styles.notice, { backgroundColor }, style]}
    >
      <Icon name={icon} size={18} tintColor={color} />
      <View style={styles.texts}>
        {title && (
          <AppText variant="caption" weight="bold" style={{ color }}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" style={[styles.message, { color }]}>
          {message}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  message: { flexShrink: 1 },
});
