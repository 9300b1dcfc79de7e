import { buildId, buildLoadedRoute } from '@/__tests__/support/route-factories';
import type { Booking, PlanData, PlanStage } from '@/lib/api/generated/types.gen';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { createPlanData } from '@/lib/plan/create-plan';
import type { EditResult } from '@/lib/plan/edit-result';
import { createLoadedPlan } from '@/lib/plan/loaded-plan';
import type { Plan } from '@/lib/records/record-types';

export const PLAN_ID = buildId(2);
const CREATED_AT = '2027-01-01T00:00:00.000Z';

/** Returns a `createId` that counts up from `firstNumber`. */
export function createIdSequence(firstNumber = 900_000_000) {
  let nextNumber = firstNumber;
  return () => buildId(nextNumber++);
}

export interface PlanOptions extends Partial<PlanData> {
  /** The plan copies this route's stages. The default is `buildLoadedRoute()`. */
  route?: LoadedRoute;
  /** Changes to those stages, by stage index. */
  stageOverrides?: Record<number, Partial<PlanStage>>;
}

export function buildPlanData({
  route = buildLoadedRoute(),
  stageOverrides = {},
  ...overrides
}: PlanOptions = {}): PlanData {
  const plan = createPlanData(route, CREATED_AT, createIdSequence(2000));
  const stages = plan.stages.map((stage, index) => ({ ...stage, ...stageOverrides[index] }));
  return { ...plan, stages, ...overrides };
}

export function buildPlan(options: PlanOptions & Partial<Plan> = {}): Plan {
  return { id: PLAN_ID, updatedAt: CREATED_AT, ...buildPlanData(options) };
}

export function buildLoadedPlan({ route = buildLoadedRoute(), ...options }: PlanOptions = {}) {
  return createLoadedPlan(route, buildPlan({ route, ...options }), 'medium');
}

/** By default, a booking for the first night of the default plan when it starts on 9 August. */
export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  return {
    status: 'booked',
    reference: 'AB-123',
    date: '2027-08-09',
    nightCount: 1,
    poiId: buildId(1_015_000),
    stopName: 'Hut 15',
    ...overrides,
  };
}

export function getAppliedPlan(result: EditResult) {
  if (result.status === 'refused') throw new Error(`The edit was refused: ${result.reason}`);
  return result.plan;
}

export function getEndKms({ stages }: Pick<PlanData, 'stages'>) {
  return stages.map(({ endKm }) => Number(endKm.toFixed(3)));
}
