import type { TrackPoint } from '@/lib/api/generated/types.gen';
import {
  accumulateAscent,
  INITIAL_ASCENT_STATE,
  RECORDED_ASCENT_THRESHOLD_M,
  type AscentState,
} from '@/lib/geo/ascent';
import { getDistanceM } from '@/lib/geo/geo-point';

const MIN_DISPLACEMENT_M = 10;
const DISPLACEMENT_ACCURACY_FACTOR = 2;
const MIN_MOVING_SPEED_M_PER_SEC = 0.5 / 3.6;

export interface ActivityStats {
  distanceKm: number;
  movingSec: number;
  ascentM: number;
}

export interface StatsState {
  /** The point from which displacement is measured, so that GPS noise at rest adds nothing. */
  anchor: TrackPoint | null;
  distanceM: number;
  movingSec: number;
  ascent: AscentState;
}

export const INITIAL_STATS_STATE: StatsState = {
  anchor: null,
  distanceM: 0,
  movingSec: 0,
  ascent: INITIAL_ASCENT_STATE,
};

/** Adds one point. Nothing is counted between two segments. */
export function accumulateStats(state: StatsState, point: TrackPoint): StatsState {
  const { anchor } = state;
  if (anchor === null || anchor.segmentIndex !== point.segmentIndex) {
    return { ...state, anchor: point, ascent: { ...state.ascent, referenceAltM: point.altM } };
  }

  const displacementM = getDistanceM(anchor, point);
  const thresholdM = Math.max(MIN_DISPLACEMENT_M, DISPLACEMENT_ACCURACY_FACTOR * (point.accM ?? 0));
  if (displacementM < thresholdM) return state;

  const elapsedSec = point.t === null || anchor.t === null ? 0 : (point.t - anchor.t) / 1000;
  const isMoving = elapsedSec > 0 && displacementM / elapsedSec >= MIN_MOVING_SPEED_M_PER_SEC;
  return {
    anchor: point,
    distanceM: state.distanceM + displacementM,
    movingSec: state.movingSec + (isMoving ? elapsedSec : 0),
    ascent: accumulateAscent(state.ascent, point.altM, RECORDED_ASCENT_THRESHOLD_M),
  };
}

export function getActivityStats(state: StatsState): ActivityStats {
  return {
    distanceKm: Math.round(state.distanceM) / 1000,
    movingSec: Math.round(state.movingSec),
    ascentM: Math.round(state.ascent.ascentM),
  };
}

export function computeActivityStats(points: readonly TrackPoint[]): ActivityStats {
  return getActivityStats(points.reduce(accumulateStats, INITIAL_STATS_STATE));
}
