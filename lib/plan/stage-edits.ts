import type { PlanData, PlanStage, Poi } from '@/lib/api/generated/types.gen';
import { getMidpointKm, type KmRange } from '@/lib/geo/line-queries';
import { applyChanges, refuseEdit, type EditResult } from '@/lib/plan/edit-result';
import { isSameKm, isValidBoundary, MIN_STAGE_KM } from '@/lib/plan/plan-limits';
import {
  findNearestPoi,
  findPoisInRange,
  isOvernightPoi,
  type PoiSource,
} from '@/lib/plan/plan-pois';
import {
  createStage,
  getStageDistanceKm,
  hasOvernightStop,
  relocateStageEnd,
} from '@/lib/plan/plan-stage';
import { absorbNight, replaceStages } from '@/lib/plan/removed-nights';

/** A boundary this close to its stop still lies at that stop. */
const SAME_STOP_KM = 0.05;
const REORDER_SNAP_KM = 1;

/** Returns where a stage may end; null for the last stage, whose end is fixed. */
export function getBoundaryRange(plan: PlanData, stageIndex: number): KmRange | null {
  if (stageIndex < 0 || stageIndex >= plan.stages.length - 1) return null;
  return {
    startKm: plan.stages[stageIndex].startKm + MIN_STAGE_KM,
    endKm: plan.stages[stageIndex + 1].endKm - MIN_STAGE_KM,
  };
}

export function canEndStageAt(plan: PlanData, stageIndex: number, endKm: number): boolean {
  if (getBoundaryRange(plan, stageIndex) === null) return false;
  return isValidBoundary(plan.stages[stageIndex].startKm, endKm, plan.stages[stageIndex + 1].endKm);
}

export function canSplitStage(stage: PlanStage): boolean {
  return isValidBoundary(stage.startKm, getMidpointKm(stage), stage.endKm);
}

/** Adds a night at `splitKm`, counted from the plan's start. The second part keeps the old night. */
export function splitStage(
  plan: PlanData,
  stageIndex: number,
  splitKm: number,
  createId: () => string,
  overnightPoiId: string | null = null,
): EditResult {
  const { startKm, endKm } = plan.stages[stageIndex];
  if (!isValidBoundary(startKm, splitKm, endKm)) return refuseEdit('stageTooShort');

  const stages = [...plan.stages];
  stages.splice(stageIndex, 0, createStage(createId(), splitKm, overnightPoiId));
  return replaceStages(plan, stages);
}

/** Merges a stage with the next one, which takes over the removed night's booking and note. */
export function mergeStages(plan: PlanData, stageIndex: number): EditResult {
  if (getBoundaryRange(plan, stageIndex) === null) return refuseEdit('fixedBoundary');

  const stages = [...plan.stages];
  stages.splice(stageIndex, 2, absorbNight(stages[stageIndex + 1], stages[stageIndex]));
  return replaceStages(plan, stages);
}

function setStageEnd(
  plan: PlanData,
  stageIndex: number,
  endKm: number,
  overnightPoiId: string | null,
): EditResult {
  if (getBoundaryRange(plan, stageIndex) === null) return refuseEdit('fixedBoundary');
  if (!canEndStageAt(plan, stageIndex, endKm)) return refuseEdit('stageTooShort');

  const stages = [...plan.stages];
  stages[stageIndex] = relocateStageEnd(stages[stageIndex], endKm, overnightPoiId);
  return replaceStages(plan, stages);
}

/** Moves the end of a stage and the start of the next. To move a start, pass `stageIndex - 1`. */
export function moveBoundary(plan: PlanData, stageIndex: number, endKm: number): EditResult {
  if (getBoundaryRange(plan, stageIndex) === null) return refuseEdit('fixedBoundary');

  const stage = plan.stages[stageIndex];
  const isAtSameStop = hasOvernightStop(stage) && Math.abs(endKm - stage.endKm) < SAME_STOP_KM;
  return isAtSameStop ? applyChanges(plan, {}) : setStageEnd(plan, stageIndex, endKm, null);
}

/** Ends a stage at `poi`, which must come from the plan route's `pois`. */
export function setOvernightStop(plan: PlanData, stageIndex: number, poi: Poi): EditResult {
  return setStageEnd(plan, stageIndex, poi.routeKm, poi.id);
}

/**
 * Moves a stage's length, with its id, to another index. Nights keep their order, and each changed
 * boundary snaps to an overnight POI within 1 km.
 */
export function reorderStage(
  plan: PlanData,
  source: PoiSource,
  fromIndex: number,
  toIndex: number,
): EditResult {
  if (toIndex < 0 || toIndex >= plan.stages.length) return refuseEdit('fixedBoundary');

  const reorderedStages = [...plan.stages];
  reorderedStages.splice(toIndex, 0, ...reorderedStages.splice(fromIndex, 1));

  const stages: PlanStage[] = [];
  let endKm = 0;
  reorderedStages.forEach((movedStage, index) => {
    const stage = { ...plan.stages[index], id: movedStage.id };
    endKm += getStageDistanceKm(movedStage);
    if (isSameKm(endKm, stage.endKm)) {
      stages.push(stage);
      return;
    }

    const startKm = index === 0 ? 0 : stages[index - 1].endKm;
    const nextEndKm = endKm + getStageDistanceKm(reorderedStages[index + 1]);
    const snapRange = { startKm: endKm - REORDER_SNAP_KM, endKm: endKm + REORDER_SNAP_KM };
    const candidates = findPoisInRange(source, snapRange).filter(
      (poi) => isOvernightPoi(poi) && isValidBoundary(startKm, poi.routeKm, nextEndKm),
    );
    const poi = findNearestPoi(candidates, endKm);
    stages.push(relocateStageEnd(stage, poi?.routeKm ?? endKm, poi?.id ?? null));
  });
  return replaceStages(plan, stages);
}
