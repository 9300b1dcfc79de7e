import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import type { NavigationTarget } from '@/lib/navigation/recorder';
import { createLoadedPlan, type LoadedPlan } from '@/lib/plan/loaded-plan';
import type { Plan } from '@/lib/records/record-types';
import { getPreferences } from '@/stores/get-preferences';
import type { PlanDay } from '@/stores/recording/recording';
import type { RecordStores } from '@/stores/records/record-stores';
import type { RoutesStore } from '@/stores/routes-store';

/** Resolves to null without a plan, or if its plan or route is gone: recording goes on unguided. */
export type TargetLoader = (planDay: PlanDay | null) => Promise<NavigationTarget | null>;

/** The loader reflects edits made during a recording, and rebuilds the plan only after one. */
export function createTargetLoader(records: RecordStores, routes: RoutesStore): TargetLoader {
  let cache: { plan: Plan; route: LoadedRoute; loadedPlan: LoadedPlan } | null = null;

  return async function loadTarget(planDay) {
    const plan: Plan | null | undefined = planDay && records.plan.getState().items[planDay.planId];
    if (!planDay || !plan) return null;

    const { loadRoute } = routes.getState();
    const route = await loadRoute(plan.routeId).catch(() => null);
    if (route === null) return null;

    if (cache?.plan !== plan || cache.route !== route) {
      const loadedPlan = createLoadedPlan(route, plan, getPreferences(records).fitness);
      cache = { plan, route, loadedPlan };
    }
    const { planRoute, days } = cache.loadedPlan;
    return { planRoute, days, stageIndex: Math.min(planDay.stageIndex, days.length - 1) };
  };
}
