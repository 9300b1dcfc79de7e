import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing, type Tone, useTheme } from '@/constants/theme';
import { clamp } from '@/lib/math';

const MAX_SEGMENT_COUNT = 30;

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  /** Divides the bar into steps or days. A count too high to read draws one continuous bar. */
  segmentCount?: number;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

function toPercent(fraction: number): number {
  return Math.round(clamp(fraction, 0, 1) * 100);
}

export function ProgressBar({
  progress,
  label,
  segmentCount = 1,
  tone = 'primary',
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const visibleCount = segmentCount > MAX_SEGMENT_COUNT ? 1 : segmentCount;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={toPercent(progress)}
      style={[styles.bar, style]}
    >
      {Array.from({ length: visibleCount }, (_, index) => (
        <View key={index} style={[styles.track, { backgroundColor: colors.border }]}>
          <View
            style={[
              styles.fill,
              {
                width: `${toPercent(progress * visibleCount - index)}%`,
                backgroundColor: colors[tone],
              },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs, height: 6 },
  track: { flex: 1, borderRadius: radii.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.full },
});
