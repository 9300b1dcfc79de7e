import { getDistanceM, type LatLon } from '@/lib/geo/geo-point';
import type { ItineraryDay } from '@/lib/plan/itinerary';
import type { PlanRoute } from '@/lib/plan/plan-route';

export const ARRIVAL_DISTANCE_KM = 0.05;
const OUTLINE_ARRIVAL_DISTANCE_KM = 0.15;
/** An outline's stop is one approximate point, such as a village centre, that the path can miss. */
const OUTLINE_STOP_RADIUS_KM = 0.4;

function getArrivalDistanceKm({ lineToleranceM }: PlanRoute): number {
  return lineToleranceM > 0 ? OUTLINE_ARRIVAL_DISTANCE_KM : ARRIVAL_DISTANCE_KM;
}

export function isAtOvernightStop(
  planRoute: PlanRoute,
  { overnightPoi }: ItineraryDay,
  position: LatLon | null,
): boolean {
  if (overnightPoi === null || position === null) return false;
  return getDistanceM(position, overnightPoi) / 1000 <= getArrivalDistanceKm(planRoute);
}

/** On an outline, a day also finishes beside or beyond its stop once all of its line is walked. */
export function hasFinishedDay(
  planRoute: PlanRoute,
  { stage, overnightPoi }: ItineraryDay,
  routeKm: number,
  remainingKm: number,
): boolean {
  const arrivalKm = getArrivalDistanceKm(planRoute);
  if (remainingKm <= arrivalKm) return true;
  if (planRoute.lineToleranceM === 0 || overnightPoi === null) return false;

  const unwalkedKm = Math.max(0, stage.endKm - routeKm) + overnightPoi.distanceFromLineM / 1000;
  return unwalkedKm <= arrivalKm && remainingKm <= OUTLINE_STOP_RADIUS_KM;
}
