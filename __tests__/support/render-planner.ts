import { createDevice } from '@/__tests__/support/device';
import { buildPlanData, PLAN_ID, type PlanOptions } from '@/__tests__/support/plan-factories';
import { renderApp } from '@/__tests__/support/render-app';
import { buildRouteDetail, type RouteOptions } from '@/__tests__/support/route-factories';
import { createLoadedRoute } from '@/lib/catalog/loaded-route';

interface PlannerOptions extends Omit<PlanOptions, 'route'> {
  routeOptions?: RouteOptions;
  isPremium?: boolean;
}

/** Opens the planner on a stored plan. */
export async function renderPlanner({
  routeOptions,
  isPremium,
  ...planOptions
}: PlannerOptions = {}) {
  const routeDetail = buildRouteDetail(routeOptions);
  const device = await createDevice({ routeDetails: [routeDetail], isPremium });
  const planRecords = device.stores.records.plan;
  const route = createLoadedRoute(routeDetail, 'catalog');
  await planRecords.getState().save(PLAN_ID, buildPlanData({ route, ...planOptions }));
  await renderApp(`/plan/${PLAN_ID}`, device);
  return { ...device, getPlan: () => planRecords.getState().items[PLAN_ID] };
}
