import { getDistanceM } from '@/lib/geo/geo-point';
import type { LocationFix } from '@/lib/navigation/location-fix';

const MAX_ACCURACY_M = 50;
const CLOCK_TOLERANCE_MS = 15_000;
/** Fixes this close in time belong to one live stream, whatever the device clock says. */
const MAX_LIVE_INTERVAL_MS = 60_000;
const MAX_FOOT_SPEED_M_PER_SEC = 8;

export interface FixFilterState {
  lastAcceptedFix: LocationFix | null;
  /** A suspect fix, which the next fix confirms or discards. */
  pendingFix: LocationFix | null;
}

export interface FixFilterResult {
  state: FixFilterState;
  acceptedFixes: LocationFix[];
}

export const INITIAL_FILTER_STATE: FixFilterState = { lastAcceptedFix: null, pendingFix: null };

export function isWeakFix(fix: LocationFix): boolean {
  return fix.accM > MAX_ACCURACY_M;
}

export function matchesDeviceClock(fix: LocationFix, nowMs: number): boolean {
  return Math.abs(nowMs - fix.t) <= CLOCK_TOLERANCE_MS;
}

/** A first fix is suspect if it may be cached, and a later one if it is out of reach on foot. */
function isSuspect(fix: LocationFix, previousFix: LocationFix | null, nowMs: number): boolean {
  if (previousFix === null) return !matchesDeviceClock(fix, nowMs);
  const elapsedSec = (fix.t - previousFix.t) / 1000;
  const maxDistanceM = MAX_FOOT_SPEED_M_PER_SEC * elapsedSec + previousFix.accM + fix.accM;
  return getDistanceM(previousFix, fix) > maxDistanceM;
}

function isConfirmed(
  pendingFix: LocationFix,
  previousFix: LocationFix | null,
  nextFix: LocationFix,
): boolean {
  if (previousFix === null) return nextFix.t - pendingFix.t <= MAX_LIVE_INTERVAL_MS;
  return getDistanceM(nextFix, pendingFix) < getDistanceM(nextFix, previousFix);
}

/**
 * Discards a weak fix, a cached first fix and a lone jump. Fixes must be in time order. A suspect
 * fix is only delayed, so neither a wrong device clock nor a ride in a vehicle loses any.
 */
export function filterFix(state: FixFilterState, fix: LocationFix, nowMs: number): FixFilterResult {
  if (isWeakFix(fix)) return { state, acceptedFixes: [] };

  const acceptedFixes: LocationFix[] = [];
  let { lastAcceptedFix } = state;
  if (state.pendingFix !== null && isConfirmed(state.pendingFix, lastAcceptedFix, fix)) {
    lastAcceptedFix = state.pendingFix;
    acceptedFixes.push(lastAcceptedFix);
  }

  if (isSuspect(fix, lastAcceptedFix, nowMs)) {
    return { state: { lastAcceptedFix, pendingFix: fix }, acceptedFixes };
  }
  acceptedFixes.push(fix);
  return { state: { lastAcceptedFix: fix, pendingFix: null }, acceptedFixes };
}
