import { createLoadedPlan, type LoadedPlan } from '@/lib/plan/loaded-plan';
import { getPlanStatus, type PlanStatus } from '@/lib/plan/plan-status';
import type { Plan } from '@/lib/records/record-types';
import { usePreferences } from '@/stores/use-preferences';
import { useRecord } from '@/stores/use-records';
import { useLoadedRoute } from '@/stores/use-routes';

export type LoadedPlanState =
  | { status: 'loading' }
  | { status: 'missing' }
  | { status: 'error'; retry: () => void }
  | ({ status: 'ready' } & LoadedPlan);

/** `missing` when `planId` is undefined or names no live plan of the current owner. */
export function useLoadedPlan(planId: string | undefined): LoadedPlanState {
  const storedPlan = useRecord('plan', planId);
  const routeState = useLoadedRoute(storedPlan?.routeId);
  const { fitness } = usePreferences();

  if (!storedPlan) return { status: 'missing' };
  if (routeState.status !== 'ready') return routeState;
  return { status: 'ready', ...createLoadedPlan(routeState.route, storedPlan, fitness) };
}

export function usePlanStatus(plan: Plan): PlanStatus {
  return getPlanStatus(plan, useRecord('planStatus', plan.id));
}
