import type { PlanData, Poi } from '@/lib/api/generated/types.gen';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { clamp } from '@/lib/math';
import { isSameKm, KM_EPSILON } from '@/lib/plan/plan-limits';

/**
 * The part of a route that a plan walks. `sectionStartKm` is measured in the walking direction,
 * and on a loop the section may wrap past the route's end.
 */
export type PlanSection = Pick<
  PlanData,
  'direction' | 'sectionStartKm' | 'sectionDistanceKm' | 'routeDistanceKm'
>;

type Orientation = Pick<PlanSection, 'direction' | 'routeDistanceKm'>;

/** Converts a route kilometre to the walking direction. It is its own inverse. */
export function orientKm({ direction, routeDistanceKm }: Orientation, km: number): number {
  const clampedKm = clamp(km, 0, routeDistanceKm);
  return direction === 'forward' ? clampedKm : routeDistanceKm - clampedKm;
}

/** The result is outside [0, sectionDistanceKm] when the section does not pass `routeKm`. */
export function toPlanKm(section: PlanSection, isLoop: boolean, routeKm: number): number {
  const planKm = orientKm(section, routeKm) - section.sectionStartKm;
  return isLoop && planKm < -KM_EPSILON ? planKm + section.routeDistanceKm : planKm;
}

export function toRouteKm(section: PlanSection, planKm: number): number {
  const orientedKm = section.sectionStartKm + planKm;
  const isWrapped = orientedKm > section.routeDistanceKm + KM_EPSILON;
  return orientKm(section, isWrapped ? orientedKm - section.routeDistanceKm : orientedKm);
}

export function isWholeRoute(section: PlanSection): boolean {
  return isSameKm(section.sectionDistanceKm, section.routeDistanceKm);
}

/** Returns the POIs that the section passes, in walking order, with `routeKm` as walked. */
export function buildSectionPois(route: LoadedRoute, section: PlanSection): Poi[] {
  const { sectionDistanceKm } = section;
  const pois: Poi[] = [];
  for (const poi of route.pois) {
    const planKm = toPlanKm(section, route.isLoop, poi.routeKm);
    if (planKm < -KM_EPSILON || planKm > sectionDistanceKm + KM_EPSILON) continue;
    pois.push({ ...poi, routeKm: clamp(planKm, 0, sectionDistanceKm) });
  }
  return pois.sort((first, second) => first.routeKm - second.routeKm);
}
