import type { PlanData, Poi } from '@/lib/api/generated/types.gen';
import { getStageDates, getStayMonths } from '@/lib/plan/plan-dates';
import {
  findPoisInRange,
  getDetourM,
  getOpening,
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
