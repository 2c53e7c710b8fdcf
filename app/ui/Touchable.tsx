import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {DISABLED_OPACITY, PRESSED_OPACITY} from '../styles/tokens';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onLongPress'
> {
  style?: StyleProp<ViewStyle>;
  /** A screen reader offers it as an action named `label`. */
  longPressAction?: {label: string; onLongPress: () => void};
}

/** A button, unless `role` says otherwise, that dims while it is pressed, or disabled and not busy. */
export function Touchable({
  style,
  longPressAction,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isDimmed = pressableProps.disabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      role="button"
      onLongPress={longPressAction?.onLongPress}
      accessibilityActions={
        longPressAction && [{name: 'longpress', label: longPressAction.label}]
      }
      onAccessibilityAction={longPressAction?.onLongPress}
      {...pressableProps}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        isDimmed && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: PRESSED_OPACITY},
  disabled: {opacity: DISABLED_OPACITY},
});
