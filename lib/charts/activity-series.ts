import { accumulateStats, INITIAL_STATS_STATE } from '@/lib/activity/activity-stats';
import type { TrackPoint } from '@/lib/api/generated/types.gen';
import type { SeriesPoint } from '@/lib/charts/series';
import { SECONDS_PER_HOUR } from '@/lib/format/units';
import { getCumulativeValue, locateKm } from '@/lib/geo/line-queries';
import { createRouteLine, type RouteLine } from '@/lib/geo/route-line';

export interface ActivitySeries {
  /** The track, with the distances that the activity's statistics count. */
  line: RouteLine;
  /** Moving speed in km/h. Empty when the track has no times. */
  speeds: SeriesPoint[];
  averageSpeedKmh: number | null;
}

const SPEED_SAMPLE_COUNT = 80;
/** Over a shorter distance, speed is mostly GPS noise. */
const MIN_SPEED_WINDOW_KM = 0.1;

/** Returns null for a track that covers no distance. */
export function buildActivitySeries(points: TrackPoint[]): ActivitySeries | null {
  const distancesKm: number[] = [];
  const movingDistancesKm: number[] = [];
  const movingHours: number[] = [];
  let stats = INITIAL_STATS_STATE;
  let movingDistanceM = 0;
  for (const point of points) {
    const nextStats = accumulateStats(stats, point);
    if (nextStats.movingSec > stats.movingSec) {
      movingDistanceM += nextStats.distanceM - stats.distanceM;
    }
    stats = nextStats;
    distancesKm.push(stats.distanceM / 1000);
    movingDistancesKm.push(movingDistanceM / 1000);
    movingHours.push(stats.movingSec / SECONDS_PER_HOUR);
  }
  if (stats.distanceM === 0) return null;

  const line = createRouteLine(points, distancesKm);
  const totalHours = stats.movingSec / SECONDS_PER_HOUR;
  return {
    line,
    speeds: totalHours > 0 ? sampleSpeeds(line, movingDistancesKm, movingHours) : [],
    averageSpeedKmh: totalHours > 0 ? line.distanceKm / totalHours : null,
  };
}

function sampleSpeeds(line: RouteLine, distancesKm: number[], hours: number[]): SeriesPoint[] {
  const stepKm = line.distanceKm / SPEED_SAMPLE_COUNT;
  const halfWindowKm = Math.max(stepKm, MIN_SPEED_WINDOW_KM / 2);
  return Array.from({ length: SPEED_SAMPLE_COUNT + 1 }, (_, index) => {
    const km = index * stepKm;
    const start = locateKm(line, km - halfWindowKm);
    const end = locateKm(line, km + halfWindowKm);
    const windowKm = getCumulativeValue(distancesKm, end) - getCumulativeValue(distancesKm, start);
    const windowHours = getCumulativeValue(hours, end) - getCumulativeValue(hours, start);
    return { km, value: windowHours > 0 ? windowKm / windowHours : 0 };
  });
}
