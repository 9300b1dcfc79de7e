import type { ReactElement } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { getRoleProps } from '@/components/ui/role-props';
import { useServices } from '@/stores/stores-context';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  style?: StyleProp<ViewStyle>;
  isDisabled?: boolean;
  /** Ignores presses without dimming the control. */
  isBusy?: boolean;
  /** Plays the selection haptic on a press, as a control that changes a value does. */
  hasHaptic?: boolean;
}

/** The base of every control: a button role and the shared pressed and disabled states. */
export function Touchable({
  role = 'button',
  style,
  isDisabled = false,
  isBusy = false,
  hasHaptic = false,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { haptics } = useServices();

  function handlePress(event: GestureResponderEvent): void {
    if (hasHaptic) haptics.play('selection');
    onPress?.(event);
  }

  return (
    <Pressable
      {...getRoleProps(role)}
      onPress={handlePress}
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
