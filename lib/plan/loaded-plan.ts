import type { Fitness } from '@/lib/api/generated/types.gen';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { buildItinerary, type ItineraryDay } from '@/lib/plan/itinerary';
import { buildPlanRoute, type PlanRoute } from '@/lib/plan/plan-route';
import { resolvePlan } from '@/lib/plan/resolve-plan';
import type { Plan } from '@/lib/records/record-types';

export interface LoadedPlan {
  /** Resolved against `route`, so its kilometres agree with `planRoute`. Edits start from it. */
  plan: Plan;
  route: LoadedRoute;
  planRoute: PlanRoute;
  days: ItineraryDay[];
}

export function createLoadedPlan(
  route: LoadedRoute,
  storedPlan: Plan,
  fitness: Fitness,
): LoadedPlan {
  const plan = resolvePlan(route, storedPlan);
  const planRoute = buildPlanRoute(route, storedPlan);
  return { plan, route, planRoute, days: buildItinerary(planRoute, plan, fitness) };
}
