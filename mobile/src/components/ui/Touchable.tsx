import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The `style` of a plain `Pressable` in a list row: `style`, and the pressed look. */
export function addPressedStyle(style: StyleProp<ViewStyle>): PressableProps['style'] {
  return ({ pressed }) => [style, pressed && styles.pressed];
}

/** The base of every control: a button role by default, and a pressed and a disabled look. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={addPressedStyle([style, pressableProps.disabled && styles.disabled])}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
