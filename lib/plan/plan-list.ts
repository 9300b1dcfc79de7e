import { ascending, descending } from 'd3-array';

import type { PlanStatusData } from '@/lib/api/generated/types.gen';
import { countDaysBetween } from '@/lib/calendar-date';
import { getPlanStatus } from '@/lib/plan/plan-status';
import type { Plan } from '@/lib/records/record-types';

export interface PlanGroups {
  active: Plan[];
  /** Soonest first, then those without a date. */
  upcoming: Plan[];
  /** Latest first. */
  done: Plan[];
}

export interface Countdown {
  unit: 'today' | 'tomorrow' | 'days' | 'weeks' | 'months';
  value: number;
}

const LAST_DATE = '9999-12-31';
const DAYS_PER_MONTH = 30.44;

export function groupPlans(
  plans: readonly Plan[],
  statuses: Record<string, PlanStatusData | undefined>,
): PlanGroups {
  const groups: PlanGroups = { active: [], upcoming: [], done: [] };
  const sortedPlans = [...plans].sort(
    (first, second) =>
      ascending(first.startDate ?? LAST_DATE, second.startDate ?? LAST_DATE) ||
      descending(first.createdAt, second.createdAt),
  );
  for (const plan of sortedPlans) {
    const status = getPlanStatus(plan, statuses[plan.id]);
    if (status === 'done') groups.done.unshift(plan);
    else if (status === 'active') groups.active.push(plan);
    else groups.upcoming.push(plan);
  }
  return groups;
}

/** Returns null if there is no `startDate` or it has passed. */
export function getCountdown(startDate: string | null, today: string): Countdown | null {
  if (startDate === null || startDate < today) return null;
  const dayCount = countDaysBetween(today, startDate);
  if (dayCount === 0) return { unit: 'today', value: 0 };
  if (dayCount === 1) return { unit: 'tomorrow', value: 1 };
  if (dayCount < 14) return { unit: 'days', value: dayCount };
  if (dayCount < 63) return { unit: 'weeks', value: Math.floor(dayCount / 7) };
  return { unit: 'months', value: Math.round(dayCount / DAYS_PER_MONTH) };
}
