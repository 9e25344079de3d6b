import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type Role } from 'react-native';

import type { IconName } from '@/constants/icons';
import { CHIP_HIT_SLOP, RADIUS, SCREEN_GUTTER, SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: Extract<Role, 'button' | 'radio' | 'checkbox'>;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
  role = 'button',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={CHIP_HIT_SLOP}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText
        variant="secondary"
        weight="semibold"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Touchable>
  );
}

/** A row of chips that scrolls from edge to edge of the screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: SIZE.chip,
    minWidth: SIZE.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0 },
  row: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER, paddingVertical: CHIP_HIT_SLOP.top },
}));
