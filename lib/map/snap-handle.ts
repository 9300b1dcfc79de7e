import { sliceLine, type KmRange } from '@/lib/geo/line-queries';
import type { RouteLine } from '@/lib/geo/route-line';
import { sampleLine } from '@/lib/map/sample-line';
import { getMetresPerPoint, type Point, type Viewport } from '@/lib/map/viewport';
import { clamp, interpolateNumber } from '@/lib/math';

/** A point of the line, in screen coordinates. */
export interface HandlePosition extends Point {
  km: number;
}

/** The line at the resolution of the screen, which is small enough to copy to the UI thread. */
export interface HandlePath {
  positions: HandlePosition[];
  pointsPerKm: number;
}

interface SegmentProjection extends HandlePosition {
  /** From the finger, in points. */
  distance: number;
}

/** Parts of the line within this many points of the nearest one compete for the handle. */
const SNAP_MARGIN = 24;
/** The cost of a point along the line, relative to a point from the finger. */
const TRAVEL_COST = 0.05;

export function buildHandlePath(
  line: RouteLine,
  { startKm, endKm }: KmRange,
  viewport: Viewport,
): HandlePath {
  const { points, cumulativeDistancesKm } = sliceLine(line, startKm, endKm);
  return {
    positions: sampleLine(points, viewport).map(({ x, y, index }) => ({
      x,
      y,
      km: Math.min(startKm + cumulativeDistancesKm[index], endKm),
    })),
    pointsPerKm: 1000 / getMetresPerPoint(viewport),
  };
}

// A worklet is not hoisted, so this one must precede its caller.
function projectFinger(finger: Point, from: HandlePosition, to: HandlePosition): SegmentProjection {
  'worklet';
  const segmentX = to.x - from.x;
  const segmentY = to.y - from.y;
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  const dotProduct = (finger.x - from.x) * segmentX + (finger.y - from.y) * segmentY;
  const fraction = squaredLength === 0 ? 0 : clamp(dotProduct / squaredLength, 0, 1);
  const x = from.x + segmentX * fraction;
  const y = from.y + segmentY * fraction;
  const km = interpolateNumber(from.km, to.km, fraction);
  return { x, y, km, distance: Math.hypot(finger.x - x, finger.y - y) };
}

/** Returns where a handle at `currentKm` goes when dragged to `finger`. It keeps to its own pass. */
export function snapHandle(
  { positions, pointsPerKm }: HandlePath,
  currentKm: number,
  finger: Point,
): HandlePosition {
  'worklet';
  const projections = positions
    .slice(1)
    .map((to, index) => projectFinger(finger, positions[index], to));
  const minDistance = projections.reduce((min, { distance }) => Math.min(min, distance), Infinity);

  let bestPosition = positions[0];
  let minCost = Infinity;
  for (const projection of projections) {
    const { distance, km } = projection;
    const cost = distance + TRAVEL_COST * Math.abs(km - currentKm) * pointsPerKm;
    if (distance > minDistance + SNAP_MARGIN || cost >= minCost) continue;
    bestPosition = projection;
    minCost = cost;
  }
  return bestPosition;
}
