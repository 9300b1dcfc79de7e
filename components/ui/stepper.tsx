import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { radii, spacing, useTheme } from '@/constants/theme';

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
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
  isLabelHidden = false,
  style,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { tints } = useTheme();
  return (
    <View style={[styles.row, style]}>
      {!isLabelHidden && (
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
      )}
      <View style={[styles.control, { backgroundColor: tints.textMuted }]}>
        <IconButton
          hasHaptic
          icon="minus"
          label={t('ui.decrease', { label })}
          isDisabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <AppText aria-live="polite" variant="bodyStrong" align="center" style={styles.value}>
          {formatValue(value)}
        </AppText>
        <IconButton
          hasHaptic
          icon="plus"
          label={t('ui.increase', { label })}
          isDisabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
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
  value: { flexShrink: 1, minWidth: 64, fontVariant: ['tabular-nums'] },
});
