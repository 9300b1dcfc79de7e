import { getTimes } from 'suncalc';

import type { Fitness, Poi, PoiType } from '@/lib/api/generated/types.gen';
import { getDistanceM, type LatLon } from '@/lib/geo/geo-point';
import { getElevationChange, getMidpointKm, getPointAtKm } from '@/lib/geo/line-queries';
import { ARRIVAL_DISTANCE_KM, hasFinishedDay, isAtOvernightStop } from '@/lib/navigation/arrival';
import { getCurrentDay } from '@/lib/navigation/current-day';
import type { NavigationTarget } from '@/lib/navigation/recorder';
import type { ItineraryDay } from '@/lib/plan/itinerary';
import { findPoisInRange, getDetourM } from '@/lib/plan/plan-pois';
import type { PlanRoute } from '@/lib/plan/plan-route';
import { estimateWalkingSec } from '@/lib/plan/walking-time';

export interface UpcomingPoi {
  poi: Poi;
  /** Along the route, plus the detour to the POI. */
  distanceKm: number;
}

export interface Guidance {
  day: ItineraryDay;
  routeKm: number;
  remainingKm: number;
  remainingAscentM: number;
  remainingSec: number;
  isDayFinished: boolean;
  nextWater: UpcomingPoi | null;
  nextHut: UpcomingPoi | null;
  arrivalMs: number;
  /** At the end of the day. Null when the sun does not set or does not rise. */
  sunsetMs: number | null;
  isArrivalAfterSunset: boolean;
}

export interface GuidanceInput {
  routeKm: number;
  /** Null before Start and until the first fix. */
  position: LatLon | null;
  fitness: Fitness;
  nowMs: number;
}

function findNextPoi(planRoute: PlanRoute, routeKm: number, type: PoiType): UpcomingPoi | null {
  const range = { startKm: routeKm + ARRIVAL_DISTANCE_KM, endKm: planRoute.line.distanceKm };
  const poi = findPoisInRange(planRoute, range).find((candidate) => candidate.type === type);
  if (!poi) return null;
  const detourKm = getDetourM(poi, planRoute.lineToleranceM) / 1000;
  return { poi, distanceKm: poi.routeKm - routeKm + detourKm };
}

function getRemainingKm(
  { lineToleranceM }: PlanRoute,
  { stage, overnightPoi }: ItineraryDay,
  routeKm: number,
  position: LatLon | null,
): number {
  const lineKm = Math.max(0, stage.endKm - routeKm);
  if (overnightPoi === null || position === null) return lineKm;

  const directKm = getDistanceM(position, overnightPoi) / 1000;
  const pathKm = lineKm + Math.min(getDetourM(overnightPoi, lineToleranceM) / 1000, directKm);
  // A position well to the side of an outline can project onto the stop.
  return lineToleranceM > 0 ? Math.max(pathKm, directKm) : pathKm;
}

export function computeGuidance(target: NavigationTarget, input: GuidanceInput): Guidance {
  const { position, fitness, nowMs } = input;
  const { planRoute } = target;
  const day = getCurrentDay(target, input.routeKm);
  const { endKm } = day.stage;
  // True also after a shortcut to the stop, but not on the morning of a day that starts there.
  const hasReachedStop =
    input.routeKm > getMidpointKm(day.stage) && isAtOvernightStop(planRoute, day, position);
  const routeKm = hasReachedStop ? endKm : input.routeKm;
  const remainingKm = getRemainingKm(planRoute, day, routeKm, position);
  const elevationChange = getElevationChange(planRoute.line, routeKm, endKm);
  const remainingSec = estimateWalkingSec({ distanceKm: remainingKm, ...elevationChange }, fitness);
  const isDayFinished = hasFinishedDay(planRoute, day, routeKm, remainingKm);

  const endPoint = getPointAtKm(planRoute.line, endKm);
  const sunsetMs = getTimes(new Date(nowMs), endPoint.lat, endPoint.lon).sunset?.getTime() ?? null;
  const arrivalMs = nowMs + remainingSec * 1000;

  return {
    day,
    routeKm,
    remainingKm,
    remainingAscentM: elevationChange.ascentM,
    remainingSec,
    isDayFinished,
    nextWater: findNextPoi(planRoute, routeKm, 'water'),
    nextHut: findNextPoi(planRoute, routeKm, 'hut'),
    arrivalMs,
    sunsetMs,
    isArrivalAfterSunset: !isDayFinished && sunsetMs !== null && arrivalMs > sunsetMs,
  };
}
