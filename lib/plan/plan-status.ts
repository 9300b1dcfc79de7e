import type { PlanData, PlanStatusData } from '@/lib/api/generated/types.gen';
import { KM_EPSILON } from '@/lib/plan/plan-limits';
import { hasOvernightStop } from '@/lib/plan/plan-stage';

export type PlanStatus = 'draft' | 'ready' | 'active' | 'done';

const COMPLETION_FRACTION = 0.9;

export function getPlanStatus(plan: PlanData, statusData: PlanStatusData | undefined): PlanStatus {
  if (statusData && statusData.status !== 'planning') return statusData.status;
  // The last stage ends the trek and needs no stop.
  const hasAllStops = plan.stages.slice(0, -1).every(hasOvernightStop);
  return plan.isEdited && hasAllStops ? 'ready' : 'draft';
}

/** `trackedDistanceKm` is the sum over all of the plan's activities. */
export function isPlanCompleted(planDistanceKm: number, trackedDistanceKm: number): boolean {
  return trackedDistanceKm >= planDistanceKm * COMPLETION_FRACTION - KM_EPSILON;
}
