import { least } from 'd3-array';

import { getBearingDeg, RADIANS_PER_DEGREE, type LatLon } from '@/lib/geo/geo-point';
import { getPointAtKm } from '@/lib/geo/line-queries';
import { findNearProjections } from '@/lib/geo/project-point';
import type { RouteLine } from '@/lib/geo/route-line';
import { clamp } from '@/lib/math';
import { getMatchCostM, matchPosition } from '@/lib/navigation/match-position';
import { OFF_ROUTE_THRESHOLD_M } from '@/lib/navigation/off-route';
import type { PlanRoute } from '@/lib/plan/plan-route';

const PASS_SWITCH_RETREAT_KM = 0.2;
/** Two passes this close are the same path. The neighbouring bend of a switchback is further. */
const SAME_PATH_MARGIN_M = 20;
/** Single segments of a recorded line point anywhere, so direction is taken over a window. */
const DIRECTION_WINDOW_KM = 0.04;
const MAX_VARIANT_DISTANCE_M = 2000;
const MAX_OFF_PATH_STEP_KM = 0.5;
/** Metres of progress per metre walked, before any catching up. */
const MAX_OUTLINE_PROGRESS_RATIO = 2;
const MAX_LOOP_APPROACH_KM = 3;
const MAX_LOOP_APPROACH_FRACTION = 0.1;

type TrackedRoute = Pick<PlanRoute, 'line' | 'lineToleranceM' | 'isLoop'>;

export interface RouteProgress {
  routeKm: number;
  /** The highest `routeKm` on the current pass; null until a fix on the path confirms `routeKm`. */
  furthestKm: number | null;
}

export interface ProgressUpdate {
  progress: RouteProgress;
  /** The distance to the line minus `lineToleranceM`. */
  pathDistanceM: number;
}

/** Returns unconfirmed progress, which the next fix on the path may move by any distance. */
export function createProgress(startKm: number): RouteProgress {
  return { routeKm: startKm, furthestKm: null };
}

function getLineBearingDeg(line: RouteLine, km: number): number {
  return getBearingDeg(
    getPointAtKm(line, km - DIRECTION_WINDOW_KM),
    getPointAtKm(line, km + DIRECTION_WINDOW_KM),
  );
}

/** Returns the kilometre at which the line passes `position` in the opposite direction, if any. */
function findOppositePassKm(line: RouteLine, position: LatLon, routeKm: number): number | null {
  const bearingDeg = getLineBearingDeg(line, routeKm);
  const oppositeCandidates = findNearProjections(line, position, SAME_PATH_MARGIN_M).filter(
    (candidate) =>
      Math.cos((getLineBearingDeg(line, candidate.routeKm) - bearingDeg) * RADIANS_PER_DEGREE) < 0,
  );
  const cheapest = least(oppositeCandidates, (candidate) => getMatchCostM(candidate, routeKm));
  return cheapest?.routeKm ?? null;
}

function followPath(
  { line, lineToleranceM }: TrackedRoute,
  progress: RouteProgress,
  position: LatLon,
  routeKm: number,
): RouteProgress {
  const furthestKm = Math.max(progress.furthestKm ?? routeKm, routeKm);
  const retreatKm = furthestKm - routeKm;
  if (retreatKm < PASS_SWITCH_RETREAT_KM) return { routeKm, furthestKm };

  const oppositeKm = findOppositePassKm(line, position, routeKm);
  if (oppositeKm === null) return { routeKm, furthestKm };

  // A bend of the real path projects backward onto an outline, by up to its tolerance. Near the
  // line's own turning point, a turn is more likely than a bend, and a wrong switch skips little.
  const skippedKm = Math.abs(oppositeKm - furthestKm - retreatKm);
  const bendAllowanceKm = Math.min(lineToleranceM / 1000, skippedKm);
  if (retreatKm < PASS_SWITCH_RETREAT_KM + bendAllowanceKm) return { routeKm, furthestKm };
  return { routeKm: oppositeKm, furthestKm: oppositeKm };
}

/**
 * Where the path cuts a corner of an outline, the nearest segment changes abruptly. This spreads
 * the step over the following walk. The limit grows with `stepKm`, so progress catches up after a
 * real shortcut, and at once after a move as long as the tolerance.
 */
function limitOutlineStepKm(stepKm: number, movedM: number, lineToleranceM: number): number {
  const catchUpKm = (Math.abs(stepKm) * movedM) / lineToleranceM;
  const maxStepKm = (MAX_OUTLINE_PROGRESS_RATIO * movedM) / 1000 + catchUpKm;
  return clamp(stepKm, -maxStepKm, maxStepKm);
}

/** `movedM` is the straight distance from the previous position to `position`. */
export function advanceProgress(
  route: TrackedRoute,
  progress: RouteProgress,
  position: LatLon,
  movedM: number,
): ProgressUpdate {
  const { line, lineToleranceM, isLoop } = route;
  const { routeKm, crossTrackDistanceM } = matchPosition(
    line,
    position,
    progress.routeKm,
    lineToleranceM,
  );
  const pathDistanceM = Math.max(0, crossTrackDistanceM - lineToleranceM);
  const stepKm = routeKm - progress.routeKm;

  // The hiker approaches a loop's start along its last section, or passes its finish onto the first.
  const approachKm = Math.min(MAX_LOOP_APPROACH_KM, line.distanceKm * MAX_LOOP_APPROACH_FRACTION);
  if (isLoop && Math.abs(stepKm) > line.distanceKm - approachKm) return { progress, pathDistanceM };

  if (pathDistanceM <= OFF_ROUTE_THRESHOLD_M) {
    const isLimited = lineToleranceM > 0 && progress.furthestKm !== null;
    const nextKm = isLimited
      ? progress.routeKm + limitOutlineStepKm(stepKm, movedM, lineToleranceM)
      : routeKm;
    return { progress: followPath(route, progress, position, nextKm), pathDistanceM };
  }

  // Away from the path, the nearest segment may belong to any day of the trek.
  const isContinuous =
    pathDistanceM <= MAX_VARIANT_DISTANCE_M && Math.abs(stepKm) <= MAX_OFF_PATH_STEP_KM;
  if (isContinuous) return { progress: { ...progress, routeKm }, pathDistanceM };
  return { progress: createProgress(progress.routeKm), pathDistanceM };
}
