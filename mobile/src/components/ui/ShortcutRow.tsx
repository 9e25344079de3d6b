import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useFittedTextStyle } from '@/hooks/core/useTextScale';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Shortcut {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** Tiles of equal width, each of which opens a screen. */
export function ShortcutRow({ shortcuts }: { shortcuts: Shortcut[] }): ReactElement {
  const styles = useStyles();
  const fittedStyle = useFittedTextStyle('secondary', 0.046);

  return (
    <View style={styles.row}>
      {shortcuts.map(({ icon, label, onPress }) => (
        <Touchable key={label} aria-label={label} onPress={() => onPress()} style={styles.tile}>
          <Icon name={icon} size={24} color="accent" />
          <AppText variant="secondary" weight="semibold" isCentered style={fittedStyle}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
}));
