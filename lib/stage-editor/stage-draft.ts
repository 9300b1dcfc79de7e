import type { PlanData, Poi } from '@/lib/api/generated/types.gen';
import type { KmRange } from '@/lib/geo/line-queries';
import { applyChanges, type EditResult } from '@/lib/plan/edit-result';
import {
  findNearestPoi,
  findPoisInRange,
  isOvernightPoi,
  type PoiSource,
} from '@/lib/plan/plan-pois';
import { canEndStageAt, moveBoundary, setOvernightStop } from '@/lib/plan/stage-edits';

export const BOUNDARIES = ['start', 'end'] as const;
export type Boundary = (typeof BOUNDARIES)[number];

export type BoundaryTarget = { km: number } | { poi: Poi };

/** Unsaved moves of one stage. It holds no copy of the plan, so saving undoes no synced edit. */
export type StageDraft = Partial<Record<Boundary, BoundaryTarget>>;

interface HandleDrop {
  km: number;
  savedKm: number;
  radiusKm: number;
}

/** One press of a stepper, in the hiker's distance unit. */
export const BOUNDARY_STEP = 0.5;

export function getBoundaryKm(stage: KmRange, boundary: Boundary): number {
  return boundary === 'start' ? stage.startKm : stage.endKm;
}

/** Returns the index of the stage that ends at `boundary`; -1 for the start of the plan. */
export function getBoundaryIndex(stageIndex: number, boundary: Boundary): number {
  return boundary === 'start' ? stageIndex - 1 : stageIndex;
}

export function applyStageDraft(plan: PlanData, stageIndex: number, draft: StageDraft): EditResult {
  // Either boundary may have moved past the saved position of the other, which must then go first.
  const result = applyTargets(plan, stageIndex, draft, ['start', 'end']);
  return result.status === 'applied'
    ? result
    : applyTargets(plan, stageIndex, draft, ['end', 'start']);
}

/**
 * Returns where a handle dropped at the end of stage `stageIndex` settles. Within `radiusKm` it
 * returns to `savedKm`, which restores that night's stop, or else snaps to an overnight POI.
 */
export function findDropTarget(
  source: PoiSource,
  draftPlan: PlanData,
  stageIndex: number,
  { km, savedKm, radiusKm }: HandleDrop,
): BoundaryTarget {
  if (Math.abs(km - savedKm) <= radiusKm && canEndStageAt(draftPlan, stageIndex, savedKm)) {
    return { km: savedKm };
  }

  const candidates = findPoisInRange(source, {
    startKm: km - radiusKm,
    endKm: km + radiusKm,
  }).filter((poi) => isOvernightPoi(poi) && canEndStageAt(draftPlan, stageIndex, poi.routeKm));
  const poi = findNearestPoi(candidates, km);
  return poi ? { poi } : { km };
}

function applyTargets(
  plan: PlanData,
  stageIndex: number,
  draft: StageDraft,
  order: Boundary[],
): EditResult {
  let result = applyChanges(plan, {});
  for (const boundary of order) {
    const target = draft[boundary];
    if (!target || result.status === 'refused') continue;

    const index = getBoundaryIndex(stageIndex, boundary);
    result =
      'poi' in target
        ? setOvernightStop(result.plan, index, target.poi)
        : moveBoundary(result.plan, index, target.km);
  }
  return result;
}
