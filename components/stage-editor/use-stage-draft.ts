import { useState } from 'react';

import type { Poi } from '@/lib/api/generated/types.gen';
import type { KmRange } from '@/lib/geo/line-queries';
import type { EditResult } from '@/lib/plan/edit-result';
import { createLoadedPlan, type LoadedPlan } from '@/lib/plan/loaded-plan';
import {
  applyStageDraft,
  findDropTarget,
  getBoundaryIndex,
  getBoundaryKm,
  type Boundary,
  type BoundaryTarget,
  type StageDraft,
} from '@/lib/stage-editor/stage-draft';
import { usePreferences } from '@/stores/use-preferences';

const MAX_SNAP_RADIUS_KM = 0.5;

export interface StageDraftEditor {
  stageIndex: number;
  /** The plan with the unsaved changes. */
  loadedPlan: LoadedPlan;
  /** What saving would apply. */
  result: EditResult;
  hasChanges: boolean;
  /** The stage as it was before the drag in progress, so that the camera does not follow the drag. */
  settledRange: KmRange;
  activeBoundary: Boundary;
  /** POIs are sorted by their distance from this kilometre, which `pickPoi` does not change. */
  listOriginKm: number;
  activateBoundary(boundary: Boundary): void;
  setBoundaryKm(boundary: Boundary, km: number): void;
  dragBoundary(boundary: Boundary, km: number): void;
  dropBoundary(boundary: Boundary, km: number, toleranceKm: number): void;
  pickPoi(poi: Poi): void;
}

export function useStageDraft(savedPlan: LoadedPlan, stageIndex: number): StageDraftEditor {
  const { fitness } = usePreferences();
  const { plan, route, planRoute, days } = savedPlan;
  const [draft, setDraft] = useState<StageDraft>({});
  const [activeBoundary, setActiveBoundary] = useState<Boundary>(
    days[stageIndex].isLastDay ? 'start' : 'end',
  );
  const [rangeBeforeDrag, setRangeBeforeDrag] = useState<KmRange | null>(null);
  const [kmBeforePick, setKmBeforePick] = useState<number | null>(null);

  const result = applyStageDraft(plan, stageIndex, draft);
  const draftPlan = result.status === 'applied' ? { ...plan, ...result.plan } : plan;
  const settledRange = rangeBeforeDrag ?? draftPlan.stages[stageIndex];
  const listOriginKm = kmBeforePick ?? getBoundaryKm(settledRange, activeBoundary);

  function setTarget(boundary: Boundary, target: BoundaryTarget): void {
    setDraft((current) => ({ ...current, [boundary]: target }));
  }

  function activateBoundary(boundary: Boundary): void {
    setActiveBoundary(boundary);
    setKmBeforePick(null);
  }

  return {
    stageIndex,
    loadedPlan: createLoadedPlan(route, draftPlan, fitness),
    result,
    hasChanges: JSON.stringify(draftPlan.stages) !== JSON.stringify(plan.stages),
    settledRange,
    activeBoundary,
    listOriginKm,
    activateBoundary,

    setBoundaryKm(boundary, km) {
      setTarget(boundary, { km });
      activateBoundary(boundary);
    },

    dragBoundary(boundary, km) {
      setRangeBeforeDrag(settledRange);
      setTarget(boundary, { km });
    },

    dropBoundary(boundary, km, toleranceKm) {
      const target = findDropTarget(planRoute, draftPlan, getBoundaryIndex(stageIndex, boundary), {
        km,
        savedKm: getBoundaryKm(plan.stages[stageIndex], boundary),
        radiusKm: Math.min(toleranceKm, MAX_SNAP_RADIUS_KM),
      });
      setTarget(boundary, target);
      setRangeBeforeDrag(null);
      activateBoundary(boundary);
    },

    pickPoi(poi) {
      setKmBeforePick(listOriginKm);
      setTarget(activeBoundary, { poi });
    },
  };
}
