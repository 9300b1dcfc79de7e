import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  style?: StyleProp<ViewStyle>;
  isDisabled?: boolean;
  /** Ignores presses without dimming the control. */
  isBusy?: boolean;
}

/** The base of every control: a button role and the shared pressed and disabled states. */
export function Touchable({
  style,
  isDisabled = false,
  isBusy = false,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
