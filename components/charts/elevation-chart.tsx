import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { ChartAxes } from '@/components/charts/chart-axes';
import { ChartDots } from '@/components/charts/chart-dots';
import { ChartScrubber, type ScrubOptions } from '@/components/charts/chart-scrubber';
import { ChartSeries } from '@/components/charts/chart-series';
import { useLayoutSize } from '@/components/map/use-layout-size';
import type { Tone } from '@/constants/theme';
import { getElevationTicks } from '@/lib/charts/axes';
import { createChartScales, getValueRange } from '@/lib/charts/chart-geometry';
import type { SeriesPoint } from '@/lib/charts/series';
import { useFormatter } from '@/stores/use-formatter';

/** About one bucket for every 3 points of a phone's width. */
export const ELEVATION_BUCKET_COUNT = 110;

const ESTIMATED_WIDTH = 326;
const MARGINS_WITH_AXES = { left: 44, top: 8, right: 2, bottom: 22 };
const MARGINS_WITHOUT_AXES = { left: 5, top: 6, right: 5, bottom: 0 };
/** Without axes, a smaller range is not stretched: a flat day must not look like a mountain. */
const MIN_ELEVATION_RANGE_M = 200;
/** Limits vertical exaggeration, so that a long coastal walk does not look alpine. */
const MIN_ELEVATION_RANGE_M_PER_KM = 2;
/** The fastest speed reaches this share of the plot's height. */
const SPEED_HEIGHT_RATIO = 0.55;

export interface ChartProfile {
  /** Altitudes in metres; 2 or more. */
  points: SeriesPoint[];
  tone: Tone;
  dashPattern?: string;
}

interface ElevationChartProps {
  label: string;
  profiles: ChartProfile[];
  distanceKm: number;
  height: number;
  hasAxes: boolean;
  /** A second series in its own scale, drawn over the profiles. */
  speeds?: SeriesPoint[];
  /** Dots and scrubbing follow the first profile, or `speeds` when there is none. */
  dotKms?: readonly number[];
  scrub?: ScrubOptions;
}

/** Altitude over distance: the base of every profile chart. */
export function ElevationChart({
  label,
  profiles,
  distanceKm,
  height,
  hasAxes,
  speeds = [],
  dotKms = [],
  scrub,
}: ElevationChartProps): ReactElement {
  const format = useFormatter();
  const [{ width }, handleLayout] = useLayoutSize({ width: ESTIMATED_WIDTH, height });
  const margins = hasAxes ? MARGINS_WITH_AXES : MARGINS_WITHOUT_AXES;
  const plot = { ...margins, right: width - margins.right, bottom: height - margins.bottom };

  const [minM, highestM] = getValueRange(profiles.flatMap((profile) => profile.points));
  const maxM = Math.max(highestM, minM + distanceKm * MIN_ELEVATION_RANGE_M_PER_KM);
  const ticks = getElevationTicks(format.convertFromM(minM), format.convertFromM(maxM));
  const rangeM = Math.max(maxM - minM, MIN_ELEVATION_RANGE_M);
  const elevationRangeM = hasAxes
    ? [ticks[0], ticks[ticks.length - 1]].map(format.convertToM)
    : [minM - rangeM / 4, minM + rangeM];
  const scales = createChartScales(plot, distanceKm, elevationRangeM);
  const speedRange = [0, getValueRange(speeds)[1] / SPEED_HEIGHT_RATIO];
  const speedSeries = { points: speeds, scales: createChartScales(plot, distanceKm, speedRange) };
  const mainSeries = profiles.length > 0 ? { points: profiles[0].points, scales } : speedSeries;

  return (
    <View style={{ height }} onLayout={handleLayout}>
      <View
        accessible={!scrub}
        aria-hidden={Boolean(scrub)}
        role="img"
        aria-label={label}
        style={styles.plot}
      >
        <Svg width={width} height={height}>
          {hasAxes && (
            <ChartAxes scales={scales} elevationTicks={profiles.length > 0 ? ticks : []} />
          )}
          {profiles.map((profile) => (
            <ChartSeries
              key={profile.tone}
              {...profile}
              scales={scales}
              fillOpacity={0.32 / profiles.length}
            />
          ))}
          {speeds.length > 0 && <ChartSeries {...speedSeries} tone="info" fillOpacity={0} />}
          <ChartDots {...mainSeries} kms={dotKms} />
        </Svg>
      </View>
      {scrub && <ChartScrubber {...scrub} {...mainSeries} label={label} />}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
