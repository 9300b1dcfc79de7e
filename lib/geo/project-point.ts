import {
  getDistanceM,
  interpolatePoint,
  METRES_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
  type GeoPoint,
  type LatLon,
} from '@/lib/geo/geo-point';
import { locateKm, type KmRange, type LinePosition } from '@/lib/geo/line-queries';
import { unwrapLongitude } from '@/lib/geo/longitude';
import type { RouteLine } from '@/lib/geo/route-line';
import { clamp, interpolateNumber } from '@/lib/math';

/** The point of one segment that is nearest to a target. */
export interface Projection {
  routeKm: number;
  /** From the target to `point`. */
  distanceM: number;
  point: GeoPoint;
  segmentIndex: number;
}

interface ProjectionQuery {
  line: RouteLine;
  /** Its longitude is unwrapped to the line's side of the antimeridian. */
  target: LatLon;
  /** The length of a longitude degree near the target, in latitude degrees. */
  lonScale: number;
  start: LinePosition;
  end: LinePosition;
}

/** Covers rounding, and the difference between planar and great-circle distances. */
const SEARCH_PADDING_M = 1;
/** Most fixes are this close to the line. */
const CLOSE_DISTANCE_M = 25;
/** Further from the line the result is approximate, which keeps the search small. */
const EXACT_SEARCH_LIMIT_M = 10_000;
/** Distances this close are equal, as on the two passes of an out-and-back. */
const TIE_TOLERANCE_M = 1e-6;

/** Returns the nearest point of the line, or of its part within `rangeKm`. Ties go to the first. */
export function projectPoint(line: RouteLine, point: LatLon, rangeKm?: KmRange): Projection {
  return getNearestProjection(findCandidates(createQuery(line, point, rangeKm), 0));
}

/** Returns a projection for every segment within `marginM` of the nearest distance, unordered. */
export function findNearProjections(
  line: RouteLine,
  point: LatLon,
  marginM: number,
  rangeKm?: KmRange,
): Projection[] {
  const candidates = findCandidates(createQuery(line, point, rangeKm), marginM);
  const maxDistanceM = getNearestProjection(candidates).distanceM + marginM;
  return candidates.filter((candidate) => candidate.distanceM <= maxDistanceM);
}

function createQuery(line: RouteLine, { lat, lon }: LatLon, rangeKm?: KmRange): ProjectionQuery {
  const { bbox } = line;
  const startKm = rangeKm?.startKm ?? 0;
  const endKm = Math.max(startKm, rangeKm?.endKm ?? Infinity);
  return {
    line,
    target: { lat, lon: unwrapLongitude(lon, (bbox[0] + bbox[2]) / 2) },
    lonScale: Math.cos(clamp(lat, bbox[1], bbox[3]) * RADIANS_PER_DEGREE),
    start: locateKm(line, startKm),
    end: locateKm(line, endKm),
  };
}

/** Returns at least the segments within `marginM` of the nearest distance. */
function findCandidates(query: ProjectionQuery, marginM: number): Projection[] {
  const { line, target, start, end } = query;
  const { tree, lonScale: treeLonScale } = line.getSegmentIndex();
  const treeX = target.lon * treeLonScale;

  function isInRange(segmentIndex: number): boolean {
    return segmentIndex >= start.segmentIndex && segmentIndex <= end.segmentIndex;
  }

  // Close to the line, one box search is enough and costs less than a nearest-neighbour search.
  const dy = (CLOSE_DISTANCE_M + marginM + SEARCH_PADDING_M) / METRES_PER_LATITUDE_DEGREE;
  const dx = (dy * treeLonScale) / query.lonScale;
  const boxCandidates = tree
    .search(treeX - dx, target.lat - dy, treeX + dx, target.lat + dy, isInRange)
    .map((segmentIndex) => projectOntoSegment(query, segmentIndex));
  if (boxCandidates.some(({ distanceM }) => distanceM <= CLOSE_DISTANCE_M)) return boxCandidates;

  // The segment with the nearest bounding box gives an upper bound for the search radius.
  const [nearestBoxIndex] = tree.neighbors(treeX, target.lat, 1, Infinity, isInRange);
  const { point, distanceM } = projectOntoSegment(query, nearestBoxIndex);
  const lonScale = distanceM <= EXACT_SEARCH_LIMIT_M ? query.lonScale : treeLonScale;
  const radiusDeg =
    Math.hypot((point.lon - target.lon) * lonScale, point.lat - target.lat) +
    (marginM + SEARCH_PADDING_M) / METRES_PER_LATITUDE_DEGREE;
  const treeRadius = radiusDeg * Math.max(1, treeLonScale / lonScale);
  return tree
    .neighbors(treeX, target.lat, Infinity, treeRadius, isInRange)
    .map((segmentIndex) => projectOntoSegment(query, segmentIndex));
}

function projectOntoSegment(query: ProjectionQuery, segmentIndex: number): Projection {
  const { line, target, lonScale, start, end } = query;
  const from = line.points[segmentIndex];
  const to = line.points[segmentIndex + 1];
  const segmentX = (to.lon - from.lon) * lonScale;
  const segmentY = to.lat - from.lat;
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  const dotProduct =
    (target.lon - from.lon) * lonScale * segmentX + (target.lat - from.lat) * segmentY;
  const fraction = clamp(
    squaredLength === 0 ? 0 : dotProduct / squaredLength,
    segmentIndex === start.segmentIndex ? start.fraction : 0,
    segmentIndex === end.segmentIndex ? end.fraction : 1,
  );

  const point = interpolatePoint(from, to, fraction);
  const distancesKm = line.cumulativeDistancesKm;
  return {
    routeKm: interpolateNumber(distancesKm[segmentIndex], distancesKm[segmentIndex + 1], fraction),
    distanceM: getDistanceM(target, point),
    point,
    segmentIndex,
  };
}

function getNearestProjection(projections: Projection[]): Projection {
  let nearest = projections[0];
  for (let index = 1; index < projections.length; index++) {
    const projection = projections[index];
    const excessM = projection.distanceM - nearest.distanceM;
    if (excessM > TIE_TOLERANCE_M) continue;
    if (excessM < -TIE_TOLERANCE_M || projection.routeKm < nearest.routeKm) nearest = projection;
  }
  return nearest;
}
