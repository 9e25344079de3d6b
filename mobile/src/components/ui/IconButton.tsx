import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SIZE } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'style'> {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 24,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
