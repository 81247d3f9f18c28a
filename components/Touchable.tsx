import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** Called without the press event, so that it can be a function with optional parameters. */
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button or switch role, and visible pressed and disabled states. */
export function Touchable({
  style,
  disabled,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={pressableProps['aria-checked'] === undefined ? 'button' : 'switch'}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.38 } });
