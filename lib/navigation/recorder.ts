import { closeSegment, sampleFix, type LiveTrack } from '@/lib/activity/live-track';
import { getDistanceM } from '@/lib/geo/geo-point';
import { isAtOvernightStop } from '@/lib/navigation/arrival';
import { findNearbyStop, getCurrentDay } from '@/lib/navigation/current-day';
import { filterFix, INITIAL_FILTER_STATE, type FixFilterState } from '@/lib/navigation/fix-filter';
import type { LocationFix } from '@/lib/navigation/location-fix';
import {
  advanceOffRoute,
  INITIAL_OFF_ROUTE_STATE,
  resumeOffRoute,
  type OffRouteState,
} from '@/lib/navigation/off-route';
import {
  advanceProgress,
  createProgress,
  type RouteProgress,
} from '@/lib/navigation/route-progress';
import type { LoadedPlan } from '@/lib/plan/loaded-plan';

/** The plan and the chosen day that a recording follows. */
export interface NavigationTarget extends Pick<LoadedPlan, 'planRoute' | 'days'> {
  stageIndex: number;
}

/** Everything that a recording derives from its fixes. */
export interface RecorderState {
  filter: FixFilterState;
  track: LiveTrack;
  progress: RouteProgress;
  offRoute: OffRouteState;
}

export function createRecorderState(track: LiveTrack, progress: RouteProgress): RecorderState {
  return { filter: INITIAL_FILTER_STATE, track, progress, offRoute: INITIAL_OFF_ROUTE_STATE };
}

/** Disconnects the next fix from the earlier ones, as after a pause. */
export function restartRecorder(state: RecorderState): RecorderState {
  return {
    filter: INITIAL_FILTER_STATE,
    track: closeSegment(state.track),
    progress: state.progress,
    offRoute: resumeOffRoute(state.offRoute),
  };
}

/** Filters, records and matches one fix. `target` is null for a recording without a plan. */
export function applyFix(
  state: RecorderState,
  fix: LocationFix,
  target: NavigationTarget | null,
  receivedAtMs: number,
): RecorderState {
  const { state: filter, acceptedFixes } = filterFix(state.filter, fix, receivedAtMs);
  let { track, progress, offRoute } = state;
  let previousPosition = state.filter.lastAcceptedFix ?? track.lastNode?.point;

  for (const acceptedFix of acceptedFixes) {
    track = sampleFix(track, acceptedFix);
    if (target === null) continue;

    // No walk is left in which progress could catch up after a shortcut.
    if (isAtOvernightStop(target.planRoute, getCurrentDay(target, progress.routeKm), acceptedFix)) {
      progress = createProgress(progress.routeKm);
    }
    const movedM = getDistanceM(previousPosition ?? acceptedFix, acceptedFix);
    previousPosition = acceptedFix;
    const update = advanceProgress(target.planRoute, progress, acceptedFix, movedM);
    progress = update.progress;
    const day = getCurrentDay(target, progress.routeKm);
    const isNearStop = findNearbyStop(day, acceptedFix) !== null;
    offRoute = advanceOffRoute(offRoute, update.pathDistanceM, isNearStop);
  }
  return { filter, track, progress, offRoute };
}
