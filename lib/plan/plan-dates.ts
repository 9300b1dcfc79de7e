import { bisectLeft } from 'd3-array';

import type { PlanData, PlanStage } from '@/lib/api/generated/types.gen';
import { addDays, countDaysBetween, getMonth } from '@/lib/calendar-date';

type Schedule = Pick<PlanData, 'startDate' | 'stages'>;

/** Returns the days from the start date to each stage. A stage's rest days follow its walk. */
export function getDayOffsets(stages: readonly PlanStage[]): number[] {
  const dayOffsets: number[] = [];
  let dayOffset = 0;
  for (const stage of stages) {
    dayOffsets.push(dayOffset);
    dayOffset += 1 + stage.restDayCount;
  }
  return dayOffsets;
}

/** Counts walking days and the rest days between them. */
export function getTotalDayCount({ stages }: Pick<PlanData, 'stages'>): number {
  return getDayOffsets(stages)[stages.length - 1] + 1;
}

export function getEndDate(plan: Schedule): string | null {
  return plan.startDate === null ? null : addDays(plan.startDate, getTotalDayCount(plan) - 1);
}

export function getStageDates({ startDate, stages }: Schedule): (string | null)[] {
  return getDayOffsets(stages).map((offset) => startDate && addDays(startDate, offset));
}

/**
 * Returns the stage walked on `date`; on a rest day, the next stage to walk.
 * Null when the plan has no start date or `date` is outside it.
 */
export function getStageIndexOnDate(plan: Schedule, date: string): number | null {
  if (plan.startDate === null) return null;
  const dayOffset = countDaysBetween(plan.startDate, date);
  if (dayOffset < 0 || dayOffset >= getTotalDayCount(plan)) return null;
  return bisectLeft(getDayOffsets(plan.stages), dayOffset);
}

export function isRestDay(plan: Schedule, date: string): boolean {
  const stageIndex = getStageIndexOnDate(plan, date);
  return stageIndex !== null && getStageDates(plan)[stageIndex] !== date;
}

/** Returns the months (1–12) of the night of `arrivalDate` and of its rest days' nights. */
export function getStayMonths(arrivalDate: string | null, restDayCount: number): number[] {
  if (arrivalDate === null) return [];
  const months = new Set([getMonth(arrivalDate)]);
  for (let offset = 1; offset <= restDayCount; offset++) {
    months.add(getMonth(addDays(arrivalDate, offset)));
  }
  return [...months];
}
