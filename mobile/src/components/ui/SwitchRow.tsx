import type { ReactElement } from 'react';
import { Platform, StyleSheet, Switch } from 'react-native';

import type { IconName } from '@/constants/icons';
import { useTheme } from '@/hooks/core/appContexts';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  // iOS draws its own thumb; Android's would take the system's accent color.
  const androidThumbColor = isOn ? colors.onAccent : colors.textSecondary;
  return (
    <ListRow
      {...rowProps}
      controls={
        <Switch
          // Switch does not map `aria-label` on a device.
          accessibilityLabel={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: colors.border, true: colors.accent }}
          thumbColor={Platform.select({ android: androidThumbColor })}
          ios_backgroundColor={colors.border}
          style={styles.switch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // On iOS, Switch sets `alignSelf: 'flex-start'`.
  switch: { alignSelf: 'center' },
});
