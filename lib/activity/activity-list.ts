import { descending, groups, sum } from 'd3-array';

import type { ActivityStats } from '@/lib/activity/activity-stats';
import { toCalendarDate } from '@/lib/calendar-date';
import type { Activity } from '@/lib/records/record-types';

export function sumActivities(activities: readonly Activity[]): ActivityStats {
  return {
    distanceKm: sum(activities, ({ distanceKm }) => distanceKm),
    movingSec: sum(activities, ({ movingSec }) => movingSec),
    ascentM: sum(activities, ({ ascentM }) => ascentM),
  };
}

/** Groups by the local month of `startedAt`. The latest month and activity come first. */
export function groupActivitiesByMonth(activities: readonly Activity[]): Activity[][] {
  const sortedActivities = [...activities].sort((first, second) =>
    descending(first.startedAt, second.startedAt),
  );
  return groups(sortedActivities, ({ startedAt }) => toCalendarDate(startedAt).slice(0, 7)).map(
    ([, monthActivities]) => monthActivities,
  );
}
