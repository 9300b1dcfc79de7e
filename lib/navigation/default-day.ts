import { sum } from 'd3-array';

import type { PlanStatusData } from '@/lib/api/generated/types.gen';
import { getMidpointKm } from '@/lib/geo/line-queries';
import { getStageIndexOnDate } from '@/lib/plan/plan-dates';
import type { Activity, Plan } from '@/lib/records/record-types';

export function getTrackedKm(planId: string, activities: readonly Activity[]): number {
  return sum(activities, (activity) => (activity.planId === planId ? activity.distanceKm : 0));
}

/** Prefers a plan that covers `today`, then an active one, the next to start and the last edited. */
export function selectDefaultPlan(
  plans: readonly Plan[],
  statuses: Record<string, PlanStatusData | undefined>,
  today: string,
): Plan | undefined {
  const openPlans = plans
    .filter(({ id }) => statuses[id]?.status !== 'done')
    .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));
  const activePlans = openPlans.filter(({ id }) => statuses[id]?.status === 'active');
  const upcomingPlans = openPlans
    .filter(({ startDate }) => startDate !== null && startDate > today)
    .sort((first, second) => (first.startDate ?? '').localeCompare(second.startDate ?? ''));

  // A plan is done at 90%, so today's plan may be done with its last day still to walk.
  const currentPlan = [...activePlans, ...openPlans, ...plans].find(
    (plan) => getStageIndexOnDate(plan, today) !== null,
  );
  return currentPlan ?? [...activePlans, ...upcomingPlans, ...openPlans].at(0);
}

/** Returns the stage of `today`, or outside the plan's dates the first stage not yet walked. */
export function selectDefaultStageIndex(plan: Plan, progressKm: number, today: string): number {
  const unwalkedIndex = plan.stages.findIndex((stage) => progressKm < getMidpointKm(stage));
  return getStageIndexOnDate(plan, today) ?? Math.max(0, unwalkedIndex);
}
