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
 * Every segment within `lineToleranceM` is a candidate, because its path may run through `fix`.
 */
export function matchPosition(
  routeLine: RouteLine,
  fix: LatLon,
  previousRouteKm: number,
  lineToleranceM = 0,
): PositionMatch {
  const candidates = findNearProjections(routeLine, fix, CANDIDATE_MARGIN_M + lineToleranceM);
  const crossTrackDistanceM = candidates.reduce(
    (minM, { distanceM }) => Math.min(minM, distanceM),
    Infinity,
  );
  const maxDistanceM = Math.max(crossTrackDistanceM, lineToleranceM) + CANDIDATE_MARGIN_M;

  let routeKm = previousRouteKm;
  let lowestCostM = Infinity;
  for (const candidate of candidates) {
    if (candidate.distanceM > maxDistanceM) continue;
    const costM = getMatchCostM(candidate, previousRouteKm);
    if (costM < lowestCostM) {
      lowestCostM = costM;
      routeKm = candidate.routeKm;
    }
  }
  return { routeKm, crossTrackDistanceM };
}
