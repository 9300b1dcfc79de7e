import { createDevice, type Device } from '@/__tests__/support/device';
import { buildPlanData, PLAN_ID } from '@/__tests__/support/plan-factories';
import { buildRouteDetail, type RouteOptions } from '@/__tests__/support/route-factories';
import { createLoadedRoute } from '@/lib/catalog/loaded-route';

export const FIRST_DAY = { planId: PLAN_ID, stageIndex: 0 };

interface PlanDeviceOptions extends RouteOptions {
  isPremium?: boolean;
  startDate?: string | null;
}

/** A premium device with one plan, `PLAN_ID`, on a factory route. */
export async function createPlanDevice({
  isPremium = true,
  startDate = null,
  ...routeOptions
}: PlanDeviceOptions = {}) {
  const routeDetail = buildRouteDetail(routeOptions);
  const device = await createDevice({ isPremium, routeDetails: [routeDetail] });
  const plan = buildPlanData({ route: createLoadedRoute(routeDetail, 'catalog'), startDate });
  await device.stores.records.plan.getState().save(PLAN_ID, plan);
  return device;
}

/** The same device after Start on the plan's first day. */
export async function createRecordingDevice(options?: PlanDeviceOptions) {
  const device = await createPlanDevice(options);
  await getRecordingState(device).start(FIRST_DAY);
  return device;
}

export function getRecordingState({ stores }: Device) {
  return stores.recording.getState();
}

export function getActivities({ stores }: Device) {
  return Object.values(stores.records.activity.getState().items);
}

export function getNotifications({ services }: Device) {
  return services.notifier.state.getState().history;
}
