import type { Poi } from '@/lib/api/generated/types.gen';
import type { LatLon } from '@/lib/geo/geo-point';
import { isAtOvernightStop } from '@/lib/navigation/arrival';
import { getCourse, getCourseToLine, type Course } from '@/lib/navigation/compass';
import { findNearbyStop } from '@/lib/navigation/current-day';
import { isWeakFix } from '@/lib/navigation/fix-filter';
import type { FixSequence } from '@/lib/navigation/fix-sequence';
import type { Guidance } from '@/lib/navigation/guidance';
import { ON_ROUTE_THRESHOLD_M, START_ARMING_DISTANCE_M } from '@/lib/navigation/off-route';
import type { ItineraryDay } from '@/lib/plan/itinerary';
import type { PlanRoute } from '@/lib/plan/plan-route';

const SIGNAL_TIMEOUT_MS = 60_000;
/** An outline omits the path to the stop, so its course appears from further away. */
const OUTLINE_APPROACH_KM = 1;

/** The one message that Navigate shows over the map. */
export type NavigationNotice =
  | { kind: 'paused' | 'interrupted' | 'waitingForGps' | 'weakGps' }
  | { kind: 'offRoute' | 'farFromRoute'; course: Course }
  | { kind: 'approachingStop'; stop: Poi; course: Course }
  | { kind: 'leavingStop'; stop: Poi; stopCourse: Course; course: Course }
  | { kind: 'dayFinished'; day: ItineraryDay; course: Course | null };

interface RunningRecording {
  sequence: FixSequence;
  hasAlerts: boolean;
  lastSignalAtMs: number;
}

export interface GuidedRoute {
  planRoute: PlanRoute;
  guidance: Guidance;
}

export function getNoticeBeforeStart(
  { line, lineToleranceM }: PlanRoute,
  position: LatLon,
): NavigationNotice | null {
  const course = getCourseToLine(position, line);
  const isFar = course.distanceM - lineToleranceM > START_ARMING_DISTANCE_M;
  return isFar ? { kind: 'farFromRoute', course } : null;
}

function getRouteNotice(
  { sequence, hasAlerts }: RunningRecording,
  { planRoute, guidance }: GuidedRoute,
  position: LatLon,
): NavigationNotice | null {
  const { day, isDayFinished } = guidance;
  const { status } = sequence.state.offRoute;
  const course = getCourseToLine(position, planRoute.line);
  const stop = findNearbyStop(day, position);

  if (stop === null && status === 'unarmed') return { kind: 'farFromRoute', course };
  if (stop === null && status === 'offRoute')
    return hasAlerts ? { kind: 'offRoute', course } : null;

  const { overnightPoi } = day;
  if (isDayFinished) {
    const isAwayFromStop = overnightPoi !== null && !isAtOvernightStop(planRoute, day, position);
    const stopCourse = isAwayFromStop ? getCourse(position, overnightPoi) : null;
    return { kind: 'dayFinished', day, course: stopCourse };
  }

  const isOutlineApproach =
    planRoute.lineToleranceM > 0 && guidance.remainingKm <= OUTLINE_APPROACH_KM;
  if (overnightPoi && (stop === overnightPoi || isOutlineApproach)) {
    return {
      kind: 'approachingStop',
      stop: overnightPoi,
      course: getCourse(position, overnightPoi),
    };
  }
  if (stop === null) return null;

  const stopCourse = getCourse(position, stop);
  const isOnPath = course.distanceM - planRoute.lineToleranceM <= ON_ROUTE_THRESHOLD_M;
  return isOnPath ? null : { kind: 'leavingStop', stop, stopCourse, course };
}

/** `route` is null for a recording without a plan. */
export function getNoticeWhileRecording(
  recording: RunningRecording,
  route: GuidedRoute | null,
  nowMs: number,
): NavigationNotice | null {
  const latestFix = recording.sequence.history.at(-1)?.fix;
  const isSignalLost = nowMs - recording.lastSignalAtMs >= SIGNAL_TIMEOUT_MS;
  if (isSignalLost || (latestFix && isWeakFix(latestFix))) return { kind: 'weakGps' };

  const position = recording.sequence.state.filter.lastAcceptedFix;
  if (position === null) return { kind: 'waitingForGps' };
  return route && getRouteNotice(recording, route, position);
}
