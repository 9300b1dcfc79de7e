import type { TFunction } from 'i18next';

import type { Formatter } from '@/lib/format/formatter';
import type { Course } from '@/lib/navigation/compass';
import type { ItineraryDay } from '@/lib/plan/itinerary';

const MAX_ACTIVITY_NAME_LENGTH = 120;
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

/** "Day 3 to Stone Pass Hut", or without a plan "Morning hike". */
export function formatActivityName(
  day: ItineraryDay | null,
  startedAt: Date,
  t: TFunction,
): string {
  if (day === null) {
    if (startedAt.getHours() < AFTERNOON_START_HOUR) return t('navigation.activityName.morning');
    if (startedAt.getHours() < EVENING_START_HOUR) return t('navigation.activityName.afternoon');
    return t('navigation.activityName.evening');
  }
  const shortName = t('common.dayNumber', { number: day.dayNumber });
  if (day.toName === null) return shortName;
  const name = t('navigation.activityName.day', { number: day.dayNumber, name: day.toName });
  return name.length <= MAX_ACTIVITY_NAME_LENGTH ? name : shortName;
}
