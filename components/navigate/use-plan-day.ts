import { useStore } from 'zustand';

import {
  getTrackedKm,
  selectDefaultPlan,
  selectDefaultStageIndex,
} from '@/lib/navigation/default-day';
import type { PlanDay } from '@/stores/recording/recording';
import { useStores } from '@/stores/stores-context';
import { useRecords } from '@/stores/use-records';
import { useToday } from '@/stores/use-today';

/** The value of the `planId` parameter that selects recording without a plan. */
export const NO_PLAN_ID = 'none';

/** Returns the day being recorded, else the requested one, else the default. Null for no plan. */
export function usePlanDay({ planId, stageIndex }: Partial<PlanDay>): PlanDay | null {
  const { records, recording } = useStores();
  const recordedDay = useStore(recording, (state) => state.recording?.planDay);
  const progressByPlanId = useStore(recording, (state) => state.progressByPlanId);
  const statuses = useStore(records.planStatus, (state) => state.items);
  const plans = useRecords('plan');
  const activities = useRecords('activity');
  const today = useToday();

  if (recordedDay !== undefined) return recordedDay;
  if (planId === NO_PLAN_ID) return null;

  const plan = plans.find(({ id }) => id === planId) ?? selectDefaultPlan(plans, statuses, today);
  if (!plan) return null;
  if (plan.id === planId && stageIndex !== undefined && stageIndex in plan.stages) {
    return { planId, stageIndex };
  }
  const fraction = progressByPlanId[plan.id];
  // The tracked distance is the fallback for a plan that was walked with another device.
  const progressKm =
    fraction === undefined ? getTrackedKm(plan.id, activities) : fraction * plan.sectionDistanceKm;
  return { planId: plan.id, stageIndex: selectDefaultStageIndex(plan, progressKm, today) };
}
