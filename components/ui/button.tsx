import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { radii, spacing, type Tone, TOUCH_TARGET_SIZE, useTheme } from '@/constants/theme';

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'tinted' | 'plain';
  tone?: Tone;
  size?: 'regular' | 'small';
  icon?: IconName;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  tone = 'primary',
  size = 'regular',
  icon,
  isBusy,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors, tints } = useTheme();
  const contentColor = variant === 'primary' ? 'onPrimary' : tone;
  const variantStyles = {
    primary: { backgroundColor: colors[tone] },
    secondary: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
    tinted: { backgroundColor: tints[tone] },
    plain: { paddingHorizontal: spacing.sm },
  };

  return (
    <Touchable
      aria-label={label}
      isBusy={isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[size], variantStyles[variant], style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[contentColor]} />}
      {!isBusy && icon && (
        <Icon name={icon} size={size === 'small' ? 18 : 20} color={contentColor} />
      )}
      <AppText
        variant={size === 'small' ? 'label' : 'button'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  regular: { minHeight: 52, gap: spacing.sm },
  small: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, gap: 6 },
  label: { flexShrink: 1 },
});
