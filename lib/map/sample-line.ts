import { bisectRight } from 'd3-array';

import { RADIANS_PER_DEGREE, type LatLon } from '@/lib/geo/geo-point';
import {
  convertToWorld,
  convertWorldToScreen,
  getDistanceOutside,
  getWorldSize,
  unwrapWorldX,
  type Point,
  type Viewport,
} from '@/lib/map/viewport';

export interface LineSample extends Point {
  /** Into the line's points. */
  index: number;
}

/** On screen, the line between two samples is this long, so it strays by half of it at most. */
const VISIBLE_STEP = 2.5;
/** Off screen, the step is this share of the distance to the viewport. */
const OFFSCREEN_STEP_RATIO = 0.05;

const worldLengthsCache = new WeakMap<readonly LatLon[], Float64Array>();

/**
 * Picks the points that shape the line in `viewport`, with their screen coordinates. After the
 * first call for an array, the work depends on the line's length on screen, not on its point count.
 * `points` must not be mutated afterwards.
 */
export function sampleLine(points: readonly LatLon[], viewport: Viewport): LineSample[] {
  if (points.length < 2) return [];

  const worldLengths = getCumulativeWorldLengths(points);
  const worldSize = getWorldSize(viewport.zoom);
  // Every point takes the same copy of the world, or a segment would span the whole of it.
  const middleX = unwrapWorldX(convertToWorld(points[points.length >> 1]).x, viewport.x);
  const samples: LineSample[] = [];
  let index = 0;
  while (index < points.length) {
    const { x, y } = convertToWorld(points[index]);
    const point = convertWorldToScreen(viewport, { x: unwrapWorldX(x, middleX), y });
    samples.push({ x: point.x, y: point.y, index });

    const step = VISIBLE_STEP + getDistanceOutside(viewport, point) * OFFSCREEN_STEP_RATIO;
    const stepEndIndex = bisectRight(worldLengths, worldLengths[index] + step / worldSize, index);
    index = Math.max(index + 1, stepEndIndex - 1);
  }
  return samples;
}

function getCumulativeWorldLengths(points: readonly LatLon[]): Float64Array {
  const cachedLengths = worldLengthsCache.get(points);
  if (cachedLengths) return cachedLengths;

  const latScale = 1 / Math.cos(points[points.length >> 1].lat * RADIANS_PER_DEGREE);
  const lengths = new Float64Array(points.length);
  let previousPoint = points[0];
  let length = 0;
  for (let index = 1; index < points.length; index++) {
    const point = points[index];
    const deltaX = point.lon - previousPoint.lon;
    const deltaY = (point.lat - previousPoint.lat) * latScale;
    length += (deltaX * deltaX + deltaY * deltaY) ** 0.5 / 360;
    lengths[index] = length;
    previousPoint = point;
  }
  worldLengthsCache.set(points, lengths);
  return lengths;
}
