import { accumulateAscent, INITIAL_ASCENT_STATE, ROUTE_ASCENT_THRESHOLD_M } from '@/lib/geo/ascent';
import { getBbox, getDistanceM, type Bbox, type GeoPoint, type LatLon } from '@/lib/geo/geo-point';
import { unwrapPoints } from '@/lib/geo/longitude';
import { createSegmentIndex, type SegmentIndex } from '@/lib/geo/segment-index';

/** A measured, immutable polyline. Each cumulative array is parallel to `points` and starts at 0. */
export interface RouteLine {
  /** Longitudes are continuous from the first point, so they pass ±180 across the antimeridian. */
  points: GeoPoint[];
  distanceKm: number;
  ascentM: number;
  descentM: number;
  /** False when fewer than 2 points have an altitude; ascent is then unknown, not 0. */
  hasElevation: boolean;
  bbox: Bbox;
  cumulativeDistancesKm: number[];
  cumulativeAscentsM: number[];
  cumulativeDescentsM: number[];
  /** Builds the spatial index on the first call. */
  getSegmentIndex(): SegmentIndex;
}

function measureCumulativeDistancesKm(points: readonly LatLon[]): number[] {
  const distancesKm: number[] = [];
  let totalM = 0;
  for (let index = 0; index < points.length; index++) {
    if (index > 0) totalM += getDistanceM(points[index - 1], points[index]);
    distancesKm.push(totalM / 1000);
  }
  return distancesKm;
}

/** Pass `cumulativeDistancesKm` when walked distances are known, as they are for an outline. */
export function createRouteLine(
  sourcePoints: GeoPoint[],
  cumulativeDistancesKm: number[] = measureCumulativeDistancesKm(sourcePoints),
): RouteLine {
  const points = unwrapPoints(sourcePoints);
  if (points.length < 2) {
    throw new RangeError(`points must contain at least 2 points, got ${points.length}`);
  }
  if (cumulativeDistancesKm.length !== points.length) {
    throw new RangeError(
      `cumulativeDistancesKm must have length ${points.length}, got ${cumulativeDistancesKm.length}`,
    );
  }

  const cumulativeAscentsM: number[] = [];
  const cumulativeDescentsM: number[] = [];
  let ascentState = INITIAL_ASCENT_STATE;
  let altitudeCount = 0;
  for (let index = 0; index < points.length; index++) {
    const { altM } = points[index];
    if (altM !== null) altitudeCount++;
    ascentState = accumulateAscent(ascentState, altM, ROUTE_ASCENT_THRESHOLD_M);
    cumulativeAscentsM.push(ascentState.ascentM);
    cumulativeDescentsM.push(ascentState.descentM);
  }

  const bbox = getBbox(points);
  let segmentIndex: SegmentIndex | undefined;
  return {
    points,
    distanceKm: cumulativeDistancesKm[points.length - 1],
    ascentM: ascentState.ascentM,
    descentM: ascentState.descentM,
    hasElevation: altitudeCount >= 2,
    bbox,
    cumulativeDistancesKm,
    cumulativeAscentsM,
    cumulativeDescentsM,
    getSegmentIndex: () => (segmentIndex ??= createSegmentIndex(points, bbox)),
  };
}
