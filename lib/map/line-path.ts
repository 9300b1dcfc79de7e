import type { LatLon } from '@/lib/geo/geo-point';
import { sampleLine } from '@/lib/map/sample-line';
import { getDistanceOutside, type Point, type Size, type Viewport } from '@/lib/map/viewport';
import { interpolateNumber, roundToTenth } from '@/lib/math';

/** Returns SVG path data for the parts of a line inside `viewport`, in its screen coordinates. */
export function buildLinePath(points: readonly LatLon[], viewport: Viewport): string {
  const samples = sampleLine(points, viewport);
  let path = '';
  let isSubpathOpen = false;
  for (let index = 1; index < samples.length; index++) {
    const to = samples[index];
    const isInside = getDistanceOutside(viewport, to) === 0;
    if (isSubpathOpen && isInside) {
      path += `L${formatPoint(to)}`;
      continue;
    }

    const segment = clipSegment(samples[index - 1], to, viewport);
    if (segment && !isSubpathOpen) path += `M${formatPoint(segment[0])}`;
    if (segment) path += `L${formatPoint(segment[1])}`;
    isSubpathOpen = isInside;
  }
  return path;
}

function formatPoint({ x, y }: Point): string {
  return `${roundToTenth(x)} ${roundToTenth(y)}`;
}

/** Liang-Barsky clipping to the rectangle from (0, 0) to `size`. */
function clipSegment(from: Point, to: Point, size: Size): [Point, Point] | null {
  const xRange = getInsideRange(from.x, to.x, size.width);
  const yRange = getInsideRange(from.y, to.y, size.height);
  if (!xRange || !yRange) return null;

  const start = Math.max(0, xRange.start, yRange.start);
  const end = Math.min(1, xRange.end, yRange.end);
  return start > end ? null : [getSegmentPoint(from, to, start), getSegmentPoint(from, to, end)];
}

/** Returns the fractions of `from` to `to` between which a coordinate is within [0, max]. */
function getInsideRange(
  from: number,
  to: number,
  max: number,
): { start: number; end: number } | null {
  if ((from < 0 && to < 0) || (from > max && to > max)) return null;
  if (from === to) return { start: 0, end: 1 };

  const fractionAtZero = -from / (to - from);
  const fractionAtMax = (max - from) / (to - from);
  return {
    start: Math.min(fractionAtZero, fractionAtMax),
    end: Math.max(fractionAtZero, fractionAtMax),
  };
}

function getSegmentPoint(from: Point, to: Point, fraction: number): Point {
  return {
    x: interpolateNumber(from.x, to.x, fraction),
    y: interpolateNumber(from.y, to.y, fraction),
  };
}
