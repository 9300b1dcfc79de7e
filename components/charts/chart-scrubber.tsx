import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { ScrubCursor } from '@/components/charts/scrub-cursor';
import { useChartScrub } from '@/components/charts/use-chart-scrub';
import { getAdjustableProps } from '@/components/map/adjustable-props';
import type { ChartScales } from '@/lib/charts/chart-geometry';
import { buildScrubSamples } from '@/lib/charts/scrub-samples';
import type { SeriesPoint } from '@/lib/charts/series';
import type { LatLon } from '@/lib/geo/geo-point';

const SCREEN_READER_STEP_COUNT = 20;

export interface ScrubOptions {
  formatValue: (km: number) => string;
  getLocation: (km: number) => LatLon;
  /** Called at a throttled rate, and with null when the finger lifts. */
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
  scales,
  formatValue,
  getLocation,
  onScrub,
}: ChartScrubberProps): ReactElement {
  const samples = buildScrubSamples(points, scales, getLocation);
  const { cursor, scrubKm, gesture, startScrub } = useChartScrub(samples, onScrub);
  const [, distanceKm] = scales.x.domain();
  const km = scrubKm ?? 0;
  const stepKm = distanceKm / SCREEN_READER_STEP_COUNT;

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
          onStep: (direction) => startScrub(scales.x(km + direction * stepKm)),
        })}
      >
        {scrubKm !== null && <ScrubCursor cursor={cursor} scales={scales} text={formatValue(km)} />}
      </View>
    </GestureDetector>
  );
}
