export const OFF_ROUTE_THRESHOLD_M = 100;
export const ON_ROUTE_THRESHOLD_M = 50;
export const START_ARMING_DISTANCE_M = 1000;
const ALERT_FIX_COUNT = 3;

/**
 * - `pending`: no fix since Start.
 * - `unarmed`: started over 1 km from the path and has not reached it yet.
 * - `armed`: leaving the path raises an alert.
 * - `offRoute`: alerted, until back within 50 m.
 */
export type OffRouteStatus = 'pending' | 'unarmed' | 'armed' | 'offRoute';

export interface OffRouteState {
  status: OffRouteStatus;
  consecutiveFixCount: number;
  /** The number of transitions to `offRoute`. */
  alertCount: number;
}

export const INITIAL_OFF_ROUTE_STATE: OffRouteState = {
  status: 'pending',
  consecutiveFixCount: 0,
  alertCount: 0,
};

/** Applies one accurate fix. */
export function advanceOffRoute(
  state: OffRouteState,
  pathDistanceM: number,
  isNearStop: boolean,
): OffRouteState {
  const { status, alertCount } = state;
  if (pathDistanceM <= ON_ROUTE_THRESHOLD_M) {
    return { status: 'armed', consecutiveFixCount: 0, alertCount };
  }
  if (status === 'unarmed' || status === 'offRoute') return state;
  if (status === 'pending' && pathDistanceM > START_ARMING_DISTANCE_M) {
    return { ...state, status: 'unarmed' };
  }

  const isOffPath = pathDistanceM > OFF_ROUTE_THRESHOLD_M && !isNearStop;
  const consecutiveFixCount = isOffPath ? state.consecutiveFixCount + 1 : 0;
  if (consecutiveFixCount < ALERT_FIX_COUNT) {
    return { status: 'armed', consecutiveFixCount, alertCount };
  }
  return { status: 'offRoute', consecutiveFixCount, alertCount: alertCount + 1 };
}

/** The hiker may have travelled during a pause, so Resume arms as Start does. */
export function resumeOffRoute(state: OffRouteState): OffRouteState {
  if (state.status === 'offRoute') return state;
  return { ...INITIAL_OFF_ROUTE_STATE, alertCount: state.alertCount };
}
