import { sort } from 'd3-array';

import type { LatLon } from '@/lib/geo/geo-point';
import { findNearProjections, type Projection } from '@/lib/geo/project-point';
import type { RouteLine } from '@/lib/geo/route-line';

/** Closer along the line than this, two approaches are one visit, as on switchbacks. */
const MIN_PASS_SEPARATION_KM = 2;

/**
 * Returns the nearest projection for each time that `line` passes `point`, by routeKm. A pass
 * counts when it comes within `marginM` of the nearest one.
 */
export function findLinePasses(line: RouteLine, point: LatLon, marginM: number): Projection[] {
  const projections = sort(findNearProjections(line, point, marginM), (near) => near.segmentIndex);
  const passes = [projections[0]];
  for (let index = 1; index < projections.length; index++) {
    const projection = projections[index];
    const lastIndex = passes.length - 1;
    if (projection.routeKm - projections[index - 1].routeKm > MIN_PASS_SEPARATION_KM) {
      passes.push(projection);
    } else if (projection.distanceM < passes[lastIndex].distanceM) {
      passes[lastIndex] = projection;
    }
  }
  return passes;
}
