import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '@/constants/theme';

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  /** Makes the value a button, for typing an exact number. */
  onValuePress?: () => void;
  /** Keeps `label` in the accessible names of the two buttons only. */
  isLabelHidden?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = String,
  onValuePress,
  isLabelHidden = false,
  style,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { tints } = useTheme();
  // In Yoga a growing child stretches its content-sized row, so a labelled value must not grow.
  const valueBoxStyle = [styles.valueBox, isLabelHidden && styles.stretched];
  const valueText = (
    <AppText
      variant="bodyStrong"
      align="center"
      style={[styles.value, !isLabelHidden && styles.labelledValue]}
    >
      {formatValue(value)}
    </AppText>
  );

  function changeValue(nextValue: number): void {
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
    onChange(nextValue);
  }

  return (
    <View style={[styles.row, style]}>
      {!isLabelHidden && (
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.control,
          isLabelHidden && styles.stretched,
          { backgroundColor: tints.textMuted },
        ]}
      >
        <IconButton
          hasHaptic
          icon="minus"
          label={t('ui.decrease', { label })}
          isDisabled={value <= min}
          onPress={() => changeValue(Math.max(min, value - step))}
        />
        {onValuePress ? (
          <Touchable
            aria-label={`${label}: ${formatValue(value)}`}
            onPress={() => onValuePress()}
            style={valueBoxStyle}
          >
            {valueText}
          </Touchable>
        ) : (
          <View style={valueBoxStyle}>{valueText}</View>
        )}
        <IconButton
          hasHaptic
          icon="plus"
          label={t('ui.increase', { label })}
          isDisabled={value >= max}
          onPress={() => changeValue(Math.min(max, value + step))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: radii.full,
  },
  stretched: { flexGrow: 1 },
  valueBox: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
  },
  value: { fontVariant: ['tabular-nums'] },
  labelledValue: { minWidth: 64 },
});
