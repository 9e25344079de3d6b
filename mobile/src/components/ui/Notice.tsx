import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { useIosAnnouncement } from '@/hooks/core/useIosAnnouncement';
import { useScaledWidth } from '@/hooks/core/useTextScale';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** With less room than this for the texts, the action moves under them. */
const MIN_TEXT_WIDTH = 90;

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
  const minTextWidth = useScaledWidth(MIN_TEXT_WIDTH);
  useIosAnnouncement(tone === 'danger' ? message : undefined);

  return (
    <View
      aria-live="polite"
      collapsable={false}
      style={[styles.notice, { backgroundColor }, style]}
    >
      <Icon name={icon} size={18} tintColor={color} />
      <View style={[styles.texts, { flexBasis: minTextWidth }]}>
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
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
  texts: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  message: { flexShrink: 1 },
});
