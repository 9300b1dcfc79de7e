import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { ScrubLabel } from '@/components/charts/scrub-label';
import { useChartScrub } from '@/components/charts/use-chart-scrub';
import { getAdjustableProps } from '@/components/map/adjustable-props';
import { radii, useTheme } from '@/constants/theme';
import type { ChartScales } from '@/lib/charts/chart-geometry';
import { getSeriesValue, type SeriesPoint } from '@/lib/charts/series';
import { clamp } from '@/lib/math';

const SCREEN_READER_STEP_COUNT = 20;
const DOT_SIZE = 12;

export interface ScrubOptions {
  formatValue: (km: number) => string;
  /** Called with null when the finger lifts. */
  onScrub?: (km: number | null) => void;
}

interface ChartScrubberProps extends ScrubOptions {
  label: string;
  points: SeriesPoint[];
  scales: ChartScales;
}

/** Covers a chart, and shows the values under the finger. */
export function ChartScrubber({
  label,
  points,
  scales: { x, y },
  formatValue,
  onScrub,
}: ChartScrubberProps): ReactElement {
  const { colors } = useTheme();
  const { scrubKm, setScrubKm, gesture } = useChartScrub(x.invert, onScrub);
  const [, distanceKm] = x.domain();
  const [plotBottom, plotTop] = y.range();
  const km = scrubKm ?? 0;
  const stepKm = distanceKm / SCREEN_READER_STEP_COUNT;
  const left = x(km);
  const top = y(getSeriesValue(points, km));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={StyleSheet.absoluteFill}
        {...getAdjustableProps({
          label,
          min: 0,
          max: distanceKm,
          value: km,
          valueText: formatValue(km),
          onStep: (direction) => setScrubKm(clamp(km + direction * stepKm, 0, distanceKm)),
        })}
      >
        {scrubKm !== null && (
          <View style={styles.cursor}>
            <View
              style={[styles.rule, { left, height: plotBottom, backgroundColor: colors.text }]}
            />
            <View
              style={[
                styles.dot,
                { left, top, backgroundColor: colors.text, borderColor: colors.surface },
              ]}
            />
            <ScrubLabel
              text={formatValue(km)}
              fraction={km / distanceKm}
              edge={top < (plotTop + plotBottom) / 2 ? 'bottom' : 'top'}
            />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  cursor: { flex: 1, pointerEvents: 'none' },
  rule: { position: 'absolute', width: 1, marginLeft: -0.5, opacity: 0.5 },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderWidth: 2,
    borderRadius: radii.full,
  },
});
