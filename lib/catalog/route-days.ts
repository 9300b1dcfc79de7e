import type { Fitness } from '@/lib/api/generated/types.gen';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { createPlanData } from '@/lib/plan/create-plan';
import { buildItinerary, type ItineraryDay } from '@/lib/plan/itinerary';
import { buildPlanRoute } from '@/lib/plan/plan-route';

/** The days of the plan that "Plan this trek" would create, so both screens show equal stats. */
export function buildRouteDays(route: LoadedRoute, fitness: Fitness): ItineraryDay[] {
  let stageCount = 0;
  const plan = createPlanData(route, route.updatedAt, () => `stage-${stageCount++}`);
  return buildItinerary(buildPlanRoute(route, plan), plan, fitness);
}
