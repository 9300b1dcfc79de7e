import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { getRoleProps } from '@/components/ui/role-props';
import { Touchable } from '@/components/ui/touchable';
import { fonts, radii, shadows, spacing, TOUCH_TARGET_SIZE, useTheme } from '@/constants/theme';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` when the control switches the content under it, `radio` when it sets a value. */
  optionRole?: 'radio' | 'tab';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  optionRole = 'radio',
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const isTabList = optionRole === 'tab';
  const selectedStyle = { backgroundColor: colors.controlThumb, boxShadow: shadows.control };

  return (
    <View
      {...getRoleProps(isTabList ? 'tablist' : 'radiogroup')}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.controlTrack }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            hasHaptic
            role={optionRole}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <AppText variant="label" align="center" style={!isSelected && styles.unselectedLabel}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: TOUCH_TARGET_SIZE / 2 },
  target: { flexGrow: 1, maxWidth: '100%', minHeight: TOUCH_TARGET_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  unselectedLabel: { fontFamily: fonts.medium },
});
