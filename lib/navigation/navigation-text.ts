import type { TFunction } from 'i18next';

import type { Formatter } from '@/lib/format/formatter';
import type { Course } from '@/lib/navigation/compass';
import type { ItineraryDay } from '@/lib/plan/itinerary';
import { MAX_NAME_LENGTH } from '@/lib/plan/plan-limits';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

/** "150 m to the south-east" */
export function formatCourse(course: Course, t: TFunction, format: Formatter): string {
  const distance = format.formatShortDistance(course.distanceM);
  return t(`navigation.course.${course.compassPoint}`, { distance });
}

/** "Day 3 · to Stone Pass Hut" */
export function formatDayTitle({ dayNumber, toName }: ItineraryDay, t: TFunction): string {
  if (toName === null) return t('common.dayNumber', { number: dayNumber });
  return t('navigation.dayTitle', { number: dayNumber, name: toName });
}

/** "Morning hike" */
export function formatFreeActivityName(startedAt: Date, t: TFunction): string {
  if (startedAt.getHours() < AFTERNOON_START_HOUR) return t('navigation.activityName.morning');
  if (startedAt.getHours() < EVENING_START_HOUR) return t('navigation.activityName.afternoon');
  return t('navigation.activityName.evening');
}

/** "Day 3 to Stone Pass Hut", "Days 1–3 to Stone Pass Hut" */
export function formatPlanActivityName(
  firstDayNumber: number,
  { dayNumber, toName }: ItineraryDay,
  t: TFunction,
): string {
  const days =
    firstDayNumber < dayNumber
      ? t('planner.dayRange', { first: firstDayNumber, last: dayNumber })
      : t('common.dayNumber', { number: dayNumber });
  if (toName === null) return days;
  const name = t('navigation.activityName.days', { days, name: toName });
  return name.length <= MAX_NAME_LENGTH ? name : days;
}
