import { getTimes } from 'suncalc';

import type { Fitness, Poi, PoiType } from '@/lib/api/generated/types.gen';
import { getDistanceM, type LatLon } from '@/lib/geo/geo-point';
import { getElevationChange, getPointAtKm } from '@/lib/geo/line-queries';
import { getCurrentDay } from '@/lib/navigation/current-day';
import type { NavigationTarget } from '@/lib/navigation/recorder';
import type { ItineraryDay } from '@/lib/plan/itinerary';
import { findPoisInRange, getDetourM } from '@/lib/plan/plan-pois';
import type { PlanRoute } from '@/lib/plan/plan-route';
import { estimateWalkingSec } from '@/lib/plan/walking-time';

const ARRIVAL_DISTANCE_KM = 0.05;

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

/** What is left of the walk from the line to a stop that lies beside it. */
function getRemainingDetourKm(planRoute: PlanRoute, stop: Poi, position: LatLon): number {
  return Math.min(getDetourM(stop, planRoute.lineToleranceM), getDistanceM(position, stop)) / 1000;
}

/** True also after a shortcut to the stop, but not on the morning of a day that starts there. */
function hasReachedStop(
  { stage, overnightPoi }: ItineraryDay,
  { routeKm, position }: GuidanceInput,
): boolean {
  if (overnightPoi === null || position === null) return false;
  const isPastHalfway = routeKm > (stage.startKm + stage.endKm) / 2;
  return isPastHalfway && getDistanceM(position, overnightPoi) / 1000 <= ARRIVAL_DISTANCE_KM;
}

export function computeGuidance(
  { planRoute, days, stageIndex }: NavigationTarget,
  input: GuidanceInput,
): Guidance {
  const { position, fitness, nowMs } = input;
  const day = getCurrentDay(days, stageIndex, input.routeKm);
  const { endKm } = day.stage;
  const routeKm = hasReachedStop(day, input) ? endKm : input.routeKm;
  const stop = day.overnightPoi;
  const detourKm = stop && position ? getRemainingDetourKm(planRoute, stop, position) : 0;
  const remainingKm = Math.max(0, endKm - routeKm) + detourKm;
  const elevationChange = getElevationChange(planRoute.line, routeKm, endKm);
  const remainingSec = estimateWalkingSec({ distanceKm: remainingKm, ...elevationChange }, fitness);
  const isDayFinished = remainingKm <= ARRIVAL_DISTANCE_KM;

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
