import { extent } from 'd3-array';

import { getActivityStats } from '@/lib/activity/activity-stats';
import { getTrackPoints } from '@/lib/activity/live-track';
import type { ActivityData } from '@/lib/api/generated/types.gen';
import { getMidpointKm } from '@/lib/geo/line-queries';
import { i18n } from '@/lib/i18n/i18n';
import { getTrackedKm } from '@/lib/navigation/default-day';
import { formatPlanActivityName } from '@/lib/navigation/navigation-text';
import { isPlanCompleted } from '@/lib/plan/plan-status';
import type { PlansStore } from '@/stores/plans-store';
import { belongsToOwner, type Recording } from '@/stores/recording/recording';
import type { RecordStores } from '@/stores/records/record-stores';

interface Dependencies {
  records: RecordStores;
  plans: PlansStore;
  savePlanProgress(planId: string, fraction: number): Promise<void>;
}

/** Names the activity up to the last day of which over half was walked. */
function getActivityName({ name, firstDayNumber, target, sequence }: Recording): string {
  const { routeKm } = sequence.state.progress;
  const walkedDays = target?.days.filter(
    ({ dayNumber, stage }) => dayNumber >= firstDayNumber && routeKm > getMidpointKm(stage),
  );
  const lastDay = walkedDays?.at(-1);
  return lastDay ? formatPlanActivityName(firstDayNumber, lastDay, i18n.t) : name;
}

function buildActivityData(recording: Recording): ActivityData {
  const { track } = recording.sequence.state;
  // The times of the points, because Stop may be pressed days after an interruption.
  const [startMs = 0, endMs = 0] = extent(getTrackPoints(track), (point) => point.t);
  return {
    planId: recording.planDay?.planId ?? null,
    name: getActivityName(recording),
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(endMs).toISOString(),
    ...getActivityStats(track.stats),
    pointCount: track.pointCount,
  };
}

/**
 * Stores the activity under the recording's id, so repeating this after a crash adds no second
 * one, and marks a completed plan as done. Resolves to false if the activity is not on disk.
 */
export async function saveActivity(
  recording: Recording,
  { records, plans, savePlanProgress }: Dependencies,
): Promise<boolean> {
  if (!belongsToOwner(recording, records.owner.getState().ownerId)) return false;
  const activity = buildActivityData(recording);
  if (!(await records.activity.getState().save(recording.id, activity))) return false;

  const { target, sequence } = recording;
  if (target === null || activity.planId === null) return true;

  const { distanceKm } = target.planRoute.line;
  await savePlanProgress(activity.planId, sequence.state.progress.routeKm / distanceKm);
  const trackedKm = getTrackedKm(activity.planId, Object.values(records.activity.getState().items));
  if (isPlanCompleted(distanceKm, trackedKm)) {
    await plans.getState().setPlanStatus(activity.planId, 'done');
  }
  return true;
}
