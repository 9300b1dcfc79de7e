import type { KmRange } from '@/lib/geo/line-queries';
import { KM_EPSILON, MAX_DAILY_ASCENT_M } from '@/lib/plan/plan-limits';
import { findPoisInRange, getDetourM, type PoiSource } from '@/lib/plan/plan-pois';
import type { WalkingEffort } from '@/lib/plan/walking-time';

export type LimitWarning =
  { limit: 'distance'; excessKm: number } | { limit: 'ascent'; excessM: number };

/** Water further from the path than this does not shorten what a hiker has to carry. */
const MAX_WATER_DETOUR_M = 500;

export function getLimitWarnings(
  { distanceKm, ascentM }: Pick<WalkingEffort, 'distanceKm' | 'ascentM'>,
  maxDailyKm: number,
): LimitWarning[] {
  const warnings: LimitWarning[] = [];
  const excessKm = distanceKm - maxDailyKm;
  if (excessKm > KM_EPSILON) warnings.push({ limit: 'distance', excessKm });
  const excessM = Math.round(ascentM) - MAX_DAILY_ASCENT_M;
  if (excessM > 0) warnings.push({ limit: 'ascent', excessM });
  return warnings;
}

/** Returns the longest part of `range` without a listed water point or hut. */
export function getLongestWaterGapKm(source: PoiSource, range: KmRange): number {
  let longestGapKm = 0;
  let previousKm = range.startKm;
  for (const poi of findPoisInRange(source, range)) {
    const hasWater = poi.type === 'water' || poi.type === 'hut';
    if (!hasWater || getDetourM(poi, source.lineToleranceM) > MAX_WATER_DETOUR_M) continue;
    longestGapKm = Math.max(longestGapKm, poi.routeKm - previousKm);
    previousKm = poi.routeKm;
  }
  return Math.max(longestGapKm, range.endKm - previousKm);
}
