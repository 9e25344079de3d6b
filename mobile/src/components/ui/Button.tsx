import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/core/appContexts';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'inverse', foreground: 'onInverse' },
  accent: { background: 'accent', foreground: 'onAccent' },
  outline: { background: 'surfaceRaised', foreground: 'text', border: 'border' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
  text: { foreground: 'accent' },
} satisfies Record<string, ButtonColors>;

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  /** `small` is the pill used in headers and rows. */
  size?: 'large' | 'small';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background, border }: ButtonColors = VARIANTS[variant];
  const colorStyle = {
    backgroundColor: background && colors[background],
    borderColor: border && colors[border],
    borderWidth: border ? 1 : 0,
  };

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      hitSlop={size === 'small' ? SPACING.xs : undefined}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, size === 'large' ? styles.large : styles.small, colorStyle, style]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} size={size === 'large' ? 20 : 16} color={foreground} />}
        <AppText
          variant={size === 'large' ? 'label' : 'secondary'}
          weight="semibold"
          color={foreground}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isBusy && <ActivityIndicator color={colors[foreground]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  large: { minHeight: SIZE.button, borderRadius: RADIUS.button },
  small: { minHeight: 36, borderRadius: RADIUS.pill },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
