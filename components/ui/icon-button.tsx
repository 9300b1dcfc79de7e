import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { shadows, type Tone, TOUCH_TARGET_SIZE, useTheme } from '@/constants/theme';

export interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `glass` floats over a map or a picture. */
  variant?: 'plain' | 'surface' | 'glass' | 'filled';
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = 'primary',
  isBusy,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colors, scheme } = useTheme();
  const hasSystemGlass =
    variant === 'glass' && isLiquidGlassAvailable() && isGlassEffectAPIAvailable();
  const contentColor = variant === 'filled' ? 'onPrimary' : tone;
  const variantStyles = {
    plain: null,
    surface: { backgroundColor: colors.surface },
    glass: hasSystemGlass ? null : { backgroundColor: colors.glass, boxShadow: shadows.floating },
    filled: { backgroundColor: colors[tone] },
  };

  return (
    <Touchable
      aria-label={label}
      isBusy={isBusy}
      onPress={() => onPress()}
      style={[styles.button, variantStyles[variant], style]}
      {...touchableProps}
    >
      {hasSystemGlass && <GlassView colorScheme={scheme} style={[styles.button, styles.glass]} />}
      {isBusy ? (
        <ActivityIndicator aria-hidden size="small" color={colors[contentColor]} />
      ) : (
        <Icon name={icon} size={24} color={contentColor} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  glass: { position: 'absolute', pointerEvents: 'none' },
});
