import { extent } from 'd3-array';

import { getActivityStats } from '@/lib/activity/activity-stats';
import { getTrackPoints } from '@/lib/activity/live-track';
import type { ActivityData } from '@/lib/api/generated/types.gen';
import { getTrackedKm } from '@/lib/navigation/default-day';
import { isPlanCompleted } from '@/lib/plan/plan-status';
import type { PlansStore } from '@/stores/plans-store';
import type { RecordStores } from '@/stores/records/record-stores';

import { belongsToOwner, type Recording } from './recording';
import type { TargetLoader } from './target-loader';

interface Dependencies {
  records: RecordStores;
  plans: PlansStore;
  loadTarget: TargetLoader;
}

function buildActivityData({ name, planDay, sequence }: Recording): ActivityData {
  const { track } = sequence.state;
  // The times of the points, because Stop may be pressed days after an interruption.
  const [startMs = 0, endMs = 0] = extent(getTrackPoints(track), (point) => point.t);
  return {
    planId: planDay?.planId ?? null,
    name,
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
  { records, plans, loadTarget }: Dependencies,
): Promise<boolean> {
  if (!belongsToOwner(recording, records.owner.getState().ownerId)) return false;
  const activity = buildActivityData(recording);
  if (!(await records.activity.getState().save(recording.id, activity))) return false;

  const target = await loadTarget(recording.planDay);
  if (target === null || activity.planId === null) return true;

  const trackedKm = getTrackedKm(activity.planId, Object.values(records.activity.getState().items));
  if (isPlanCompleted(target.planRoute.line.distanceKm, trackedKm)) {
    await plans.getState().setPlanStatus(activity.planId, 'done');
  }
  return true;
}
