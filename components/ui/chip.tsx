import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '@/constants/theme';

interface ChipProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Narrows the padding, for a chip whose width is set by a grid. */
  isCompact?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: 'button' | 'checkbox' | 'radio';
}

/** The touch target extends 4 pt above and below the capsule, so wrapped rows need no row gap. */
export function Chip({
  label,
  onPress,
  isSelected = false,
  isCompact = false,
  icon,
  trailingIcon,
  role = 'button',
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'background' : 'text';
  return (
    <Touchable
      hasHaptic={role !== 'button'}
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View
        style={[
          styles.capsule,
          isCompact && styles.compact,
          { backgroundColor: isSelected ? colors.text : colors.surface },
        ]}
      >
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <AppText variant="label" color={contentColor} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={contentColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET_SIZE, maxWidth: '100%', paddingVertical: spacing.xs },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET_SIZE - 2 * spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  compact: { paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
