import type { ChartScales } from '@/lib/charts/chart-geometry';
import { getSeriesValue, type SeriesPoint } from '@/lib/charts/series';
import type { LatLon } from '@/lib/geo/geo-point';
import { convertToWorld, type Point } from '@/lib/map/viewport';
import { clamp } from '@/lib/math';

/** One position of a chart's cursor. `x` and `y` are in the chart. */
export interface ScrubSample extends Point {
  km: number;
  /** The same position on the map. */
  worldPoint: Point;
}

/** More than one for each point of a phone's width. */
const STEP_COUNT = 400;

/** Lists every position of the cursor, so that the UI thread needs neither line nor scales. */
export function buildScrubSamples(
  series: readonly SeriesPoint[],
  { x, y }: ChartScales,
  getLocation: (km: number) => LatLon,
): ScrubSample[] {
  const [, distanceKm] = x.domain();
  return Array.from({ length: STEP_COUNT + 1 }, (_, index) => {
    const km = (distanceKm * index) / STEP_COUNT;
    const worldPoint = convertToWorld(getLocation(km));
    return { km, x: x(km), y: y(getSeriesValue(series, km)), worldPoint };
  });
}

export function findNearestSample(samples: readonly ScrubSample[], x: number): ScrubSample {
  'worklet';
  const fraction = (x - samples[0].x) / Math.max(1, samples[STEP_COUNT].x - samples[0].x);
  return samples[Math.round(clamp(fraction, 0, 1) * STEP_COUNT)];
}
