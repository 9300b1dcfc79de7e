import type { PlanData, Poi } from '@/lib/api/generated/types.gen';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { getPointAtKm } from '@/lib/geo/line-queries';
import { projectPoint } from '@/lib/geo/project-point';
import type { RouteLine } from '@/lib/geo/route-line';
import { isSameKm } from '@/lib/plan/plan-limits';
import { findPoisInRange, isOvernightPoi } from '@/lib/plan/plan-pois';
import { toRouteKm } from '@/lib/plan/plan-section';
import { getSectionChoice, type Terminus } from '@/lib/plan/section-edits';

export interface TerminusOption extends Terminus {
  poi: Poi | null;
}

const OUTBOUND_SAMPLE_FRACTIONS = [0.05, 0.1, 0.15, 0.2, 0.25, 0.3];
/** Leaves room for side trips and variants that are walked only outbound. */
const MIN_RETRACED_SAMPLE_COUNT = 4;
const SAME_PATH_M = 200;

/**
 * Lists where a plan may start or finish, in the route's own direction: overnight and transport
 * POIs, and the stage ends of the route and of the plan.
 */
export function listTermini(route: LoadedRoute, plan: PlanData): TerminusOption[] {
  const { distanceKm } = route.line;
  const options: TerminusOption[] = findPoisInRange(route, { startKm: 0, endKm: distanceKm })
    .filter((poi) => isOvernightPoi(poi) || poi.type === 'transport')
    .map((poi) => ({ routeKm: poi.routeKm, poiId: poi.id, poi }));

  const stageEnds: Terminus[] = [
    { routeKm: 0, poiId: route.stages.at(0)?.fromPoiId ?? null },
    ...route.stages.map((stage) => ({ routeKm: stage.endKm, poiId: stage.toPoiId })),
    getSectionChoice(plan).start,
    ...plan.stages.map((stage) => ({
      routeKm: toRouteKm(plan, stage.endKm),
      poiId: stage.overnightPoiId,
    })),
  ];
  for (const terminus of stageEnds) {
    if (options.some((option) => isSameTerminus(option, terminus))) continue;
    options.push({ ...terminus, poi: route.pois.find(({ id }) => id === terminus.poiId) ?? null });
  }
  return options.sort((first, second) => first.routeKm - second.routeKm);
}

/** Compares by POI when both have one, otherwise by kilometre. */
export function isSameTerminus(first: Terminus, second: Terminus): boolean {
  if (first.poiId !== null && second.poiId !== null) return first.poiId === second.poiId;
  return isSameKm(first.routeKm, second.routeKm);
}

/** Tests the sign of a closed line's area, by the shoelace formula. */
export function isClockwise({ points }: RouteLine): boolean {
  let doubleArea = 0;
  points.forEach((point, index) => {
    const nextPoint = points[(index + 1) % points.length];
    doubleArea += (nextPoint.lon - point.lon) * (nextPoint.lat + point.lat);
  });
  return doubleArea > 0;
}

/** True when the second half of a closed line retraces the first. */
export function isOutAndBack(line: RouteLine): boolean {
  const returnRange = { startKm: line.distanceKm / 2, endKm: line.distanceKm };
  const retracedSamples = OUTBOUND_SAMPLE_FRACTIONS.filter((fraction) => {
    const point = getPointAtKm(line, fraction * line.distanceKm);
    return projectPoint(line, point, returnRange).distanceM <= SAME_PATH_M;
  });
  return retracedSamples.length >= MIN_RETRACED_SAMPLE_COUNT;
}
