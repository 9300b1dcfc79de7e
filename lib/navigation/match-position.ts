import type { LatLon } from '@/lib/geo/geo-point';
import { findNearProjections, type Projection } from '@/lib/geo/project-point';
import type { RouteLine } from '@/lib/geo/route-line';

const CANDIDATE_MARGIN_M = 60;
const ADVANCE_COST_FACTOR = 0.1;
const RETREAT_COST_FACTOR = 0.3;

export interface PositionMatch {
  routeKm: number;
  /** The distance to the nearest segment, which is not always the matched one. */
  crossTrackDistanceM: number;
}

export function getMatchCostM(candidate: Projection, previousRouteKm: number): number {
  const advanceM = (candidate.routeKm - previousRouteKm) * 1000;
  const moveCostM =
    advanceM >= 0 ? advanceM * ADVANCE_COST_FACTOR : -advanceM * RETREAT_COST_FACTOR;
  return candidate.distanceM + moveCostM;
}

/**
 * Locates `fix` on the line. Where the line passes several times, as on a loop, an out-and-back
 * or switchbacks, the pass that continues from `previousRouteKm` wins over the nearest one.
 */
export function matchPosition(
  routeLine: RouteLine,
  fix: LatLon,
  previousRouteKm: number,
): PositionMatch {
  let routeKm = previousRouteKm;
  let lowestCostM = Infinity;
  let crossTrackDistanceM = Infinity;
  for (const candidate of findNearProjections(routeLine, fix, CANDIDATE_MARGIN_M)) {
    crossTrackDistanceM = Math.min(crossTrackDistanceM, candidate.distanceM);
    const costM = getMatchCostM(candidate, previousRouteKm);
    if (costM < lowestCostM) {
      lowestCostM = costM;
      routeKm = candidate.routeKm;
    }
  }
  return { routeKm, crossTrackDistanceM };
}
