import { sort } from 'd3-array';

import type { PlanData, Poi } from '@/lib/api/generated/types.gen';
import { getMidpointKm } from '@/lib/geo/line-queries';
import { getStageDates, getStayMonths } from '@/lib/plan/plan-dates';
import { isValidBoundary } from '@/lib/plan/plan-limits';
import {
  findPoisInRange,
  getDetourM,
  getOpening,
  isOvernightPoi,
  type Opening,
  type PoiSource,
} from '@/lib/plan/plan-pois';
import { canEndStageAt } from '@/lib/plan/stage-edits';

export interface StagePoi {
  poi: Poi;
  detourM: number;
  /** For the nights that the hiker would spend there. */
  opening: Opening;
  /** How much longer the day becomes when it ends there; negative when shorter. */
  distanceChangeKm: number;
  isSelected: boolean;
  /** False when ending there would leave a stage under 1 km, and on the last stage. */
  canBeOvernightStop: boolean;
}

const MAX_LISTED_STOP_COUNT = 6;

/** Lists the POIs within 2 km of a stage and of the next one, in walking order. */
export function findStagePois(source: PoiSource, plan: PlanData, stageIndex: number): StagePoi[] {
  const stage = plan.stages[stageIndex];
  const { endKm } = plan.stages[stageIndex + 1] ?? stage;
  const months = getStayMonths(getStageDates(plan)[stageIndex], stage.restDayCount);

  return findPoisInRange(source, { startKm: stage.startKm, endKm }).map((poi) => ({
    poi,
    detourM: getDetourM(poi, source.lineToleranceM),
    opening: getOpening(poi, months),
    distanceChangeKm: poi.routeKm - stage.endKm,
    isSelected: poi.id === stage.overnightPoiId,
    canBeOvernightStop: canEndStageAt(plan, stageIndex, poi.routeKm),
  }));
}

function keepNearestStops(stops: StagePoi[], km: number): StagePoi[] {
  const nearestStops = sort(
    stops,
    (stop) => !stop.isSelected,
    (stop) => Math.abs(stop.poi.routeKm - km),
  ).slice(0, MAX_LISTED_STOP_COUNT);
  return stops.filter((stop) => nearestStops.includes(stop));
}

/** Lists a night's stop and the nearest overnight POIs that it can move to, in walking order. */
export function findNightStops(source: PoiSource, plan: PlanData, stageIndex: number): StagePoi[] {
  const stops = findStagePois(source, plan, stageIndex).filter(
    (stop) => stop.isSelected || (stop.canBeOvernightStop && isOvernightPoi(stop.poi)),
  );
  return keepNearestStops(stops, plan.stages[stageIndex].endKm);
}

/** Lists the overnight POIs nearest to the middle of a stage, in walking order. */
export function findSplitStops(source: PoiSource, plan: PlanData, stageIndex: number): StagePoi[] {
  const { startKm, endKm } = plan.stages[stageIndex];
  const stops = findStagePois(source, plan, stageIndex).filter(
    ({ poi }) => isOvernightPoi(poi) && isValidBoundary(startKm, poi.routeKm, endKm),
  );
  return keepNearestStops(stops, getMidpointKm({ startKm, endKm }));
}
