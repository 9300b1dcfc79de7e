import { bisector, least } from 'd3-array';

import type { Poi, PoiType } from '@/lib/api/generated/types.gen';
import type { KmRange } from '@/lib/geo/line-queries';
import { KM_EPSILON } from '@/lib/plan/plan-limits';
import type { PlanRoute } from '@/lib/plan/plan-route';

export type PoiSource = Pick<PlanRoute, 'pois' | 'lineToleranceM'>;
export type Opening = 'open' | 'closed' | 'unknown';

export const MAX_DETOUR_M = 2000;

const LODGING_TYPES: readonly PoiType[] = ['hut', 'lodging'];
const OVERNIGHT_TYPES: readonly PoiType[] = [...LODGING_TYPES, 'camp', 'shelter'];
const poiBisector = bisector((poi: Poi) => poi.routeKm);

/** A hut or lodging: what Suggest chooses from. */
export function isLodgingPoi(poi: Poi): boolean {
  return LODGING_TYPES.includes(poi.type);
}

/** Any POI meant for sleeping. A hiker may still pick another type by hand. */
export function isOvernightPoi(poi: Poi): boolean {
  return OVERNIGHT_TYPES.includes(poi.type);
}

/** The one-way distance from the path, which may lie `lineToleranceM` from the stored line. */
export function getDetourM(poi: Poi, lineToleranceM: number): number {
  return Math.max(0, poi.distanceFromLineM - lineToleranceM);
}

/** Unknown when the POI lists no season or `months` is empty. */
export function getOpening(poi: Poi, months: readonly number[]): Opening {
  if (poi.seasonOpen.length === 0 || months.length === 0) return 'unknown';
  return months.every((month) => poi.seasonOpen.includes(month)) ? 'open' : 'closed';
}

/** Returns the POIs of `range`, ends included, whose detour is at most MAX_DETOUR_M. */
export function findPoisInRange({ pois, lineToleranceM }: PoiSource, range: KmRange): Poi[] {
  const startIndex = poiBisector.left(pois, range.startKm - KM_EPSILON);
  const endIndex = poiBisector.right(pois, range.endKm + KM_EPSILON);
  return pois
    .slice(startIndex, endIndex)
    .filter((poi) => getDetourM(poi, lineToleranceM) <= MAX_DETOUR_M);
}

/** Returns the POI nearest to `km` along the route; the one nearer the line wins a tie. */
export function findNearestPoi(pois: readonly Poi[], km: number): Poi | null {
  const nearestPoi = least(
    pois,
    (first, second) =>
      Math.abs(first.routeKm - km) - Math.abs(second.routeKm - km) ||
      first.distanceFromLineM - second.distanceFromLineM,
  );
  return nearestPoi ?? null;
}
