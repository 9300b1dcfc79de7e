import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { CheckMark } from '@/components/ui/check-mark';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { spacing, TOUCH_TARGET_SIZE } from '@/constants/theme';

interface CheckboxProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  isLabelHidden = false,
  style,
  ...touchableProps
}: CheckboxProps): ReactElement {
  return (
    <Touchable
      hasHaptic
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.checkbox, isLabelHidden && styles.centered, style]}
      {...touchableProps}
    >
      <CheckMark isChecked={isChecked} />
      {!isLabelHidden && (
        <AppText color={isChecked ? 'textMuted' : 'text'} style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
  },
  centered: { justifyContent: 'center' },
  label: { flexShrink: 1, paddingVertical: spacing.sm },
});
